import type { ReactElement } from 'react';
import { INK } from '../../kit';
import { BallDot, usePlot } from '../graph';

export interface BoardTallyProps {
    board: number;
    shots: number;
    /** How far up the graph the wood runs, in shots. */
    length: number;
}

/** One lane board on a Graph, with a ball for every shot that crossed it. */
export function BoardTally({ board, shots, length }: BoardTallyProps): ReactElement {
    const { place } = usePlot();
    const corners = [place([board - 0.5, 0]), place([board - 0.5, length]), place([board + 0.5, length]), place([board + 0.5, 0])];
    return (
        <>
            <polygon points={corners.join(' ')} fill={INK.maple} stroke={INK.mapleSeam} strokeWidth={1.5} />
            {Array.from({ length: shots }, (_, shot) => (
                <BallDot key={shot} at={[board, shot + 0.5]} color={INK.rust} />
            ))}
        </>
    );
}
