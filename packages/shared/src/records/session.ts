import type { z } from 'zod';
import type { Day } from '../basics/days';
import { LANE } from '../lane/markings';
import { FRAMES_PER_GAME, PERFECT_GAME, type Frame } from '../scoring/frames';
import type { SpareAttempt } from '../scoring/sheet';
import {
    calendarDay,
    flag,
    identifier,
    numberIn,
    oneOf,
    optional,
    optionalText,
    pinSet,
    requiredText,
    TEXT_LIMITS,
    wholeIn,
    type Range,
} from './rules';

export const SESSION_TYPES = ['league', 'tournament', 'practice'] as const;
export type SessionType = (typeof SESSION_TYPES)[number];

const MOVE_REASONS = ['transition', 'carry', 'miss', 'other'] as const;
export type MoveReason = (typeof MOVE_REASONS)[number];

export const MAX_GAMES = 12;
export const BOARD_RANGE: Range = { min: 1, max: LANE.boards };
export const PATTERN_FEET_RANGE: Range = { min: 30, max: 52 };

export interface Game {
    score: number | null;
    strikes: number | null;
    /** Null follows the session's pair. */
    lanePair: string | null;
    /** Set when the bowler narrows the balls for this game. */
    ballIds: string[] | null;
    /** Empty unless the game is scored pin by pin. */
    frames: Frame[];
}

export interface Line {
    feetBoard: number;
    targetBoard: number;
    targetDistance: string | null;
    breakpointBoard: number | null;
}

export interface Move extends Line {
    game: number;
    frame: number;
    ballId: string | null;
    reason: MoveReason;
    result: string | null;
}

export interface SpareLeave extends SpareAttempt {
    game: number | null;
}

/** A session is saved and read whole. A ball id in it outlives the ball, and then reads "Deleted ball". */
export interface Session {
    id: string;
    date: Day;
    venue: string;
    league: string | null;
    type: SessionType;
    lanePair: string | null;
    patternLabel: string | null;
    patternLengthFt: number | null;
    notes: string | null;
    ballIds: string[];
    games: Game[];
    moves: Move[];
    /** Those entered by hand. `leavesOf` adds the ones that pin-by-pin games imply. */
    leaves: SpareLeave[];
}

export const EMPTY_GAME: Game = { score: null, strikes: null, lanePair: null, ballIds: null, frames: [] };

/** "23/24", "23 24" and "24-23" all become "23-24". Anything else stays as typed. */
function tidyLanePair(typed: string | null): string | null {
    const lanes = typed?.match(/^(\d{1,3})[\s\-–—/&,.+]+(\d{1,3})$/)?.slice(1);
    return lanes
        ? lanes
              .map(Number)
              .sort((a, b) => a - b)
              .join('-')
        : typed;
}

const lanePair = optionalText('lane pair', TEXT_LIMITS.name).transform(tidyLanePair);

export const SESSION_RULES = {
    date: calendarDay('date'),
    venue: requiredText('venue', TEXT_LIMITS.label),
    league: optionalText('league', TEXT_LIMITS.label),
    type: oneOf('type', SESSION_TYPES),
    lanePair,
    patternLabel: optionalText('pattern', TEXT_LIMITS.label),
    patternLengthFt: optional(wholeIn('pattern length', PATTERN_FEET_RANGE)),
    notes: optionalText('note', TEXT_LIMITS.notes),
};

export const GAME_RULES = {
    score: optional(wholeIn('score', { min: 0, max: PERFECT_GAME })),
    strikes: optional(wholeIn('strike count', { min: 0, max: 12 })),
    lanePair,
};

export const MOVE_RULES = {
    game: wholeIn('game', { min: 1, max: MAX_GAMES }),
    frame: wholeIn('frame', { min: 1, max: FRAMES_PER_GAME }),
    ballId: optional(identifier('ball')),
    feetBoard: numberIn('feet board', BOARD_RANGE).multipleOf(0.5, 'feet take whole or half boards'),
    targetBoard: wholeIn('target board', BOARD_RANGE),
    targetDistance: optionalText('target distance', TEXT_LIMITS.name),
    breakpointBoard: optional(wholeIn('breakpoint board', BOARD_RANGE)),
    reason: oneOf('reason', MOVE_REASONS),
    result: optionalText('result', TEXT_LIMITS.line),
};

export const LEAVE_RULES = {
    game: optional(MOVE_RULES.game),
    pins: pinSet(1),
    ballId: MOVE_RULES.ballId,
    converted: flag('converted'),
};

/** Every strike is worth at least ten. */
export function checkStrikes({ score, strikes }: Pick<Game, 'score' | 'strikes'>, context: z.RefinementCtx): void {
    if (strikes === null || (score !== null && strikes * 10 <= score)) return;
    const message = score === null ? 'strikes need a score' : `strike count ${strikes} is too high for a score of ${score}`;
    context.addIssue({ code: 'custom', path: ['strikes'], message });
}
