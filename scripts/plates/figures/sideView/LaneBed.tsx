import type { ReactElement } from 'react';
import { INK, type Point } from '../../kit';

export interface LaneBedProps {
    /** The middle of the playing surface. */
    at: Point;
    width: number;
}

export function LaneBed({ at: [x, y], width }: LaneBedProps): ReactElement {
    return (
        <>
            <rect x={x - width / 2} y={y} width={width} height={12} rx={2} fill={INK.marking} />
            <rect x={x - width / 2} y={y} width={width} height={8} fill={INK.maple} />
        </>
    );
}
