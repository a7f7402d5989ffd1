/** Reads of the whole notebook, a page at a time. */
import { chunk, type Session, type SurfaceEvent } from '@downlane/shared';
import { sql } from 'kysely';
import { readRows } from './bulk';
import { EVENT_COLUMNS, IS_SHOWN } from './lineage/events';
import { newestFirst, readSessions } from './sessions/read';
import type { Db } from './tables';

export type Page<T> = () => Promise<T[]>;

export interface RecordCounts {
    balls: number;
    sessions: number;
    photos: number;
}

const SESSIONS_PER_PAGE = 250;

/** Oldest first. */
export async function sessionPages(db: Db): Promise<Page<Session>[]> {
    const serials = (await readRows(db, newestFirst(db))).map(({ serial }) => serial).reverse();
    return chunk(serials, SESSIONS_PER_PAGE).map((page) => () => readSessions(db, page));
}

export function readEvents(db: Db, ballId: string): Promise<SurfaceEvent[]> {
    return readRows(
        db,
        db
            .selectFrom('event')
            .select(EVENT_COLUMNS)
            .where('ballId', '=', ballId)
            .where(IS_SHOWN)
            .orderBy('date')
            .orderBy('position')
    );
}

export function countRecords(db: Db): Promise<RecordCounts> {
    return db
        .selectNoFrom([
            sql<number>`(select count(*) from ball)`.as('balls'),
            sql<number>`(select count(*) from session)`.as('sessions'),
            sql<number>`(select coalesce(sum(json_array_length(photos)), 0) from ball)`.as('photos'),
        ])
        .executeTakeFirstOrThrow();
}
