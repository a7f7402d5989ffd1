import type { ReactElement } from 'react';
import { Stroke, TONES, type StrokeProps, type Tone } from '../../kit';
import { useLane, type Spot } from './view';

export interface RuleProps extends Pick<StrokeProps, 'dashed' | 'arrow' | 'width'> {
    from: Spot;
    to: Spot;
    tone?: Tone;
}

/** A guide or dimension line between two spots. */
export function Rule({ from, to, tone = 'plain', ...stroke }: RuleProps): ReactElement {
    const { at } = useLane();
    return <Stroke points={[at(from), at(to)]} color={TONES[tone].onLane} {...stroke} />;
}
