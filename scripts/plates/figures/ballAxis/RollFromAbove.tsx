import type { ReactElement } from 'react';
import { INK, Label, polar, shift, Stroke, type Point } from '../../kit';
import { BallFace, GRIP_CENTER, rotate, TOP, viewBall } from '../ballFace';
import { Axle } from './Axle';

export interface RollFromAboveProps {
    centre: Point;
    radius: number;
    /** Degrees from the direction of travel toward a right-hander's inside. */
    rotation: number;
    rollLength: number;
    showsAxis?: boolean;
}

export const TRAVEL_LENGTH = 120;

/** A ball heading up the plate, with one arrow for its travel and one for its roll. */
export function RollFromAbove({ centre, radius, rotation, rollLength, showsAxis = false }: RollFromAboveProps): ReactElement {
    const ball = viewBall(centre, radius);
    const travelTip = polar(centre, TRAVEL_LENGTH, 90);
    const rollTip = polar(centre, rollLength, 90 + rotation);
    return (
        <>
            <BallFace ball={ball} angles={[{ vertex: GRIP_CENTER, from: TOP, degrees: rotation, inches: 3, color: INK.amber }]} />
            {showsAxis && <Axle ball={ball} end={rotate(TOP, GRIP_CENTER, 90 + rotation)} />}
            <Stroke points={[centre, travelTip]} color={INK.sky} width={2} arrow="end" />
            <Stroke points={[centre, rollTip]} color={INK.amber} width={2.8} arrow="end" />
            <Label at={shift(travelTip, 0, -13)} text="Travel" color={INK.sky} bold />
            <Label at={rotation === 0 ? shift(rollTip, -21, 0) : shift(rollTip, 8, -19)} text="Roll" color={INK.amber} bold />
        </>
    );
}
