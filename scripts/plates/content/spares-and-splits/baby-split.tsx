import { BACK_ROWS, PIN_RADIUS, PinDeck, spot, touching } from '../../figures/pinDeck';
import { shift } from '../../kit';
import type { PlateSource } from '../../plate';

export const plate: PlateSource = {
    title: 'Baby Splits: 3-10 and 2-7',
    body: `The 3-10 earns its gentle name because the ball can reach both pins itself. They are two rows apart in depth but only
        12 inches apart across the lane.

        The ball drawn near board 9 clips the outside of the 3, passes through the space where the 6 stood and runs into the 10.
        On a perfectly straight course the window for touching both would be just 1.4 inches. In practice the 3 deflects the
        ball toward the corner, which widens it. A high hit typically leaves the 3-10 for a right-hander and the 2-7 for a
        left-hander. With company, as the 3-9-10 or 2-7-8, there is one more back pin to cover and less room.`,
    description: `The 3 and 10 stand. A ball near board 9 clips the right side of the 3, passes the empty 6 spot and deflects
        into the 10.`,
    related: ['split-definition', 'fit-splits', 'three-six-ten', 'thin-cut-splits'],
    leaves: ['3-10', '2-7', '3-9-10', '2-7-8'],
    figure: (
        <PinDeck
            view={BACK_ROWS}
            standing={[3, 10]}
            outlined={[6]}
            balls={[{ at: touching(3, 9), entry: 0, onward: [[16.8, -28.2]] }]}
            tags={[
                { at: [11.7, 0.4], text: 'Board 9' },
                { at: [-3, -20.8], to: shift(spot(6), -PIN_RADIUS, 0), text: 'Empty 6 spot', tone: 'plain' },
                { at: [-4, -10.4], text: 'Clips the 3' },
            ]}
            notes={[{ text: 'The ball reaches both', note: 'only 12 in apart across the lane' }]}
            twin="left-hander"
        />
    ),
};
