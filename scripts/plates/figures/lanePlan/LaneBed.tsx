import { LANE } from '@downlane/shared';
import type { ReactElement } from 'react';
import { INK } from '../../kit';
import { Patch } from './Patch';
import { boardsIn, GUTTER_WIDTH, useLane } from './view';

/** Boards and gutters. A side where the view cuts the lane short has no gutter. */
export function LaneBed(): ReactElement {
    const { box, boards, feet, boardWidth, y } = useLane();
    const gutter = Math.min(GUTTER_WIDTH, 8 * boardWidth);
    const left = boards[1] === LANE.boards ? gutter : 0;
    const right = boards[0] === 1 ? gutter : 0;
    return (
        <>
            <rect
                x={box.x - left}
                y={box.y}
                width={box.width + left + right}
                height={y(Math.max(0, feet[0])) - box.y}
                rx={3}
                fill={INK.deep}
            />
            <rect {...box} fill={INK.maple} />
            {boardsIn(boards)
                .filter((board) => board % 2 === 0)
                .map((board) => (
                    <Patch key={board} boards={[board, board]} color={INK.mapleSeam} opacity={0.42} />
                ))}
        </>
    );
}
