import { FRAMES_PER_GAME, framesFromMarks, scoreSheet } from '@downlane/shared';
import type { Box, Point } from '../../kit';

export interface SheetPlan {
    /** A game or the start of one, such as "X 7/ 9-". */
    marks: string;
    /** Holds the marks and totals. Frame numbers go above it. */
    box: Box;
    /** The first and last frame to draw. Without it, every frame that has marks. */
    frames?: readonly [number, number];
}

export interface PlacedFrame {
    number: number;
    box: Box;
    cells: { box: Box; symbol: string }[];
    total: number | null;
    /** What the frame adds to the running score. */
    value: number | null;
}

const MARKS_SHARE = 0.46;

export function middle({ x, y, width, height }: Box): Point {
    return [x + width / 2, y + height / 2];
}

/** A sheet across the whole plate. */
export function row(y: number, height: number): Box {
    return { x: 8, y, width: 344, height };
}

export function placeFrames({ marks, box, frames }: SheetPlan): PlacedFrame[] {
    const bowled = framesFromMarks(marks);
    const sheet = scoreSheet(bowled).frames;
    const [first, last] = frames ?? [1, bowled.length];
    const cellCount = (number: number): number => (number === FRAMES_PER_GAME ? 3 : 2);
    const cellWidth = box.width / (2 * (last - first) + cellCount(last));

    return sheet.slice(first - 1, last).map((frame, index) => {
        const number = first + index;
        const x = box.x + 2 * index * cellWidth;
        return {
            number,
            box: { ...box, x, width: cellCount(number) * cellWidth },
            cells: Array.from({ length: cellCount(number) }, (_, ball) => ({
                box: { x: x + ball * cellWidth, y: box.y, width: cellWidth, height: box.height * MARKS_SHARE },
                symbol: frame.marks[ball]?.symbol ?? '',
            })),
            total: frame.total,
            value: frame.total === null ? null : frame.total - (sheet[number - 2]?.total ?? 0),
        };
    });
}

/** Square arches from a frame's strike or spare to each ball that it borrows. */
export function bonusArches(frames: readonly PlacedFrame[], number: number, rise: number): Point[][] {
    const balls = frames.filter((frame) => frame.number >= number).flatMap(({ cells }) => cells.filter(({ symbol }) => symbol));
    const [mark, ...borrowed] = balls.slice(balls[0]?.symbol === 'X' ? 0 : 1, 3);
    if (!mark) return [];
    // Arches leave right of a cell's middle and land left of it, so one cell can do both.
    const from = middle(mark.box)[0] + 6;
    const { y } = mark.box;
    return borrowed.map(({ box }) => {
        const to = middle(box)[0] - 6;
        return [
            [from, y - 2],
            [from, y - rise],
            [to, y - rise],
            [to, y - 3],
        ];
    });
}
