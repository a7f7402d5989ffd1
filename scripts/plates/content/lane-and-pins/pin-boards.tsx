import { boardAt, BoardRuler, PinDeck, spot } from '../../figures/pinDeck';
import { shift } from '../../kit';
import type { PlateSource } from '../../plate';

const view = { box: { x: 40, y: 6, width: 314, height: 240 }, top: [0, -35], scale: 6.2 } as const;
const columns = [7, 4, 8, 5, 9, 6, 10].map(spot);

export const plate: PlateSource = {
    title: 'Which Board Each Pin Stands On',
    body: `Seven arrows and seven columns of pins invite the idea that each arrow points at a column. Only the middle one does.
        Columns are 6 inches apart, or 5.6 boards, while arrows come every 5, so the mismatch grows with each step from the
        center.

        Follow the dashed lines down to the ruler. Counting from the right, the 3 and 9 stand on board 14.4, the 6 on 8.7 and
        the 10 on 3.1, nearly two boards outside the first arrow. A left-hander counts from the other gutter and gets those same
        numbers for the 2 and 8, the 4 and the 7. Charts that put a corner pin on board 5 have rounded it to the nearest arrow.`,
    description: `A numbered rack with lines dropping to a board ruler. The pin columns fall on boards 3.1, 8.7, 14.4, 20, 25.6,
        31.3 and 36.9, spread wider than the arrows on 5 to 35.`,
    related: ['board-numbering', 'target-arrows', 'rack-spacing', 'key-pin'],
    figure: (
        <>
            <PinDeck view={view} focus={[7, 10]} guides={columns.map((at) => [at, shift(at, 0, 40)])} />
            <BoardRuler view={view} boards={columns.map(boardAt)} />
        </>
    ),
};
