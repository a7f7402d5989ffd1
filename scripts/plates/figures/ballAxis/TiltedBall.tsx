import type { ReactElement } from 'react';
import { INK, Label, shift, Stroke, type Point } from '../../kit';
import { BallFace, DEGREES_PER_INCH, QUADRANT_INCHES, scaled, spot, track, viewBall } from '../ballFace';
import { Axle } from './Axle';

export interface TiltedBallProps {
    centre: Point;
    tilt: number;
}

const RADIUS = 38;
const REACH = 1.7;

/** A level view, turned a little so that the track opens from a line into a ring. */
export function TiltedBall({ centre, tilt }: TiltedBallProps): ReactElement {
    const ball = viewBall(centre, RADIUS, spot(1.1, 0));
    const pap = spot(-QUADRANT_INCHES, tilt / DEGREES_PER_INCH);
    const path = track(pap, tilt);
    return (
        <>
            <Stroke
                points={[-1, 1].map((side) => shift(centre, side * REACH * RADIUS, RADIUS + 2.5))}
                color={INK.maple}
                width={4}
            />
            <Stroke points={[centre, shift(centre, -REACH * RADIUS, 0)]} width={1} dashed />
            <BallFace ball={ball} lines={[{ path }]}>
                <Stroke points={path.map(ball.at)} color={INK.amber} width={0.8} dashed />
            </BallFace>
            <Axle ball={ball} end={pap} reach={REACH} />
            <Label at={shift(ball.at(scaled(pap, REACH)), -9, 0)} text="Axis" align="end" />
        </>
    );
}
