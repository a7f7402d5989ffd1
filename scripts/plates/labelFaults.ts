import { PLATE_SIZE } from '@downlane/shared';
import type { Box } from './kit';
import { measure } from './render';

const MARGIN = 6;
const CLEARANCE = 0.5;

function touches(a: Box, b: Box): boolean {
    const gapX = Math.max(a.x - b.x - b.width, b.x - a.x - a.width);
    const gapY = Math.max(a.y - b.y - b.height, b.y - a.y - a.height);
    return gapX < CLEARANCE && gapY < CLEARANCE;
}

function isCutOff({ x, y, width, height }: Box): boolean {
    return Math.min(x, y, PLATE_SIZE.width - x - width, PLATE_SIZE.height - y - height) < MARGIN;
}

/** Labels of a figure that run into each other or into the plate's edge. */
export function findLabelFaults(markup: string): string[] {
    const labels = [...markup.matchAll(/<text[^>]*>([^<]+)<\/text>/g)].flatMap(([element, text]) => {
        const box = measure(element);
        return box ? [{ text, box }] : [];
    });
    return labels.flatMap(({ text, box }, index) => [
        ...(isCutOff(box) ? [`"${text}" is too near the edge`] : []),
        ...labels
            .slice(index + 1)
            .filter((other) => touches(box, other.box))
            .map((other) => `"${text}" overlaps "${other.text}"`),
    ]);
}
