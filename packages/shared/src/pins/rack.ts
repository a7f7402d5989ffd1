import { BOARD_INCHES, CENTER_BOARD, LANE, type Hand, type LaneSpot } from '../lane/markings';

/** Pin numbers, 1 to 10, in ascending order. */
export type Pins = readonly number[];

export const FULL_RACK: Pins = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10];
export const PIN_SPACING_INCHES = 12;
export const ROW_SPACING_INCHES = PIN_SPACING_INCHES * Math.sin(Math.PI / 3);

export interface PinPlace {
    pin: number;
    /** 0 for the head pin, 3 for the back row. */
    row: number;
    /** In half spacings to the right of the head pin: -3 for the 7, 3 for the 10. */
    column: number;
}

const ROWS = [[1], [2, 3], [4, 5, 6], [7, 8, 9, 10]];

export const RACK: readonly PinPlace[] = ROWS.flatMap((pins, row) =>
    pins.map((pin, index) => ({ pin, row, column: 2 * index - row }))
);

/** Pins never mirror, so the board under one depends on which hand is counting. */
export function pinSpot({ row, column }: PinPlace, hand: Hand): LaneSpot {
    const boardsRight = (column * PIN_SPACING_INCHES) / 2 / BOARD_INCHES;
    return {
        board: CENTER_BOARD + (hand === 'left' ? boardsRight : -boardsRight),
        feet: LANE.headPinFeet + (row * ROW_SPACING_INCHES) / 12,
    };
}

export function sortPins(pins: Pins): number[] {
    return [...pins].sort((a, b) => a - b);
}
