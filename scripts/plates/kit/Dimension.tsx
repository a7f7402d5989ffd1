import type { ReactElement } from 'react';
import { INK } from './palette';
import { heading, polar, type Point } from './point';
import { Stroke } from './Stroke';

export interface DimensionProps {
    from: Point;
    to: Point;
    color?: string;
}

/** A measured length, with a tick across each end. */
export function Dimension({ from, to, color = INK.muted }: DimensionProps): ReactElement {
    const tick = (end: Point): Point[] => [90, -90].map((turn) => polar(end, 4, heading(from, to) + turn));
    return <Stroke points={[...tick(from), from, to, ...tick(to)]} color={color} />;
}
