import { Column } from '../../figures/bars';
import { Graph, Guide, Note } from '../../figures/graph';
import { INK } from '../../kit';
import type { PlateSource } from '../../plate';

const FLOOR = 170;
const COMPOSITE = (195 * 90 + 183 * 30) / 120;

export const plate: PlateSource = {
    title: 'Highest, Composite and Entering Averages',
    body: `A bowler in two leagues has more than one average. In this example, league A is 195 for 90 games and league B is 183
        for 30, so the highest average is 195. The composite puts all the pins together, 23,040, and divides by all 120 games to
        get 192. The columns are as wide as their game counts, which shows why the dashed line sits nearer league A.

        Splitting the difference between 195 and 183 gives 189, a common mistake that treats a short league as equal to a long
        one. The entering average is whichever figure a league or tournament asks for in its rules. A recognized average takes at
        least 21 games, or 12 for youth, and sport or challenge averages are converted upward for standard events.`,
    description: `A wide column for league A, 195 over 90 games, beside a narrow one for league B, 183 over 30. A dashed line at
        the composite of 192 lies nearer the top of the wide column.`,
    related: ['league-average', 'handicap', 'condition-classes'],
    figure: (
        <Graph
            x={{ domain: [0, 126], ticks: [0, 30, 60, 90, 120], title: 'Games bowled' }}
            y={{ domain: [FLOOR, 201], ticks: [170, 180, 190, 200], title: `Average (scale starts at ${FLOOR})` }}
        >
            <Column
                at={45}
                width={90}
                total="Highest 195"
                parts={[{ from: FLOOR, to: 195, text: 'League A\n90 games', color: INK.cobalt }]}
            />
            <Column
                at={105}
                width={30}
                total={183}
                parts={[{ from: FLOOR, to: 183, text: 'League B\n30 games', color: INK.cobalt }]}
            />
            <Guide from={[0, COMPOSITE]} to={[126, COMPOSITE]} color={INK.amber} />
            <Note at={[108, COMPOSITE]} side="above" size={22} text={COMPOSITE} note="composite" />
        </Graph>
    ),
};
