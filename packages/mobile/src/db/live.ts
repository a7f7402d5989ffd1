import { resumeNight, type Night, type Session, type SpareHabit } from '@downlane/shared';
import { readRows } from './bulk';
import { LATEST_PART, newestFirst, readSession } from './sessions/read';
import { saveSession } from './sessions/write';
import type { Db } from './tables';

export type OpenNight = Pick<Session, 'id' | 'venue' | 'league'>;

/** How far back to look for the ball last thrown at a leave: several seasons. */
const SESSIONS_REMEMBERED = 300;

/** The session that was left on the live screen without "Finish". */
export async function readOpenNight(db: Db): Promise<OpenNight | null> {
    const open = db.selectFrom('liveCursor').innerJoin('session', 'session.id', 'sessionId').select(['id', 'venue', 'league']);
    return (await open.executeTakeFirst()) ?? null;
}

export async function readNight(db: Db, id: string): Promise<Night | null> {
    const session = await readSession(db, id);
    const saved = await db.selectFrom('liveCursor').select('cursor').where('sessionId', '=', id).executeTakeFirst();
    return session && resumeNight(session, saved ? JSON.parse(saved.cursor) : null);
}

export async function closeNight(db: Db, id: string): Promise<void> {
    await db.deleteFrom('liveCursor').where('sessionId', '=', id).execute();
}

/** Only one night is open at a time. */
export async function saveCursor(db: Db, { session, cursor }: Night): Promise<void> {
    await db.deleteFrom('liveCursor').execute();
    await db
        .insertInto('liveCursor')
        .values({ sessionId: session.id, cursor: JSON.stringify(cursor) })
        .execute();
}

export async function saveNight(db: Db, night: Night): Promise<void> {
    await saveSession(db, night.session);
    await saveCursor(db, night);
}

/** For each leave, the ball still in the bag that was last thrown at it. */
export async function readSpareHabits(db: Db): Promise<SpareHabit[]> {
    // Beside max(), SQLite takes the other columns from the row that holds the maximum.
    const habits = db
        .selectFrom('session')
        .innerJoin('spareLeave', 'spareLeave.serial', 'session.serial')
        .innerJoin('ball', 'ball.id', 'spareLeave.ballId')
        .select(['leave', 'ball.id as ballId', LATEST_PART.as('latest')])
        .where('session.serial', 'in', newestFirst(db).limit(SESSIONS_REMEMBERED))
        .where('retired', '=', 0)
        .groupBy('leave');
    return readRows(db, habits);
}
