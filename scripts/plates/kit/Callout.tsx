import type { ReactElement } from 'react';
import { Label } from './Label';
import { INK } from './palette';
import { shift, type Point } from './point';
import { Stroke } from './Stroke';

export interface CalloutProps {
    /** The thing that is named. */
    from: Point;
    /** Where the leader ends. The text runs on from there, away from the thing. */
    to: Point;
    text: string;
    note?: string;
    color?: string;
}

export function Callout({ from, to, text, note, color = INK.amber }: CalloutProps): ReactElement {
    const align = to[0] >= from[0] ? 'start' : 'end';
    const at = shift(to, align === 'start' ? 5 : -5, 0);
    return (
        <>
            <Stroke points={[from, to]} color={color} width={1} />
            <Label at={at} text={text} align={align} size={14} color={color} bold />
            {note && <Label at={shift(at, 0, 16)} text={note} align={align} size={12} color={INK.muted} />}
        </>
    );
}
