import type { ReactElement } from 'react';
import { INK } from './palette';
import type { Box } from './point';

export interface CardProps {
    box: Box;
    /** Cropped to the card, for a drawing that is larger than it. */
    children?: ReactElement;
}

/** Between cards, and between a card and the plate's edge. */
export const CARD_GAP = 6;

export function Card({ box: { x, y, width, height }, children }: CardProps): ReactElement {
    const id = `card-${x}-${y}`;
    const shape = <rect x={x} y={y} width={width} height={height} rx={10} fill={INK.deep} />;
    return (
        <svg>
            {shape}
            <clipPath id={id}>{shape}</clipPath>
            <g clipPath={`url(#${id})`}>{children}</g>
        </svg>
    );
}
