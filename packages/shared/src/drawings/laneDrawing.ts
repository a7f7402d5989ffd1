import { curveMonotoneY, line as curveThrough } from 'd3-shape';
import { clamp } from '../basics/collections';
import {
    acrossLane,
    APPROACH_DOT_BOARDS,
    ARROWS,
    GUIDE_DOT_FEET,
    GUIDE_DOTS,
    LANE,
    RANGE_FINDER_FEET,
    RANGE_FINDERS,
    type Hand,
    type LaneSpot,
} from '../lane/markings';
import { pinSpot, RACK } from '../pins/rack';
import type { Line } from '../records/session';
import { targetLengthFt } from '../sessions/lines';
import { circles, moveTo, type Point, type Size } from './shapes';

export interface LaneDrawing {
    gutters: string;
    wood: string;
    oil: string;
    seams: string;
    markings: string;
    pins: string;
}

export interface LineDrawing {
    /** The boards that were recorded. */
    points: string;
    /** A guess at the path between them. */
    sketch: string;
}

export const LANE_SIZE: Size = { width: 132, height: 290 };

const GUTTER = 7;
const HEAD_PIN_Y = 44;
const FOUL_LINE_Y = 252;
const STANCE_FEET = -12;
const USUAL_BREAKPOINT_FEET = 42;

/** Boards are true across the lane. Along it the deck is stretched and the approach shortened, each at its own scale. */
function project({ board, feet }: LaneSpot, hand: Hand): Point {
    const x = GUTTER + acrossLane(board, hand) * (LANE_SIZE.width - 2 * GUTTER);
    if (feet < 0) return { x, y: FOUL_LINE_Y - (feet / LANE.approachFeet) * (LANE_SIZE.height - FOUL_LINE_Y) };
    if (feet <= LANE.headPinFeet) return { x, y: FOUL_LINE_Y - (feet / LANE.headPinFeet) * (FOUL_LINE_Y - HEAD_PIN_Y) };
    return { x, y: HEAD_PIN_Y - (feet - LANE.headPinFeet) * 13 };
}

function band(top: number, bottom: number, inset = GUTTER): string {
    return `M${inset} ${top}H${LANE_SIZE.width - inset}V${bottom}H${inset}Z`;
}

export function drawLane(hand: Hand, patternLengthFt: number | null): LaneDrawing {
    const at = (spot: LaneSpot): Point => project(spot, hand);
    const finderLength = (RANGE_FINDER_FEET / LANE.headPinFeet) * (FOUL_LINE_Y - HEAD_PIN_Y);
    const approachDots = APPROACH_DOT_BOARDS.map((board) => ({ board, feet: STANCE_FEET }));
    return {
        gutters: band(0, FOUL_LINE_Y, 0),
        wood: band(0, FOUL_LINE_Y) + band(FOUL_LINE_Y, LANE_SIZE.height, 0),
        oil: band(at({ board: 1, feet: patternLengthFt ?? 0 }).y, FOUL_LINE_Y),
        seams: approachDots.map((spot) => `${moveTo({ x: at(spot).x, y: 0 })}V${LANE_SIZE.height}`).join(''),
        markings: [
            band(FOUL_LINE_Y - 0.6, FOUL_LINE_Y + 0.6, 0),
            circles([...GUIDE_DOTS, ...approachDots].map(at), 1),
            ...ARROWS.map((spot) => `${moveTo(at(spot))}m0 -4l2.4 8h-4.8Z`),
            ...RANGE_FINDERS.map((spot) => `${moveTo(at(spot))}m-0.8 0h1.6v${-finderLength}h-1.6Z`),
        ].join(''),
        pins: circles(
            RACK.map((place) => at(pinSpot(place, hand))),
            4
        ),
    };
}

function targetFeet(targetDistance: string | null): number {
    const landmark = /dot/i.test(targetDistance ?? '') ? GUIDE_DOT_FEET : LANE.arrowsFeet;
    return clamp(targetLengthFt(targetDistance ?? '') ?? landmark, 0, LANE.headPinFeet);
}

/** Without a breakpoint the sketch stops at the target. With one it turns at the end of the oil and runs on to the pocket. */
export function drawLine(line: Line, hand: Hand, patternLengthFt: number | null): LineDrawing {
    const recorded: LaneSpot[] = [
        { board: line.feetBoard, feet: STANCE_FEET },
        { board: line.targetBoard, feet: targetFeet(line.targetDistance) },
    ];
    const pocket: LaneSpot[] = [];
    if (line.breakpointBoard !== null) {
        recorded.push({ board: line.breakpointBoard, feet: patternLengthFt ?? USUAL_BREAKPOINT_FEET });
        pocket.push({ board: LANE.pocketBoard, feet: LANE.headPinFeet - 1 });
    }
    const path = [...recorded, ...pocket].sort((a, b) => a.feet - b.feet).map((spot) => project(spot, hand));
    const sketch = curveThrough<Point>(
        ({ x }) => x,
        ({ y }) => y
    ).curve(curveMonotoneY);
    return {
        points: circles(
            recorded.map((spot) => project(spot, hand)),
            3.4
        ),
        sketch: sketch(path) ?? '',
    };
}
