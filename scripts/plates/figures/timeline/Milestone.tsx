import type { ReactElement } from 'react';
import { Caption, Disc, INK, shift, Stroke, type CaptionProps, type Point } from '../../kit';
import { usePlot } from '../graph';

export interface MilestoneProps extends Pick<CaptionProps, 'text' | 'note' | 'align'> {
    at: number;
    /** The last row that it bears on, counted from 0. */
    row: number;
}

export function Milestone({ at, row, ...words }: MilestoneProps): ReactElement {
    const { box, place } = usePlot();
    const foot = place([at, row]);
    const head: Point = [foot[0], box.y - 8];
    return (
        <>
            <Stroke points={[head, foot]} dashed />
            <Disc at={head} r={4.5} fill={INK.amber} stroke={INK.text} strokeWidth={1.5} />
            <Caption {...words} at={shift(head, words.align === 'start' ? -5 : 0, -34)} />
        </>
    );
}
