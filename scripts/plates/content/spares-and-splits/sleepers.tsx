import { BACK_ROWS, flight, PinDeck, sending, spot, touching } from '../../figures/pinDeck';
import { shift } from '../../kit';
import type { PlateSource } from '../../plate';

export const plate: PlateSource = {
    title: 'Sleepers: 2-8 and 3-9',
    body: `A sleeper is a pin hidden directly behind another, a pairing also called double wood. Light hits tend to leave the 2-8
        for a right-hander and the 3-9 for a left-hander. Neither is a split, since both pins share one column.

        What the view from the approach conceals is depth. The 8 is 20.8 inches behind the 2, two full rows, and both stand on
        board 25.6. The solid ball hits the 2 squarely and drives it straight back into the 8. The dashed ball catches it thin and
        glances away, while the 2 flies off to the other side, so the 8 is passed on both flanks. Much of the window that would
        make a lone 2 pin takes only one of these.`,
    description: `The 2 and 8 stand in line, 20.8 inches apart. A full hit carries straight through, while a dashed thin hit
        glances off to the right.`,
    related: ['bucket', 'three-six-nine-ten', 'split-definition', 'single-pin-window'],
    leaves: ['2-8', '3-9'],
    figure: (
        <PinDeck
            view={BACK_ROWS}
            standing={[2, 8]}
            focus={[8]}
            balls={[
                { at: touching(2, 20.2), ghost: true, entry: 0, tone: 'plain', onward: [[5, -26]] },
                { at: sending(2, 8), entry: 0 },
            ]}
            flights={[flight(2, 8)]}
            spans={[{ from: shift(spot(2), -5, 0), to: shift(spot(8), -5, 0) }]}
            tags={[
                { at: [-12, -20.8], text: '20.8 in', tone: 'plain' },
                { at: [-15.4, -3.7], text: 'Full hit' },
                { at: [12, -15.4], text: 'Thin hit misses', tone: 'plain' },
            ]}
            notes={[{ text: 'Both on board 25.6', note: 'the 8 is two rows back' }]}
            twin="left-hander"
        />
    ),
};
