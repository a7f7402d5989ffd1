import type { ReactElement } from 'react';
import type { Point } from '../../kit';
import { usePlot } from './plot';

export interface OutlineProps {
    topLeft: Point;
    bottomRight: Point;
    color: string;
}

export function Outline({ topLeft, bottomRight, color }: OutlineProps): ReactElement {
    const { place } = usePlot();
    const [x, y] = place(topLeft);
    const [right, bottom] = place(bottomRight);
    const box = { x, y, width: right - x, height: bottom - y };
    return <rect {...box} rx={14} fill="none" stroke={color} strokeWidth={1.5} strokeDasharray="5 4" />;
}
