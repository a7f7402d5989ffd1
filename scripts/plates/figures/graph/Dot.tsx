import type { ReactElement } from 'react';
import { Disc, INK } from '../../kit';
import { Note, type NoteProps } from './Note';
import { usePlot } from './plot';

export function Dot({ color = INK.amber, side = 'above', gap = 8, ...note }: NoteProps): ReactElement {
    return (
        <>
            <Disc at={usePlot().place(note.at)} r={4.5} fill={color} stroke={INK.text} strokeWidth={1.5} />
            <Note {...note} color={color} side={side} gap={gap} />
        </>
    );
}
