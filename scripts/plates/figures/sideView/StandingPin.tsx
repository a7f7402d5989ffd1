import type { ReactElement } from 'react';
import { INK, type Point } from '../../kit';
import { PIN_OUTLINE } from './pinProfile';

export interface StandingPinProps {
    base: Point;
    /** Points to the inch. */
    scale: number;
}

export function StandingPin({ base, scale }: StandingPinProps): ReactElement {
    const id = `pin-${base.join('-')}`;
    return (
        <svg>
            <g transform={`translate(${base.join(' ')}) scale(${scale})`}>
                <clipPath id={id}>
                    <path d={PIN_OUTLINE} />
                </clipPath>
                <path d={PIN_OUTLINE} fill={INK.muted} />
                <g clipPath={`url(#${id})`}>
                    <path d={PIN_OUTLINE} fill={INK.text} transform="translate(-0.4 0)" />
                    <path d="M-2-10.65h4M-2-9.35h4" stroke={INK.rust} strokeWidth={0.42} />
                </g>
            </g>
        </svg>
    );
}
