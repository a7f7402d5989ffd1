import type { ReactElement } from 'react';
import { Caption, shift, type CaptionProps } from '../../kit';
import { usePlot } from './plot';

export interface NoteProps extends Omit<CaptionProps, 'align'> {
    /** Where the words lie from `at`, which is a pair of axis values. */
    side?: keyof typeof SIDES;
    gap?: number;
}

const SIDES = {
    on: [0, 0, 'middle'],
    above: [0, -1, 'middle'],
    below: [0, 1, 'middle'],
    left: [-1, 0, 'end'],
    right: [1, 0, 'start'],
    aboveLeft: [-1, -1, 'end'],
    aboveRight: [1, -1, 'start'],
    belowLeft: [-1, 1, 'end'],
    belowRight: [1, 1, 'start'],
} as const;
const NOTE_LINE = 15;

export function Note({ at, side = 'on', gap = 6, size = 14, ...caption }: NoteProps): ReactElement {
    const [dx, dy, align] = SIDES[side];
    const noteHeight = NOTE_LINE * (caption.note?.split('\n').length ?? 0);
    const middle = shift(usePlot().place(at), dx * gap, dy * (gap + (size + noteHeight) / 2));
    return <Caption {...caption} at={shift(middle, 0, -noteHeight / 2)} align={align} size={size} />;
}
