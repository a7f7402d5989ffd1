import { Columns } from '../../figures/bars';
import { Note } from '../../figures/graph';
import { moved, straight } from '../../figures/lanePlan';
import { INK } from '../../kit';
import type { PlateSource } from '../../plate';

const MOVES = [
    [3, 2],
    [4, 2],
    [5, 3],
] as const;

export const plate: PlateSource = {
    title: '3-and-2, 4-and-2 and 5-and-3 Moves',
    body: `Every move can be read as two smaller ones. The second number, the target's, is a parallel shift of the whole line.
        Whatever the feet move beyond that adds angle toward the outside. So 3-and-2 is a two-board shift with one board of angle,
        4-and-2 is the same shift with two, and 5-and-3 is a three-board shift with two.

        The columns show what survives down the lane. At the arrows the ball is 2, 2 and 3 boards farther inside, which is left
        for a right-hander and right for a left-hander. By 42 feet the added angle has taken much of that back, leaving 1.1, 0.2
        and 1.2. These figures assume a straight path and a bowler who walks along the new line. Walking straight down the boards
        adds more angle, and hook is left out altogether.`,
    description: `Paired columns for the 3-and-2, 4-and-2 and 5-and-3 moves. The path shifts 2, 2 and 3 boards at the arrows but
        only 1.1, 0.2 and 1.2 boards at 42 feet.`,
    related: ['two-and-one-move', 'parallel-move', 'move-arithmetic'],
    figure: (
        <Columns
            axis={{ domain: [0, 3.5], ticks: [0, 1, 2, 3], title: 'Boards the path moves inside' }}
            groups={MOVES.map(([feet, target]) => {
                const downLane = moved(straight(0, 0), feet, target)(42);
                return {
                    name: `${feet}-and-${target}`,
                    note: `shift ${target}, angle ${feet - target}`,
                    columns: [
                        { total: target, parts: [{ from: 0, to: target, color: INK.sky }] },
                        { total: downLane.toFixed(1), parts: [{ from: 0, to: downLane }] },
                    ],
                };
            })}
        >
            <Note at={[-0.45, 3.24]} side="right" text="At the arrows" color={INK.sky} />
            <Note at={[0.6, 3.24]} side="right" text="At 42 ft" />
        </Columns>
    ),
};
