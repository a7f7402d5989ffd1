import type { ReactElement } from 'react';
import { Callout, Stroke, TONES, type Point, type Tone } from '../../kit';
import { Dot } from './Dot';
import { GUTTER_WIDTH, useLane, type Side, type Spot } from './view';

export interface NoteProps {
    at: Spot;
    text: string;
    note?: string;
    tone?: Tone;
    side?: Side;
    /** Points by which the text sits below the spot, to clear a neighbour. */
    drop?: number;
    /** Leaves out the dot, where the thing named is already drawn. */
    bare?: boolean;
}

export const NOTE_REACH = GUTTER_WIDTH + 13;

/** Marks a spot and names it in the margin. */
export function Note({ at, text, note, tone = 'subject', side = 'right', drop = 0, bare = false }: NoteProps): ReactElement {
    const view = useLane();
    const level = view.y(at[1]) + drop;
    const edge: Point = [view.edge(side), level];
    return (
        <>
            <Stroke points={[view.at(at), edge]} color={TONES[tone].onLane} width={0.8} />
            <Callout from={edge} to={[view.edge(side, NOTE_REACH), level]} text={text} note={note} color={TONES[tone].onGround} />
            {!bare && <Dot at={at} tone={tone} />}
        </>
    );
}
