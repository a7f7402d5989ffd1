import { LANE, pinSpot } from '@downlane/shared';
import { placeOf } from '../../kit';
import type { Spot } from './view';

/** The board that a ball is on at each distance. */
export type Line = (feet: number) => number;

interface HookShape {
    laydown: number;
    target: number;
    bendFeet: number;
    breakFeet: number;
    rollFeet?: number;
    /** The board at the head pin. */
    finish?: number;
}

export function straight(laydown: number, target: number): Line {
    return (feet) => laydown + ((target - laydown) * feet) / LANE.arrowsFeet;
}

export function straightTo(laydown: number, [board, feet]: Spot): Line {
    return straight(laydown, laydown + ((board - laydown) * LANE.arrowsFeet) / feet);
}

/** Straight to the bend, a parabola to the breakpoint, a second parabola until the roll, then straight to the pins. */
export function hooking({ laydown, target, bendFeet, breakFeet, rollFeet = 55, finish = LANE.pocketBoard }: HookShape): Line {
    const launch = straight(laydown, target);
    const bendBoards = (launch(bendFeet) - launch(breakFeet)) / 2;
    const breakBoard = launch(bendFeet) - bendBoards;
    const hookFeet = rollFeet - breakFeet;
    const entrySlope = (finish - breakBoard) / (hookFeet / 2 + LANE.headPinFeet - rollFeet);
    return (feet) => {
        if (feet <= bendFeet) return launch(feet);
        if (feet <= breakFeet) return breakBoard + bendBoards * ((breakFeet - feet) / (breakFeet - bendFeet)) ** 2;
        if (feet <= rollFeet) return breakBoard + (entrySlope * (feet - breakFeet) ** 2) / (2 * hookFeet);
        return finish + entrySlope * (feet - LANE.headPinFeet);
    };
}

/** The same shape, launched the given boards farther inside at the foul line and at the arrows. */
export function relaunched(line: Line, laydownBoards: number, targetBoards: number): Line {
    const change = straight(laydownBoards, targetBoards);
    return (feet) => line(feet) + change(feet);
}

/** The line after a move of feet and target, for a bowler who walks along the new line. */
export function moved(line: Line, feetBoards: number, targetBoards: number): Line {
    const walked = LANE.approachFeet / (LANE.approachFeet + LANE.arrowsFeet);
    return relaunched(line, feetBoards + (targetBoards - feetBoards) * walked, targetBoards);
}

export function leftHanded(line: Line): Line {
    return (feet) => LANE.boards + 1 - line(feet);
}

export function on(line: Line, feet: number): Spot {
    return [line(feet), feet];
}

export function pinAt(pin: number): Spot {
    const { board, feet } = pinSpot(placeOf(pin), 'right');
    return [board, feet];
}

export const TRACK_SHAPE: HookShape = { laydown: 15, target: 12, bendFeet: 28, breakFeet: 42 };
export const TRACK_LINE = hooking(TRACK_SHAPE);
export const OUTSIDE_LINE = hooking({ laydown: 7, target: 6, bendFeet: 22, breakFeet: 38 });
export const LONG_OIL_LINE = hooking({ laydown: 18, target: 16, bendFeet: 29, breakFeet: 46 });
export const DEEP_LINE = hooking({ laydown: 26, target: 20, bendFeet: 35, breakFeet: 45 });
