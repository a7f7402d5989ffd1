/** A place on the plate in points, from its top left corner. */
export type Point = readonly [x: number, y: number];

export interface Box {
    x: number;
    y: number;
    width: number;
    height: number;
}

export function shift([x, y]: Point, dx: number, dy: number): Point {
    return [x + dx, y + dy];
}

export function between(from: Point, to: Point, share = 0.5): Point {
    return [from[0] + (to[0] - from[0]) * share, from[1] + (to[1] - from[1]) * share];
}

export const sin = (degrees: number): number => Math.sin((degrees * Math.PI) / 180);
export const cos = (degrees: number): number => sin(degrees + 90);

/** Degrees run anticlockwise from three o'clock, as on paper. */
export function polar(centre: Point, radius: number, degrees: number): Point {
    return shift(centre, radius * cos(degrees), -radius * sin(degrees));
}

export function heading(from: Point, to: Point): number {
    return (Math.atan2(from[1] - to[1], to[0] - from[0]) * 180) / Math.PI;
}
