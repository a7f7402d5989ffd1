import { PLATE_SIZE } from '@downlane/shared';
import type { Box } from '../../kit';

const MARGIN = 24;
const BETWEEN_LANES = 27;

/** The place of one of several lanes side by side, with room for a caption under each. */
export function abreast(index: number, count: number, height = 260): Box {
    const width = (PLATE_SIZE.width - 2 * MARGIN - BETWEEN_LANES * (count - 1)) / count;
    return { x: MARGIN + index * (width + BETWEEN_LANES), y: 14, width, height };
}

/** One lane across the whole plate, wide enough to count its boards. */
export const CLOSE_UP = abreast(0, 1, 252);
