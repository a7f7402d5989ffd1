import { flight, PinDeck, POCKET, STRIKE_PATH, WALL_TO_WALL } from '../../figures/pinDeck';
import type { PlateSource } from '../../plate';

export const plate: PlateSource = {
    title: 'The Four Pins the Ball Hits',
    body: `Six of the ten pins in a textbook strike are never touched by the ball. A right-hander's ball zigzags through the
        four amber pins, the 1, 3, 5 and 9, and the rest is pin against pin.

        The blue arrows trace three chains. The head pin starts the long one, into the 2, then the 4, then the 7. The 3 drives
        the 6 into the 10, and the 5 takes the 8. For a left-hander the ball meets the 1, 2, 5 and 8, and the chains run
        1-3-6-10, 2-4-7 and 5-9. A lone standing pin therefore points to the link that missed. Plenty of strikes fall in messier
        ways, and they score just the same.`,
    description: `A ball zigzags from the pocket past the highlighted 1, 3, 5 and 9. Arrows run from pin to pin along 1-2-4-7,
        3-6-10 and 5-8.`,
    related: ['pocket-board', 'flat-ten', 'stone-eight-nine', 'five-pin'],
    figure: (
        <PinDeck
            view={WALL_TO_WALL}
            focus={[1, 3, 5, 9]}
            balls={[{ at: POCKET, entry: 5, onward: STRIKE_PATH }]}
            flights={[flight(1, 2), flight(2, 4), flight(4, 7), flight(3, 6), flight(6, 10), flight(5, 8)]}
            notes={[
                { text: 'Ball takes four', note: '1, 3, 5 and 9' },
                { text: 'Pins take six', note: '1-2-4-7, 3-6-10 and 5-8', tone: 'blue' },
            ]}
        />
    ),
};
