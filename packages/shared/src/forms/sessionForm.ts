import { z } from 'zod';
import { countTo } from '../basics/collections';
import type { Day } from '../basics/days';
import { lengthFigure, type LengthUnit } from '../basics/lengths';
import {
    checkStrikes,
    GAME_RULES,
    LEAVE_RULES,
    PATTERN_FEET_RANGE,
    SESSION_RULES,
    type Game,
    type Move,
    type Session,
    type SpareLeave,
} from '../records/session';
import type { Frame } from '../scoring/frames';
import { gameAt } from '../sessions/games';
import { asTyped, typedLength, typedNumber, type Typed } from './typing';

export type GameFormValues = Typed<Game, 'score' | 'strikes' | 'lanePair'>;

export interface SessionFormValues extends Typed<
    Omit<Session, 'games'>,
    'league' | 'lanePair' | 'patternLabel' | 'patternLengthFt' | 'notes'
> {
    games: GameFormValues[];
    /** The unit that the length is typed in. It travels with a draft, which may outlive the setting. */
    lengthUnit: LengthUnit;
}

const USUAL_GAMES = 3;

const total = { score: typedNumber(GAME_RULES.score), strikes: typedNumber(GAME_RULES.strikes) };

export const totalForm = z
    .object(total)
    .refine(({ score }) => score !== null, { path: ['score'], error: 'score is required' })
    .superRefine(checkStrikes);

export const leaveForm = z.object(LEAVE_RULES);

export const lanePairForm = z.object({ lanePair: GAME_RULES.lanePair });

export const occasionForm = z.object({ venue: SESSION_RULES.venue, league: SESSION_RULES.league, type: SESSION_RULES.type });

const gameForm = z
    .object({ ...GAME_RULES, ...total, ballIds: z.array(z.string()).nullable(), frames: z.custom<Frame[]>() })
    .superRefine(checkStrikes);

/** Moves and leaves are checked as they are added. */
export function sessionForm(unit: LengthUnit): z.ZodType<Session, unknown> {
    return z.object({
        ...SESSION_RULES,
        id: z.string(),
        patternLengthFt: typedLength('pattern length', PATTERN_FEET_RANGE, unit),
        ballIds: z.array(z.string()),
        games: z.array(gameForm),
        moves: z.custom<Move[]>(),
        leaves: z.custom<SpareLeave[]>(),
    });
}

export function newSession(id: string, date: Day, ballIds: string[]): Session {
    const blank = { venue: '', league: null, lanePair: null, patternLabel: null, patternLengthFt: null, notes: null };
    return { ...blank, id, date, ballIds, type: 'league', games: [], moves: [], leaves: [] };
}

export function gameFormValues(game: Game): GameFormValues {
    return { ...game, score: asTyped(game.score), strikes: asTyped(game.strikes), lanePair: asTyped(game.lanePair) };
}

export function sessionFormValues(session: Session, lengthUnit: LengthUnit): SessionFormValues {
    return {
        ...session,
        lengthUnit,
        league: asTyped(session.league),
        lanePair: asTyped(session.lanePair),
        patternLabel: asTyped(session.patternLabel),
        patternLengthFt: session.patternLengthFt === null ? '' : lengthFigure(session.patternLengthFt, lengthUnit),
        notes: asTyped(session.notes),
        games: countTo(Math.max(session.games.length, USUAL_GAMES)).map((number) => gameFormValues(gameAt(session, number))),
    };
}
