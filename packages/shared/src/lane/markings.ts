/** Where things are on a regulation lane. Across is in boards, along is in feet from the foul line. */

export const HANDS = ['right', 'left'] as const;
export type Hand = (typeof HANDS)[number];

export interface LaneSpot {
    board: number;
    feet: number;
}

export const LANE = {
    boards: 39,
    widthInches: 41.5,
    approachFeet: 15,
    arrowsFeet: 15,
    headPinFeet: 60,
    pitFeet: 62.85,
    pocketBoard: 17.5,
} as const;

export const CENTER_BOARD = (LANE.boards + 1) / 2;
export const BOARD_INCHES = LANE.widthInches / LANE.boards;

export const APPROACH_DOT_BOARDS: readonly number[] = [5, 10, 15, 20, 25, 30, 35];

export const ARROWS: readonly LaneSpot[] = APPROACH_DOT_BOARDS.map((board) => ({
    board,
    feet: 15.5 - Math.abs(board - CENTER_BOARD) / 5,
}));

export const GUIDE_DOT_FEET = 7;

export const GUIDE_DOTS: readonly LaneSpot[] = [3, 5, 8, 11, 14, 26, 29, 32, 35, 37].map((board) => ({
    board,
    feet: GUIDE_DOT_FEET,
}));

export const RANGE_FINDER_FEET = 3;

/** The near end of each bar. */
export const RANGE_FINDERS: readonly LaneSpot[] = [
    { board: 15, feet: 34 },
    { board: 25, feet: 34 },
    { board: 10, feet: 40 },
    { board: 30, feet: 40 },
];

/**
 * How far across the lane a board's center lies, as the bowler sees it: 0 at the left edge, 1 at the right.
 * Boards count from the bowling-hand gutter, so this is the one place where a drawing mirrors.
 */
export function acrossLane(board: number, hand: Hand): number {
    const fromHandSide = (board - 0.5) / LANE.boards;
    return hand === 'left' ? fromHandSide : 1 - fromHandSide;
}
