import type { ReactElement } from 'react';
import { Disc, INK, shift, type Point } from '../../kit';
import { usePlot } from './plot';

export interface BallDotProps {
    at: Point;
    color: string;
}

export const BALL_DOT_RADIUS = 11;

export function BallDot({ at, color }: BallDotProps): ReactElement {
    const center = usePlot().place(at);
    return (
        <g fill={INK.deep}>
            <Disc at={center} r={BALL_DOT_RADIUS} fill={color} stroke={INK.deep} />
            <Disc at={shift(center, -1, -5)} r={1.5} />
            <Disc at={shift(center, 4, -3.5)} r={1.5} />
            <Disc at={shift(center, -0.5, 2.5)} r={1.9} />
        </g>
    );
}
