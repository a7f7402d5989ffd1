import { polar, type Point } from './point';

/** Samples a curve from share 0 to share 1. */
export function trace<T>(at: (share: number) => T, steps = 96): T[] {
    return Array.from({ length: steps + 1 }, (_, step) => at(step / steps));
}

export function circleArc(centre: Point, radius: number, from: number, to: number): Point[] {
    return trace((share) => polar(centre, radius, from + (to - from) * share), 48);
}
