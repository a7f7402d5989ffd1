import type { ReactElement } from 'react';
import { Disc, INK, Stroke } from '../../kit';
import { scaled, type BallView, type Spot } from '../ballFace';

export interface AxleProps {
    ball: BallView;
    end: Spot;
    /** How far each tip is from the ball's center, in radii. */
    reach?: number;
    color?: string;
}

/** An axis as a rod through the ball: dashed where the ball hides it, solid where it shows. */
export function Axle({ ball, end, reach = 1.28, color = INK.text }: AxleProps): ReactElement {
    return (
        <>
            {[end, scaled(end, -1)].map((pole, index) => {
                const [x, y] = ball.at(pole);
                const toRim = ball.radius / Math.hypot(x - ball.centre[0], y - ball.centre[1]);
                const emerges = ball.at(scaled(pole, ball.shows(pole) ? 1 : Math.min(toRim, reach)));
                return (
                    <g key={index}>
                        <Stroke points={[ball.centre, emerges]} color={color} width={1} dashed />
                        <Stroke points={[emerges, ball.at(scaled(pole, reach))]} color={color} width={4.5} />
                        {ball.shows(pole) && <Disc at={emerges} r={3} fill={color} />}
                    </g>
                );
            })}
        </>
    );
}
