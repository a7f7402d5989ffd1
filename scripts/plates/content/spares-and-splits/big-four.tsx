import { BACK_ROWS, onBoard, PinDeck, spot, touching } from '../../figures/pinDeck';
import { shift } from '../../kit';
import type { PlateSource } from '../../plate';

export const plate: PlateSource = {
    title: 'The Big Four',
    body: `A ball through the nose tends to cut the middle out of the rack, as the dashed path does here. What remains is the
        4-7 on one side and the 6-10 on the other, the same leave for either hand.

        The 4 and 6 stand 24 inches apart in the same row, and nothing is left in front of them to send across. Sliding the 6 at
        the 4 would take a right-angle cut. The second ball, on board 6, simply covers one pair, which turns a first-ball six
        into a frame of eight. That is the normal result. The rare conversion needs an extremely thin hit or a rebound, and the
        same attempt can easily come away with one pin or none.`,
    description: `The 4, 6, 7 and 10 stand, with 24 inches between the 4 and 6. A dashed path runs through the middle, and a
        second ball on board 6 takes the 6 and 10.`,
    related: ['greek-church', 'back-row-splits', 'count-after-strikes', 'hit-names'],
    leaves: ['4-6-7-10', '4-6', '4-6-7', '4-6-10'],
    figure: (
        <PinDeck
            view={BACK_ROWS}
            standing={[4, 6, 7, 10]}
            focus={[6, 10]}
            paths={[{ points: [[0.3, 3], spot(1), [0, -33]], dashed: true, tone: 'plain' }]}
            balls={[{ at: touching(6, 6), entry: 0, onward: [[17.4, -28]] }]}
            spans={[{ from: shift(spot(4), 0, -4.6), to: shift(spot(6), 0, -4.6) }]}
            tags={[
                { at: [0, -25.4], text: '24 in', tone: 'plain' },
                { at: [-6, -4], text: 'First ball', tone: 'plain' },
                { at: onBoard(6, -4), text: 'Board 6' },
            ]}
            notes={[
                { text: 'Through the nose', note: 'six down, two pairs left', tone: 'plain' },
                { text: 'One pair', note: 'eight for the frame' },
            ]}
        />
    ),
};
