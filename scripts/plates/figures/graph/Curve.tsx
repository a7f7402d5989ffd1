import { curveLinear, curveStepAfter, line } from 'd3-shape';
import type { ReactElement } from 'react';
import { INK, type Point } from '../../kit';
import { usePlot } from './plot';

export interface CurveProps {
    points: readonly Point[];
    /** Holds each value until the next point. */
    stepped?: boolean;
    color?: string;
}

export function Curve({ points, stepped = false, color = INK.amber }: CurveProps): ReactElement {
    const path = line<Point>().curve(stepped ? curveStepAfter : curveLinear)(points.map(usePlot().place));
    return <path d={path ?? ''} fill="none" stroke={color} strokeWidth={3} strokeLinejoin="round" />;
}
