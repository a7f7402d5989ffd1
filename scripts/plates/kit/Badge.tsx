import type { ReactElement } from 'react';
import { Label } from './Label';
import { INK } from './palette';
import type { Point } from './point';

export interface BadgeProps {
    at: Point;
    text: string | number;
    color?: string;
}

/** A number or letter in a disc. */
export function Badge({ at, text, color = INK.amber }: BadgeProps): ReactElement {
    return (
        <>
            <circle cx={at[0]} cy={at[1]} r={9.5} fill={color} />
            <Label at={at} text={text} color={INK.deep} bold />
        </>
    );
}
