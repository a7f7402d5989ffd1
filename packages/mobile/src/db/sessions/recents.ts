/** What earlier sessions offer to the one being entered. */
import { nameKey, type Day, type Session } from '@downlane/shared';
import { sql } from 'kysely';
import type { Db } from '../tables';
import { newestFirst, readSessions, type Serials } from './read';

export interface Visit extends Pick<Session, 'venue' | 'league'> {
    /** Of a session that may not be saved yet. */
    id: string;
    date: Day;
}

const RECENT_SESSIONS = 40;

/** Newest first. */
export async function readRecentSessions(db: Db): Promise<Session[]> {
    return (await readSessions(db, newestFirst(db).limit(RECENT_SESSIONS))).reverse();
}

export function sessionsBefore(db: Db, { id, date }: Pick<Visit, 'id' | 'date'>): Serials {
    const serial = sql`coalesce((select serial from session as own where own.id = ${id}), ${Number.MAX_SAFE_INTEGER})`;
    return newestFirst(db)
        .where(sql<boolean>`(date, serial) < (${date}, ${serial})`)
        .where('id', '!=', id)
        .limit(1);
}

/** The previous session of the same league, or else at the same venue. */
export async function readLastVisit(db: Db, visit: Visit): Promise<Session | null> {
    const earlier = sessionsBefore(db, visit);
    const inLeague = earlier.where('leagueKey', '=', nameKey(visit.league ?? ''));
    const atVenue = earlier.where('venueKey', '=', nameKey(visit.venue));
    const [session] = await readSessions(db, newestFirst(db).where('serial', '=', sql<number>`coalesce(${inLeague}, ${atVenue})`));
    return session ?? null;
}
