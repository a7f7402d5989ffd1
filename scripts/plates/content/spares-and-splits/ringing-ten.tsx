import { closeUp, flight, PinDeck, POCKET, STRIKE_PATH, WALL_X } from '../../figures/pinDeck';
import type { PlateSource } from '../../plate';

export const plate: PlateSource = {
    title: 'The Ringing 10 and Ringing 7',
    body: `Some corner pins survive a hit that looked and sounded perfect. On a ringing 10 the ball drives through the pocket
        and the 3 sends the 6 away at speed, only slightly off line. The 6 flies past the 10, meets the side wall and wraps
        around behind it without touching. For a left-hander it is the 4 that circles the 7.

        The sheet records a nine whether the corner was ringing or flat, yet the two come from different hits. The flat version
        follows a ball that deflected; this one follows a ball that kept going. Only the flight of the neighboring pin tells
        them apart, so a count of 10 pins with no note of the kind mixes two separate stories.`,
    description: `The 10 stands after a driving pocket hit. The 3 hits the 6, which flies past the 10, off the right wall and
        around behind it.`,
    related: ['flat-ten', 'corner-pins', 'entry-angle', 'pocket-and-carry'],
    figure: (
        <PinDeck
            view={closeUp([0, -39.6], 5)}
            standing={[10]}
            focus={[10]}
            outlined={[1, 3, 6]}
            balls={[{ at: POCKET, entry: 6, onward: STRIKE_PATH.slice(0, 3) }]}
            flights={[flight(3, 6), flight(6, [WALL_X, -32], [14, -37.4])]}
            tags={[
                { at: [22, -15], text: '6 flies past', tone: 'blue' },
                { at: [-7, -15.4], text: 'Ball drives' },
            ]}
            notes={[{ text: 'A hard hit, a near miss', note: 'the 6 wraps around the 10' }]}
            twin="left-hander"
        />
    ),
};
