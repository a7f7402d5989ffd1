import type { ReactElement } from 'react';
import { Disc, shift, type Point } from '../../kit';

export interface BallProps {
    centre: Point;
    radius: number;
}

export const BALL_RIM = '#7f9ce8';
/** From the shadow to the light, all dark enough to carry amber text. */
const BANDS = ['#172c72', '#1b3483', '#1f3b91', '#23419c'];

export function Ball({ centre, radius }: BallProps): ReactElement {
    return (
        <>
            {BANDS.map((fill, band) => {
                const inset = radius * 0.055 * band * (band + 1) * 0.7;
                return <Disc key={fill} at={shift(centre, -0.62 * inset, -0.7 * inset)} r={radius - inset} fill={fill} />;
            })}
            <Disc at={centre} r={radius} fill="none" stroke={BALL_RIM} strokeWidth={1.2} />
        </>
    );
}
