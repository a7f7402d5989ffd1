import { z } from 'zod';
import type { LengthUnit } from '../basics/lengths';
import { LANE } from '../lane/markings';
import { MOVE_RULES, type Line, type Move } from '../records/session';
import { FRAMES_PER_GAME } from '../scoring/frames';
import { formatTargetDistance } from '../sessions/lines';
import { asTyped, landmarkOrLength, typedNumber, type Typed } from './typing';

export type MoveFormValues = Typed<Move, 'feetBoard' | 'targetBoard' | 'targetDistance' | 'breakpointBoard' | 'result'>;

export function moveForm(unit: LengthUnit): z.ZodType<Move, unknown> {
    const distance = landmarkOrLength('target distance', { min: 1, max: LANE.headPinFeet }, unit);
    return z.object({
        ...MOVE_RULES,
        feetBoard: typedNumber(MOVE_RULES.feetBoard),
        targetBoard: typedNumber(MOVE_RULES.targetBoard),
        breakpointBoard: typedNumber(MOVE_RULES.breakpointBoard),
        targetDistance: distance.pipe(MOVE_RULES.targetDistance as z.ZodType<string | null, string>),
    });
}

export function moveFormValues(move: Move, unit: LengthUnit): MoveFormValues {
    return {
        ...move,
        feetBoard: asTyped(move.feetBoard),
        targetBoard: asTyped(move.targetBoard),
        breakpointBoard: asTyped(move.breakpointBoard),
        targetDistance: formatTargetDistance(asTyped(move.targetDistance), unit),
        result: asTyped(move.result),
    };
}

/** Where the steppers start when there is no earlier line: the center dot and the second arrow. */
const USUAL_LINE: Line = { feetBoard: 20, targetBoard: 10, targetDistance: 'arrows', breakpointBoard: null };

export function firstLine(ballId: string | null, line = USUAL_LINE): Move {
    return { ...line, game: 1, frame: 1, ballId, reason: 'other', result: null };
}

/** The same line and ball one frame later, as the start of the next move. */
export function moveAfter(previous: Move, games: number): Move {
    const nextGame = previous.frame === FRAMES_PER_GAME && previous.game < games;
    const moment = nextGame ? { game: previous.game + 1, frame: 1 } : { frame: Math.min(previous.frame + 1, FRAMES_PER_GAME) };
    return { ...previous, ...moment, reason: 'transition', result: null };
}
