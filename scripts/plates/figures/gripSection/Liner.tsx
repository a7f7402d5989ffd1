import type { ReactElement } from 'react';
import { INK } from '../../kit';
import { strip, type Bore } from '../ballSection';

export interface LinerProps {
    /** The opening that is left for the finger or thumb. */
    bore: Bore;
    /** Thickness in inches. */
    wall: number;
    color: string;
}

/** An insert, slug or sleeve in the oversize hole that was cut for it. */
export function Liner({ bore, wall, color }: LinerProps): ReactElement {
    const inner = bore.width / 2;
    return (
        <g fill={color} stroke={INK.deep}>
            <polygon points={strip(bore, -inner, inner, 0.04, bore.depth)} fillOpacity={0.25} stroke="none" />
            {[-1, 1].map((side) => (
                <polygon key={side} points={strip(bore, side * inner, side * (inner + wall), 0.04, bore.depth)} />
            ))}
        </g>
    );
}
