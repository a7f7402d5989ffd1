import type { ReactElement } from 'react';
import { INK } from '../../kit';
import { TONES, type Tone } from './tones';
import { useLane, type Spot } from './view';

export function Dot({ at, tone = 'subject' }: { at: Spot; tone?: Tone }): ReactElement {
    const [cx, cy] = useLane().at(at);
    return <circle cx={cx} cy={cy} r={3.8} fill={TONES[tone].onLane} stroke={INK.text} strokeWidth={1.2} />;
}
