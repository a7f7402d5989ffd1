import type { Day } from '../basics/days';
import { leaveKind, pinsOfLeave, type LeaveKind } from '../pins/leaves';
import type { SessionType } from '../records/session';
import type { LineUse } from '../sessions/ballUse';
import type { GameTally, LeaveTally, Tally } from './tally';
import type { DatedPinfall } from './trend';

export const MAX_COMPARED_BALLS = 4;

/** Ranges include both ends, and null leaves an end open. */
export interface CompareFilter {
    ballIds: string[];
    pattern: string | null;
    league: string | null;
    venue: string | null;
    type: SessionType | null;
    minLengthFt: number | null;
    maxLengthFt: number | null;
    from: Day | null;
    to: Day | null;
}

export const OPEN_FILTER: CompareFilter = {
    ballIds: [],
    pattern: null,
    league: null,
    venue: null,
    type: null,
    minLengthFt: null,
    maxLengthFt: null,
    from: null,
    to: null,
};

export function isFiltered({ ballIds, ...others }: CompareFilter): boolean {
    return ballIds.length > 0 || Object.values(others).some((value) => value !== null);
}

export type Grouping = 'ball' | 'pattern' | 'length' | 'venue' | 'league' | 'lanePair' | 'game';

/** A ball id, a name's key, a length in feet, a lane pair or a game number. Null gathers what has none. */
export type GroupValue = string | number | null;

export interface GroupTally extends Tally {
    value: GroupValue;
    /** For a ball, its most common feet and target. */
    line: LineUse | null;
}

export interface Comparison {
    filter: CompareFilter;
    by: Grouping;
    sessions: number;
    games: GameTally;
    /** Most games first. */
    groups: GroupTally[];
    /** The picked balls that have games, or else the four most used. */
    chartedBallIds: string[];
    /** For the charted balls, or under a null id for all games when none has a ball. */
    trend: (DatedPinfall & { ballId: string | null })[];
    leaves: LeaveTally[];
}

/** What stands behind one figure on Compare. */
export interface FigureScope {
    filter: CompareFilter;
    counts: 'games' | 'leaves' | 'both';
    group?: { by: Grouping; value: GroupValue };
    leaves?: string[];
    thrownBallId?: string | null;
}

export type LeaveOrder = 'missed' | 'left';

export function sortLeaves(leaves: readonly LeaveTally[], order: LeaveOrder): LeaveTally[] {
    const weight = ({ attempts, made }: LeaveTally): number => (order === 'missed' ? attempts - made : attempts);
    return [...leaves].sort((a, b) => weight(b) - weight(a) || b.attempts - a.attempts);
}

export function kindOfTally({ leave }: LeaveTally): LeaveKind {
    return leaveKind(pinsOfLeave(leave));
}
