import { boardAt, closeUp, PinDeck, PIT_Y, spot } from '../../figures/pinDeck';
import type { PlateSource } from '../../plate';

const COLUMNS = [[7], [4], [2, 8], [1, 5], [3, 9], [6], [10]] as const;

export const plate: PlateSource = {
    title: 'Key Pins and the Seven Columns',
    body: `Ten pins can be left in 1,023 combinations, but they stand in only seven columns. Spare systems take advantage of
        that by sorting each leave under its key pin, generally the standing pin closest to the bowler.

        In the 2-4-5 drawn here the key pin is the 2, so the leave is treated as a variation on the 2-pin line, which also
        serves the 8. Its mirror, the 3-5-6, is a common left-hander's leave and goes with the 3. The key pin picks the
        neighborhood and no more. Whatever stands behind it decides which side of it the ball has to meet, and on a wide split
        that can be several boards from the middle of the column.`,
    description: `The deck divided into seven columns labeled by their pins. The 2, 4 and 5 stand, with the 2 and its column
        highlighted as the key pin.`,
    related: ['three-six-nine', 'two-four-six', 'pin-boards', 'bucket'],
    leaves: ['2-4-5', '3-5-6'],
    figure: (
        <PinDeck
            view={closeUp([0, -35], 6.7)}
            standing={[2, 4, 5]}
            focus={[2]}
            bands={[{ boards: [boardAt([-3, 0]), boardAt([-9, 0])] }]}
            guides={[-15, -9, -3, 3, 9, 15].map((x) => [
                [x, PIT_Y],
                [x, 3],
            ])}
            tags={[
                { at: [-6, -5.6], text: 'Key pin' },
                ...COLUMNS.map((pins) => ({ at: [spot(pins[0])[0], 0], text: pins.join(', '), tone: 'plain' }) as const),
            ]}
            notes={[{ text: '2-4-5 goes with the 2', note: 'one of seven columns' }]}
            twin="left-hander"
        />
    ),
};
