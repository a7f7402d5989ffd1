import type { ReactElement } from 'react';
import { BALL_DIAMETER_INCHES, INK, Label, Stroke, trace, type Point } from '../../kit';
import { Ball } from '../ballFace';
import { LaneBed } from './LaneBed';

export interface LoftFlightProps {
    /** The level of the lane on the plate. */
    y: number;
    landingFeet: number;
    wornFeet: readonly [from: number, to: number];
    color: string;
}

const POINTS_PER_FOOT = 31;
const BALL_RADIUS = (POINTS_PER_FOOT * BALL_DIAMETER_INCHES) / 24;
const RELEASE_HEIGHT = 30;

const along = (feet: number): number => 42 + feet * POINTS_PER_FOOT;

/** The first feet of the lane from the side: a dashed flight, then a solid line once the ball is down. */
export function LoftFlight({ y, landingFeet, wornFeet: [from, to], color }: LoftFlightProps): ReactElement {
    // Under gravity, an arc's bulge grows with the square of its length.
    const bulge = 20 + 2 * landingFeet ** 2;
    const flight = (share: number): Point => [
        along(landingFeet * share),
        y - BALL_RADIUS - (1 - share) * (RELEASE_HEIGHT + bulge * share),
    ];
    return (
        <>
            <LaneBed at={[180, y]} width={332} />
            <rect x={along(from)} y={y} width={along(to) - along(from)} height={8} fill={INK.rust} />
            <rect x={along(0) - 1.5} y={y} width={3} height={8} fill={INK.marking} />
            <Stroke points={trace(flight)} color={color} width={2.2} dashed />
            <Stroke points={[flight(1), [342, y - BALL_RADIUS]]} color={color} width={2.2} arrow="end" />
            {[0, 1].map((share) => (
                <Ball key={share} centre={flight(share)} radius={BALL_RADIUS} />
            ))}
            <Label at={[along(0), y + 24]} text="Foul line" size={12} color={INK.muted} />
            <Label at={[along(landingFeet), y + 24]} text={`${landingFeet} ft`} size={14} color={color} bold />
            <Label at={[along((from + to) / 2), y + 24]} text="Worn patch" color={INK.coral} />
        </>
    );
}
