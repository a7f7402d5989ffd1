import { cos, shift, sin, trace, type Point } from '../../kit';

/** A place on a ball of radius 1: x to the right, y toward the fingers, z out through grip center. */
export type Spot = readonly [x: number, y: number, z: number];

const CIRCUMFERENCE_INCHES = 27;
export const DEGREES_PER_INCH = 360 / CIRCUMFERENCE_INCHES;
/** A quarter of the way around. */
export const QUADRANT_INCHES = CIRCUMFERENCE_INCHES / 4;

export const GRIP_CENTER: Spot = [0, 0, 1];
/** Where the centerline and every vertical axis line meet, beyond the fingers. */
export const TOP: Spot = [0, 1, 0];

const dot = (a: Spot, b: Spot): number => a[0] * b[0] + a[1] * b[1] + a[2] * b[2];
const cross = (a: Spot, b: Spot): Spot => [a[1] * b[2] - a[2] * b[1], a[2] * b[0] - a[0] * b[2], a[0] * b[1] - a[1] * b[0]];
const mix = (a: Spot, p: number, b: Spot, q: number): Spot => [a[0] * p + b[0] * q, a[1] * p + b[1] * q, a[2] * p + b[2] * q];
const unit = (a: Spot): Spot => scaled(a, 1 / Math.hypot(...a));

export function scaled([x, y, z]: Spot, factor: number): Spot {
    return [x * factor, y * factor, z * factor];
}

/** Inches from grip center as a driller writes them: over along the midline, then up. */
export function spot(over: number, up: number): Spot {
    const [around, above] = [over * DEGREES_PER_INCH, up * DEGREES_PER_INCH];
    return [sin(around) * cos(above), sin(above), cos(around) * cos(above)];
}

/** Anticlockwise, as seen from above the axis. */
export function rotate(place: Spot, axis: Spot, degrees: number): Spot {
    return mix(mix(place, cos(degrees), cross(axis, place), sin(degrees)), 1, axis, dot(axis, place) * (1 - cos(degrees)));
}

/** Faces `toward`, turns anticlockwise by `turn` degrees, and goes that many inches over the surface. */
export function travel(from: Spot, toward: Spot, inches: number, turn = 0): Spot {
    return rotate(rotate(from, unit(cross(from, toward)), inches * DEGREES_PER_INCH), from, turn);
}

/** The shortest way over the surface. */
export function arc(from: Spot, to: Spot): Spot[] {
    return trace((share) => unit(mix(from, 1 - share, to, share)));
}

/** Every place that lies so many inches from the middle. */
export function ring(middle: Spot, inches: number): Spot[] {
    const toward = Math.abs(dot(middle, TOP)) > 0.9 ? GRIP_CENTER : TOP;
    return trace((share) => travel(middle, toward, inches, 360 * share));
}

/** The place nearest to `place` on the full circle through `a` and `b`. */
export function nearestOnLine(place: Spot, a: Spot, b: Spot): Spot {
    const pole = unit(cross(a, b));
    return unit(mix(place, 1, pole, -dot(place, pole)));
}

export interface BallView {
    centre: Point;
    radius: number;
    at: (place: Spot) => Point;
    shows: (place: Spot) => boolean;
}

/** A ball on the plate, turned so that `facing` is nearest the reader. */
export function viewBall(centre: Point, radius: number, facing = GRIP_CENTER): BallView {
    const right = unit(cross(TOP, facing));
    const up = cross(facing, right);
    return {
        centre,
        radius,
        at: (place) => shift(centre, radius * dot(place, right), -radius * dot(place, up)),
        shows: (place) => dot(place, facing) >= 0,
    };
}

/** The stretches of a path that lie on the near side of the ball. */
export function visibleRuns(ball: BallView, path: readonly Spot[]): Point[][] {
    const runs: Point[][] = [[]];
    for (const place of path) {
        if (ball.shows(place)) runs.at(-1)?.push(ball.at(place));
        else runs.push([]);
    }
    return runs.filter((run) => run.length > 1);
}
