import type { ReactElement } from 'react';
import { polar, Stroke, type StrokeProps } from '../../kit';
import type { BallProps } from '../ballFace';

export interface DiameterProps extends BallProps, Omit<StrokeProps, 'points'> {
    degrees: number;
}

const OVERHANG = 9;

/** An axis across a section, standing a little proud of the cover. */
export function Diameter({ centre, radius, degrees, ...stroke }: DiameterProps): ReactElement {
    return <Stroke points={[0, 180].map((turn) => polar(centre, radius + OVERHANG, degrees + turn))} width={2} {...stroke} />;
}
