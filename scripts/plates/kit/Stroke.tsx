import type { ReactElement } from 'react';
import { INK } from './palette';
import { heading, polar, type Point } from './point';

export interface StrokeProps {
    points: readonly Point[];
    color?: string;
    width?: number;
    dashed?: boolean;
    arrow?: 'end' | 'both';
}

/** Straight segments through the points, with optional arrowheads. */
export function Stroke({ points, color = INK.muted, width = 1.2, dashed = false, arrow }: StrokeProps): ReactElement {
    const head = (from?: Point, tip?: Point): ReactElement | undefined => {
        if (!from || !tip) return undefined;
        const barbs = [155, -155].map((turn) => polar(tip, 4 + 2 * width, heading(from, tip) + turn));
        return <polygon points={[tip, ...barbs].join(' ')} fill={color} />;
    };
    return (
        <g stroke={color} strokeWidth={width} strokeLinecap="round" strokeLinejoin="round">
            <polyline
                points={points.join(' ')}
                fill="none"
                strokeDasharray={dashed ? `${2 + width} ${2 + 1.5 * width}` : undefined}
            />
            {arrow && head(points.at(-2), points.at(-1))}
            {arrow === 'both' && head(points[1], points[0])}
        </g>
    );
}
