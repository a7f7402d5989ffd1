import { BACK_ROWS, PinDeck, spot, touching } from '../../figures/pinDeck';
import { between } from '../../kit';
import type { PlateSource } from '../../plate';

export const plate: PlateSource = {
    title: 'The 3-6-10 and 2-4-7',
    body: `With no gap in it, the 3-6-10 looks like a routine spare. It commonly follows a right-hander's high hit, as the 2-4-7
        does a left-hander's, and it is missed more often than its shape suggests.

        In the conversion drawn here the ball arrives near board 11.5, midway between the 3 and 6. It meets both, and each
        contact nudges it farther toward the 10. The trouble is that three pins on a diagonal contain two pairs, and either pair
        can be chopped. Too full on the 3 can drive it past the 6; too full on the 6 can leave the 10. A ball far enough the
        other way takes the back two and misses the 3 altogether.`,
    description: `The 3, 6 and 10 stand on a diagonal. A ball on board 11.5 meets the 3, then the 6, and deflects into the 10.`,
    related: ['chopped-spares', 'three-six-nine-ten', 'baby-split', 'three-six-nine'],
    leaves: ['3-6-10', '2-4-7'],
    figure: (
        <PinDeck
            view={BACK_ROWS}
            standing={[3, 6, 10]}
            balls={[
                {
                    at: touching(3, 11.5),
                    entry: 0,
                    onward: [
                        [14.4, -14.6],
                        [17.6, -28],
                    ],
                },
            ]}
            tags={[
                { at: [-2.4, -4.4], text: 'Board 11.5' },
                { at: [-4, -15.6], to: between(spot(3), spot(6)), text: '3 can miss the 6', tone: 'plain' },
                { at: [2, -26], to: between(spot(6), spot(10)), text: '6 can miss the 10', tone: 'plain' },
            ]}
            notes={[{ text: 'The ball takes all three', note: 'two places to chop on the way' }]}
            twin="left-hander"
        />
    ),
};
