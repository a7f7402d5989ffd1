import { LANE } from '@downlane/shared';
import type { ReactElement } from 'react';
import { Stroke, TONES, trace, type Point, type Tone } from '../../kit';
import type { Line } from './lines';
import { useLane } from './view';

export interface BallPathProps {
    line: Line;
    from?: number;
    to?: number;
    tone?: Tone;
    dashed?: boolean;
    width?: number;
}

const STEPS = 80;

export function BallPath({
    line,
    from,
    to,
    dashed = false,
    tone = dashed ? 'plain' : 'subject',
    width = dashed ? 1.5 : 2.6,
}: BallPathProps): ReactElement {
    const { feet, x, y } = useLane();
    const near = from ?? Math.max(0, feet[0]);
    const far = to ?? Math.min(LANE.headPinFeet, feet[1]);
    // Even steps up the page keep a straight ball straight where it enters the deepened deck.
    const points = trace((share): Point => [x(line(near + (far - near) * share)), y(near) + (y(far) - y(near)) * share], STEPS);
    return <Stroke points={points} color={TONES[tone].onLane} width={width} dashed={dashed} />;
}
