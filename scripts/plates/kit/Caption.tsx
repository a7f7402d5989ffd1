import type { ReactElement } from 'react';
import { Label, type LabelProps } from './Label';
import { INK } from './palette';
import { shift } from './point';

export interface CaptionProps extends Omit<LabelProps, 'bold'> {
    note?: string;
}

/** One bold line with a quieter note under it. */
export function Caption({ note, size = 14, color = INK.amber, ...label }: CaptionProps): ReactElement {
    return (
        <>
            <Label {...label} size={size} color={color} bold />
            {note && <Label at={shift(label.at, 0, size / 2 + 10)} text={note} align={label.align} size={12} color={INK.muted} />}
        </>
    );
}
