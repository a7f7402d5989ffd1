import type { ReactElement } from 'react';
import { Pill, shift, TONES, type Tone } from '../../kit';
import { useLane, type Spot } from './view';

export interface TagProps {
    at: Spot;
    text: string | number;
    tone?: Tone;
    /** Points by which the tag sits below the spot. */
    drop?: number;
}

/** A few words on the lane itself. */
export function Tag({ at, text, tone = 'subject', drop = 0 }: TagProps): ReactElement {
    return <Pill at={shift(useLane().at(at), 0, drop)} text={text} size={12} fill={TONES[tone].onLane} />;
}
