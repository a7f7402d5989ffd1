/** Drawings are SVG path data, so that a screen and the printed brief can share them. */

export interface Point {
    x: number;
    y: number;
}

export interface Size {
    width: number;
    height: number;
}

export function moveTo({ x, y }: Point): string {
    return `M${x.toFixed(1)} ${y.toFixed(1)}`;
}

export function circles(centers: readonly Point[], radius: number): string {
    const half = (direction: number): string => `a${radius} ${radius} 0 1 0 ${2 * radius * direction} 0`;
    return centers.map(({ x, y }) => `${moveTo({ x: x - radius, y })}${half(1)}${half(-1)}`).join('');
}
