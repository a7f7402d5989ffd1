import { FRAMES_PER_GAME } from '@downlane/shared';
import { Curve, Graph, Note } from '../../figures/graph';
import { INK, type Point } from '../../kit';
import type { PlateSource } from '../../plate';

const LAST_FRAME = 3 * FRAMES_PER_GAME;
const TRAILS: { name: string; color: string; steps: Point[] }[] = [
    {
        name: 'Feet',
        color: INK.amber,
        steps: [
            [1, 22],
            [8, 24],
            [15, 26],
            [24, 29],
        ],
    },
    {
        name: 'Target',
        color: INK.sky,
        steps: [
            [1, 12],
            [8, 13],
            [15, 14],
            [24, 16],
        ],
    },
    {
        name: 'Breakpoint',
        color: INK.mint,
        steps: [
            [1, 8],
            [24, 9],
        ],
    },
];

export const plate: PlateSource = {
    title: 'A Night of Moves on One Chart',
    body: `Plotted frame by frame, a night's moves become a staircase. This example opens with the feet on 22 and the target on
        12. A 2-and-1 comes in frame 8, another in frame 15 and a 3-and-2 in frame 24, finishing on 29 and 16. The feet have
        traveled seven boards and the target four, yet the breakpoint has crept only from 8 to 9. Higher means farther inside for
        either hand.

        The length of each tread is the pace of transition: here, a move every seven to nine frames. Short treads one week and
        long ones the next say that the lanes changed at different rates, even if both series came to the same total. The chart
        records when the bowler reacted, though, which may be several frames after the lane changed.`,
    description: `Three step lines across 30 frames. Feet climb from board 22 to 29 and the target from 12 to 16, changing at
        frames 8, 15 and 24, while the breakpoint rises only from 8 to 9.`,
    related: ['two-and-one-move', 'larger-moves', 'oil-breakdown', 'lane-pair'],
    figure: (
        <Graph
            x={{ domain: [1, LAST_FRAME], ticks: [1, 8, 15, 24, LAST_FRAME], title: 'Frames across three games' }}
            y={{ domain: [5, 32], ticks: [5, 15, 25], title: 'Board' }}
        >
            {TRAILS.map(({ name, color, steps }) => {
                const boards = steps.map(([, board]) => board);
                return (
                    <g key={name}>
                        <Curve points={[...steps, [LAST_FRAME, Math.max(...boards)]]} stepped color={color} />
                        {steps.map((step, move) => (
                            <Note
                                key={step[0]}
                                at={step}
                                side="aboveRight"
                                gap={4}
                                text={move === 0 ? `${name} ${step[1]}` : step[1]}
                                color={color}
                            />
                        ))}
                    </g>
                );
            })}
        </Graph>
    ),
};
