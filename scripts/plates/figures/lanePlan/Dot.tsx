import type { ReactElement } from 'react';
import { Disc, INK, TONES, type Tone } from '../../kit';
import { useLane, type Spot } from './view';

export function Dot({ at, tone = 'subject' }: { at: Spot; tone?: Tone }): ReactElement {
    return <Disc at={useLane().at(at)} r={3.8} fill={TONES[tone].onLane} stroke={INK.text} strokeWidth={1.2} />;
}
