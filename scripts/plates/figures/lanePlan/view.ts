import { acrossLane, LANE, pinSpot, RACK } from '@downlane/shared';
import { scaleLinear } from 'd3-scale';
import { createContext, use } from 'react';
import type { Box, Point } from '../../kit';

/** A place on the lane, in a right-hander's boards and feet from the foul line. */
export type Spot = readonly [board: number, feet: number];
export type Range = readonly [from: number, to: number];
export type Side = 'left' | 'right';

export interface Framing {
    box: Box;
    /** The first and last board shown. */
    boards: Range;
    feet: Range;
    /** Squeezes the approach into this many points. */
    approachHeight?: number;
    /** The deck is drawn deeper than the rest of the lane so that its rows stand apart, unless this is set. */
    trueDeck?: boolean;
}

interface LaneView extends Framing {
    boardWidth: number;
    pinRadius: number;
    x: (board: number) => number;
    y: (feet: number) => number;
    at: (spot: Spot) => Point;
    /** The x that lies `beyond` points outside one edge of the boards. */
    edge: (side: Side, beyond?: number) => number;
}

export const ALL_BOARDS: Range = [1, LANE.boards];
export const GUTTER_WIDTH = 6;

const BACK_ROW_FEET = Math.max(...RACK.map((place) => pinSpot(place, 'right').feet));

export function boardsIn([first, last]: Range): number[] {
    return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}

/** The x of a board's centre, where the given boards fill the box. */
function boardScale(box: Box, [first, last]: Range): (board: number) => number {
    const left = acrossLane(last + 0.5, 'right');
    const right = acrossLane(first - 0.5, 'right');
    return (board) => scaleLinear([left, right], [box.x, box.x + box.width])(acrossLane(board, 'right'));
}

export function createView(framing: Framing): LaneView {
    const { box, boards, feet, approachHeight, trueDeck } = framing;
    const x = boardScale(box, boards);
    const boardWidth = x(0) - x(1);
    const pinRadius = Math.min(trueDeck ? 2.2 : 6, 1.4 * boardWidth);
    const bottom = box.y + box.height;
    const backRow = box.y + pinRadius + 3;
    const deepDeck = feet[1] > LANE.headPinFeet && !trueDeck;
    const evenFeet: Range = [approachHeight ? 0 : feet[0], deepDeck ? LANE.headPinFeet : feet[1]];
    const evenY: Range = [bottom - (approachHeight ?? 0), deepDeck ? backRow + 5.4 * pinRadius : box.y];

    const y = (distance: number): number => {
        if (distance >= feet[1]) return box.y;
        if (deepDeck && distance > LANE.headPinFeet)
            return scaleLinear([LANE.headPinFeet, BACK_ROW_FEET], [evenY[1], backRow])(distance);
        if (approachHeight && distance < 0) return scaleLinear([feet[0], 0], [bottom, evenY[0]])(distance);
        return scaleLinear(evenFeet, evenY)(distance);
    };
    return {
        ...framing,
        boardWidth,
        pinRadius,
        x,
        y,
        at: ([board, distance]) => [x(board), y(distance)],
        edge: (side, beyond = 0) => (side === 'left' ? box.x - beyond : box.x + box.width + beyond),
    };
}

export const LaneContext = createContext<LaneView | null>(null);

export function useLane(): LaneView {
    const view = use(LaneContext);
    if (!view) throw new Error('Lane annotations must be drawn inside a LanePlan');
    return view;
}
