import type { ReactElement, ReactNode } from 'react';
import { INK } from '../../kit';
import { BALL_DOT_RADIUS, BallDot } from './BallDot';
import { Graph } from './Graph';
import { Note, type NoteProps } from './Note';
import type { Axis } from './plot';

export interface ArsenalMapProps {
    /** Each ball at its shape score and grit. */
    balls: readonly NoteProps[];
    children: ReactNode;
}

const SHAPE: Axis = { domain: [-0.4, 10], ticks: [0, 2, 4, 6, 8, 10], title: 'Shape, from length (0) to hook (10)' };
const GRIT: Axis = { domain: [700, 7500], ticks: [1000, 2000, 3000, 4000, 5000], title: 'Surface grit', log: true };

export function ArsenalMap({ balls, children }: ArsenalMapProps): ReactElement {
    return (
        <Graph x={SHAPE} y={GRIT}>
            {children}
            {balls.map(({ color = INK.amber, ...ball }) => (
                <g key={ball.text}>
                    <BallDot at={ball.at} color={color} />
                    <Note gap={BALL_DOT_RADIUS + 4} {...ball} color={color} />
                </g>
            ))}
        </Graph>
    );
}
