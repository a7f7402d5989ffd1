import type { ReactElement } from 'react';
import { Callout, Stroke, TONES, type Point } from '../../kit';
import { NOTE_REACH, type NoteProps } from './Note';
import { GUTTER_WIDTH, useLane, type Range } from './view';

export interface StretchProps extends Pick<NoteProps, 'text' | 'note' | 'tone' | 'side'> {
    feet: Range;
}

/** Brackets a length of lane and names it in the margin. */
export function Stretch({ feet, text, note, tone = 'subject', side = 'right' }: StretchProps): ReactElement {
    const { y, edge } = useLane();
    const color = TONES[tone].onGround;
    const [bottom, top] = [y(feet[0]) - 1.5, y(feet[1]) + 1.5];
    const [tips, spine] = [edge(side, GUTTER_WIDTH + 3), edge(side, GUTTER_WIDTH + 8)];
    const bracket: Point[] = [
        [tips, top],
        [spine, top],
        [spine, bottom],
        [tips, bottom],
    ];
    const level = Math.max(top + 6, (top + bottom) / 2 - (note ? 8 : 0));
    return (
        <>
            <Stroke points={bracket} color={color} />
            <Callout from={[spine, level]} to={[edge(side, NOTE_REACH), level]} text={text} note={note} color={color} />
        </>
    );
}
