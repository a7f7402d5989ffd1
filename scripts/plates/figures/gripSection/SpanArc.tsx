import type { ReactElement } from 'react';
import { circleArc, Label, polar, Stroke } from '../../kit';
import type { BallProps } from '../ballFace';
import type { Bore } from '../ballSection';
import { halfMouth } from './grip';

export interface SpanArcProps extends BallProps {
    thumb: Bore;
    finger: Bore;
    /** Inches from a hole's axis to where the measurement ends. The gripping edge unless given. */
    edge?: (bore: Bore) => number;
    /** Points above the cover. */
    lift: number;
    text: string;
    color: string;
}

export function SpanArc({
    centre,
    radius,
    thumb,
    finger,
    edge = ({ width }) => width / 2,
    lift,
    text,
    color,
}: SpanArcProps): ReactElement {
    const from = thumb.degrees - halfMouth(2 * edge(thumb));
    const to = finger.degrees + halfMouth(2 * edge(finger));
    return (
        <>
            {[from, to].map((degrees) => (
                <Stroke
                    key={degrees}
                    points={[0, lift + 6].map((rise) => polar(centre, radius + rise, degrees))}
                    color={color}
                    width={1}
                />
            ))}
            <Stroke points={circleArc(centre, radius + lift, from - 0.6, to + 0.6)} color={color} width={1.6} arrow="both" />
            <Label at={polar(centre, radius + lift + 11, 90)} text={text} color={color} size={14} bold />
        </>
    );
}
