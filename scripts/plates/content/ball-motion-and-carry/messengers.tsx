import { flight, PinDeck, touching, WALL_TO_WALL, WALL_X } from '../../figures/pinDeck';
import type { PlateSource } from '../../plate';

export const plate: PlateSource = {
    title: 'Messengers and Wall Shots',
    body: `A messenger is a pin that travels across the deck to knock over one that the first collisions missed. Often it is the
        head pin. In this example a right-hander's ball throws it over the left gutter into the side wall, and it rebounds
        across the whole lane to reach the 10. A left-hander's messenger typically comes off the right wall toward the 7.

        Pins felled this way count in full, and the score sheet shows an ordinary strike. As evidence about the shot it is
        weaker, because the 6 had already missed the 10. Several messenger strikes in a game and several corner pins may come
        from nearly identical hits, separated only by the bounce.`,
    description: `The deck between its gutters and side walls. The head pin flies from the pocket to the left wall, then back
        across the lane into the standing 10.`,
    related: ['flat-ten', 'legal-pinfall', 'string-pins', 'pocket-and-carry'],
    figure: (
        <PinDeck
            view={WALL_TO_WALL}
            standing={[10]}
            focus={[10]}
            outlined={[1]}
            balls={[{ at: touching(1, 16), entry: 5 }]}
            flights={[flight(1, [-WALL_X, -22], 10)]}
            tags={[
                { at: [-13, -1], text: 'Side wall', to: [-WALL_X, -1], tone: 'plain' },
                { at: [5, -24.3], text: 'Messenger', tone: 'blue' },
            ]}
            notes={[{ text: 'Off the wall, into the 10', note: 'scored like any other strike', tone: 'blue' }]}
            twin="left-hander"
        />
    ),
};
