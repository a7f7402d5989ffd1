import type { z } from 'zod';
import type { Day } from '../basics/days';
import { GRIT_RANGE } from './ball';
import { calendarDay, oneOf, optional, optionalText, TEXT_LIMITS, wholeIn, type Range } from './rules';

export const WORK_TYPES = ['resurface', 'sand', 'polish', 'clean', 'oil-extract'] as const;
const EVENT_TYPES = [...WORK_TYPES, 'games-played'] as const;
export type EventType = (typeof EVENT_TYPES)[number];

/** Work that starts the count of games "since resurface" again. */
export const RESETTING_TYPES: readonly EventType[] = ['resurface', 'sand'];
/** Work that changes the finish, and so may carry a grit. */
export const FINISHING_TYPES: readonly EventType[] = [...RESETTING_TYPES, 'polish'];

const EVENT_GAMES_RANGE: Range = { min: 1, max: 10_000 };

export interface SurfaceEvent {
    id: string;
    ballId: string;
    type: EventType;
    grit: number | null;
    padNote: string | null;
    games: number | null;
    date: Day;
    note: string | null;
    /** The session that generated this event. */
    sessionId: string | null;
}

/** Where something stands in a ball's lineage: by date, then by position. */
export interface Place {
    date: Day;
    position: number;
}

export type PlacedEvent = SurfaceEvent & Place;

export const EVENT_RULES = {
    type: oneOf('type', EVENT_TYPES),
    grit: optional(wholeIn('grit', GRIT_RANGE)),
    padNote: optionalText('pad sequence', TEXT_LIMITS.line),
    games: optional(wholeIn('games', EVENT_GAMES_RANGE)),
    date: calendarDay('date'),
    note: optionalText('note', TEXT_LIMITS.notes),
};

/** The type of an event decides whether it has a grit or games. */
export function checkEventFields(
    { type, grit, games }: Pick<SurfaceEvent, 'type' | 'grit' | 'games'>,
    context: z.RefinementCtx
): void {
    const refuse = (field: string, message: string): void => context.addIssue({ code: 'custom', path: [field], message });
    if (grit === null && RESETTING_TYPES.includes(type)) refuse('grit', 'grit is required');
    if (grit !== null && !FINISHING_TYPES.includes(type)) refuse('grit', 'only a resurface, sand or polish has a grit');
    if (games === null && type === 'games-played') refuse('games', 'the number of games is required');
    if (games !== null && type !== 'games-played') refuse('games', 'only a games-played event has games');
}
