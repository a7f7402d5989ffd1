import type { Box, Point } from '../../kit';

export interface DeckView {
    box: Box;
    /** The place on the deck that lies at the middle of the box's top edge. */
    top: Point;
    /** Points to the inch, the same across and along. */
    scale: number;
}

export function project({ box, top, scale }: DeckView, [x, y]: Point): Point {
    return [box.x + box.width / 2 + (x - top[0]) * scale, box.y + (y - top[1]) * scale];
}

const STAGE: Box = { x: 6, y: 6, width: 348, height: 254 };

/** Part of the deck, above the strip that holds the captions. */
export function closeUp(top: Point, scale: number): DeckView {
    return { box: STAGE, top, scale };
}

export const WALL_TO_WALL = closeUp([0, -37], 5.2);
export const BACK_ROWS = closeUp([0, -35.6], 6.6);

/** One of two views side by side. */
export function half(side: 'left' | 'right', top: Point, scale: number): DeckView {
    return { box: { ...STAGE, x: side === 'left' ? 6 : 183, width: 171 }, top, scale };
}

/** One of four whole racks, in reading order, each with room for a caption below. */
export function quarter(index: number): DeckView {
    return {
        box: { x: 6 + (index % 2) * 177, y: 6 + Math.floor(index / 2) * 156, width: 171, height: 114 },
        top: [0, -35.4],
        scale: 2.9,
    };
}

/** One of three strips of the back corner, each with room for a caption at its right. */
export function strip(index: number): DeckView {
    return { box: { x: 6, y: 6 + index * 104.5, width: 200, height: 99 }, top: [5, -43.5], scale: 3.6 };
}
