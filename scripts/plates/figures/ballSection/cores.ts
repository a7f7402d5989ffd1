import { curveBasisClosed, line } from 'd3-shape';
import { polar, type Point } from '../../kit';

/** A shape that is the same on both sides of the pin axis, from its right half. */
function turned(half: readonly Point[]): Point[] {
    return [...half, ...half.map(([x, y]): Point => [-x, y]).toReversed()];
}

// prettier-ignore
const BULB = turned([[0.17, -0.7], [0.23, -0.56], [0.2, -0.32], [0.44, -0.12], [0.46, 0.26], [0.28, 0.46], [0.2, 0.62]]);
const ROUND = Array.from({ length: 16 }, (_, index) => polar([0, 0], 0.45, 22.5 * index));

/** Outlines in ball radii, with the pin end up. An `End` is the same core seen from the pin. */
const OUTLINES = {
    symmetric: BULB,
    symmetricEnd: ROUND,
    asymmetric: BULB.map(([x, y]): Point => [Math.abs(x) > 0.4 ? x * 1.4 + 0.06 : x, x > 0.4 ? y - 0.1 : y]),
    asymmetricEnd: ROUND.map(([x, y]): Point => [x * 1.37 + 0.06, y * (0.76 - 0.3 * x)]),
    // prettier-ignore
    simple: turned([[0.24, -0.52], [0.3, -0.36], [0.3, 0.36], [0.24, 0.52]]),
    // prettier-ignore
    block: turned([[0.16, -0.78], [0.42, -0.66], [0.5, -0.52], [0.3, -0.52]]),
};

export type CoreShape = keyof typeof OUTLINES;

export function corePath(shape: CoreShape, radius: number): string {
    const smooth = line<Point>(
        ([x]) => x * radius,
        ([, y]) => y * radius
    ).curve(curveBasisClosed);
    return smooth(OUTLINES[shape]) ?? '';
}
