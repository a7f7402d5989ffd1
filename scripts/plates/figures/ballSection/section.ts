import { BALL_DIAMETER_INCHES, heading, polar, type Point } from '../../kit';
import type { BallProps } from '../ballFace';

export const MATERIAL = { cover: '#4470e0', filler: '#31466c' } as const;
/** The filler's radius as a share of the ball's. */
export const FILLER_SHARE = 0.86;

export function pointsPerInch({ radius }: BallProps): number {
    return (2 * radius) / BALL_DIAMETER_INCHES;
}

/** Lengths are in inches. */
export interface Drilling {
    /** Where on the rim the hole starts. */
    degrees: number;
    width: number;
    depth: number;
    /** How far the axis passes from the ball's center, on the clockwise side. */
    pitch?: number;
}

export interface Bore extends Drilling {
    /** A place by inches clockwise of the hole's axis and inches down from its mouth. */
    at: (across: number, down: number) => Point;
}

export function drill(ball: BallProps, drilling: Drilling): Bore {
    const scale = pointsPerInch(ball);
    const mouth = polar(ball.centre, ball.radius, drilling.degrees);
    const aim = heading(mouth, polar(ball.centre, (drilling.pitch ?? 0) * scale, drilling.degrees - 90));
    return { ...drilling, at: (across, down) => polar(polar(mouth, down * scale, aim), across * scale, aim + 90) };
}

/** The corners of a rectangle that lies along a hole, as a polygon's points. */
export function strip({ at }: Bore, left: number, right: number, top: number, bottom: number): string {
    return [at(left, top), at(right, top), at(right, bottom), at(left, bottom)].join(' ');
}
