import type { ReactElement } from 'react';
import { Label, shift } from '../../kit';
import { TONES, type Tone } from './tones';
import { useLane, type Spot } from './view';

export interface TagProps {
    at: Spot;
    text: string | number;
    tone?: Tone;
    /** Points by which the tag sits below the spot. */
    drop?: number;
}

const HEIGHT = 18;
const CHARACTER_WIDTH = 6.5;

/** A few words on the lane itself, on a pill that keeps them clear of boards and paths. */
export function Tag({ at, text, tone = 'subject', drop = 0 }: TagProps): ReactElement {
    const [x, y] = shift(useLane().at(at), 0, drop);
    const width = 12 + CHARACTER_WIDTH * String(text).replaceAll(' ', '').length;
    return (
        <>
            <rect x={x - width / 2} y={y - HEIGHT / 2} width={width} height={HEIGHT} rx={HEIGHT / 2} fill={TONES[tone].onLane} />
            <Label at={[x, y]} text={text} size={12} bold />
        </>
    );
}
