/** How far below its highest peaks a surface lies at each place across a strip, both in points. */
export type Trace = (x: number) => number;

/** A repeatable stand-in for a random number from 0 to 1, so that a redraw gives the same image. */
export function scatter(seed: number): number {
    return Math.abs(Math.sin(seed * 12.9898 + 1) * 43758.5453) % 1;
}

export function level(depth: number): Trace {
    return () => depth;
}

/** V-shaped scratches of uneven depth, with a peak at every multiple of the spacing. */
export function grooves(depth: number, spacing: number): Trace {
    const corner = (index: number): number => depth * (index % 2 === 0 ? 0.25 * scatter(index) : 1 - 0.35 * scatter(index));
    return (x) => {
        const halves = (2 * x) / spacing;
        const index = Math.floor(halves);
        return corner(index) + (corner(index + 1) - corner(index)) * (halves - index);
    };
}

/** Scratches follow particle size, which falls to a third between P500 and P2000. */
export function sanded(grit: number, zoom = 1): Trace {
    const size = zoom * (500 / grit) ** 0.8;
    return grooves(32 * size, 30 * size);
}

/** Takes off everything above a depth and leaves a finer finish on what was cut. */
export function cutDown(trace: Trace, depth: number, finish: Trace = level(0)): Trace {
    return (x) => Math.max(trace(x), depth + finish(x));
}

/** Wears the peaks into domes and leaves the valleys alone. */
export function rounded(trace: Trace): Trace {
    return (x) => Math.max(trace(x), meanDepth(trace, x - 8, x + 8));
}

export function nicked(trace: Trace, nicks: readonly { x: number; depth: number }[]): Trace {
    return (x) => Math.max(trace(x), ...nicks.map((nick) => nick.depth - 5 * Math.abs(x - nick.x)));
}

export function meanDepth(trace: Trace, from: number, to: number): number {
    const depths = Array.from({ length: to - from + 1 }, (_, step) => trace(from + step));
    return depths.reduce((sum, depth) => sum + depth) / depths.length;
}
