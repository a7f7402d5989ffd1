import { GRIT_RANGE, SHAPE_RANGE, type Point, type Size } from '@downlane/shared';
import { scaleLinear, scaleLog } from 'd3-scale';

/** Given by its center. */
type Box = Point & Size;

export interface MapScales {
    x: (shape: number) => number;
    y: (grit: number) => number;
    gritTicks: number[];
}

/** One dot, which holds every ball too near to be tapped apart. */
export interface Spot<Item> extends Point {
    items: [Item, ...Item[]];
    /** Absent when there is no room. */
    label?: Box & { text: string };
}

export const DOT = 26;
export const MAP_MARGIN = { top: 38, right: 16, bottom: 56, left: 52 };

const GRIT_TICKS = [GRIT_RANGE.min, 100, 180, 360, 500, 1000, 2000, 3000, GRIT_RANGE.max];
const USUAL_LOWEST_GRIT = 360;
const LABEL = { height: 15, characterWidth: 6.8, maxLength: 16 };

/** The grit axis reaches down only as far as the balls do. */
export function mapScales({ width, height }: Size, grits: number[]): MapScales {
    const lowest = Math.min(USUAL_LOWEST_GRIT, ...grits);
    const gritTicks = GRIT_TICKS.slice(GRIT_TICKS.findLastIndex((tick) => tick <= lowest));
    return {
        gritTicks,
        x: scaleLinear([SHAPE_RANGE.min, SHAPE_RANGE.max], [MAP_MARGIN.left, width - MAP_MARGIN.right]),
        y: scaleLog([Math.min(...gritTicks), GRIT_RANGE.max], [height - MAP_MARGIN.bottom, MAP_MARGIN.top]),
    };
}

function overlap(a: Box, b: Box): boolean {
    return Math.abs(a.x - b.x) < (a.width + b.width) / 2 && Math.abs(a.y - b.y) < (a.height + b.height) / 2;
}

function shorten(text: string): string {
    const characters = [...text];
    return characters.length > LABEL.maxLength ? `${characters.slice(0, LABEL.maxLength - 1).join('')}…` : text;
}

/** Below, above, right or left, kept off the axes. */
function labelBoxes({ x, y }: Point, text: string, map: Size): Box[] {
    const size = { width: text.length * LABEL.characterWidth + 4, height: LABEL.height };
    const [left, right] = [MAP_MARGIN.left - DOT / 2 + size.width / 2, map.width - size.width / 2];
    const [dx, dy] = [(DOT + size.width) / 2 + 1, (DOT + size.height) / 2 + 1];
    const within = Math.min(right, Math.max(left, x));
    return [
        { x: within, y: y + dy },
        { x: within, y: y - dy },
        { x: x + dx, y },
        { x: x - dx, y },
    ]
        .filter((center) => center.x >= left && center.x <= right && center.y <= map.height - MAP_MARGIN.bottom)
        .map((center) => ({ ...center, ...size }));
}

export function placeSpots<Item>(
    items: Item[],
    pointOf: (item: Item) => Point,
    nameOf: (item: Item) => string,
    map: Size
): Spot<Item>[] {
    const spots: Spot<Item>[] = [];
    for (const item of items) {
        const point = pointOf(item);
        const near = spots.find(({ x, y }) => Math.hypot(x - point.x, y - point.y) < DOT - 3);
        if (near) near.items.push(item);
        else spots.push({ ...point, items: [item] });
    }

    const taken: Box[] = spots.map(({ x, y }) => ({ x, y, width: DOT, height: DOT }));
    for (const spot of spots) {
        const others = spot.items.length - 1;
        const text = shorten(nameOf(spot.items[0])) + (others > 0 ? ` +${others}` : '');
        const box = labelBoxes(spot, text, map).find((candidate) => !taken.some((other) => overlap(candidate, other)));
        if (!box) continue;
        taken.push(box);
        spot.label = { ...box, text };
    }
    return spots;
}
