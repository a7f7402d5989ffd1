import { sql } from 'kysely';
import { PART_TABLES } from './sessions/rows';
import type { Db } from './tables';

/** Children first, which spares SQLite a cascade for every parent row. */
const TABLES = [...PART_TABLES, 'event', 'checkpoint', 'drill', 'liveCursor', 'session', 'ball', 'draft', 'settings'] as const;

export async function eraseRecords(db: Db): Promise<void> {
    for (const table of TABLES) await db.deleteFrom(table).execute();
}

/** Deleted text lingers in free pages and in the log until both are rewritten. This cannot run in a transaction. */
export async function scrubFile(db: Db): Promise<void> {
    await sql`VACUUM`.execute(db);
    await sql`PRAGMA wal_checkpoint(TRUNCATE)`.execute(db);
}
