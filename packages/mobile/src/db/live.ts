import { resumeNight, withoutUnthrownMove, type Night, type Session, type SpareHabit } from '@downlane/shared';
import { sql } from 'kysely';
import { readRows } from './bulk';
import { dropDraftFields } from './drafts';
import { LATEST_PART, newestFirst, readSession } from './sessions/read';
import { writeSession } from './sessions/write';
import type { Db } from './tables';

/** How far back to look for the ball last thrown at a leave: several seasons. */
const SESSIONS_REMEMBERED = 300;

/** The session that was left on the live screen without "Finish". */
export async function readOpenNight(db: Db): Promise<Session | null> {
    const open = await db.selectFrom('liveCursor').select('sessionId').executeTakeFirst();
    return open ? readSession(db, open.sessionId) : null;
}

export async function readNight(db: Db, id: string): Promise<Night | null> {
    const session = await readSession(db, id);
    const saved = await db.selectFrom('liveCursor').select('cursor').where('sessionId', '=', id).executeTakeFirst();
    return session && resumeNight(session, JSON.parse(saved?.cursor ?? 'null'));
}

export async function closeNight(db: Db, id: string): Promise<void> {
    const session = await readSession(db, id);
    if (session) await writeSession(db, withoutUnthrownMove(session));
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
    await writeSession(db, night.session);
    await dropDraftFields(db, night.session.id, ['games', 'moves', 'leaves', 'ballIds', 'lanePair']);
    await saveCursor(db, night);
}

/** For each leave, the ball last thrown at it, unless that was a strike ball of its game or has left the bag. */
export function readSpareHabits(db: Db): Promise<SpareHabit[]> {
    // Beside max(), SQLite takes the other columns from the row that holds the maximum.
    const habits = db
        .selectFrom('session')
        .innerJoin('spareLeave', 'spareLeave.serial', 'session.serial')
        .innerJoin('ballUse', (join) =>
            join.on(
                sql<boolean>`(ballUse.serial, ballUse.game, ballUse.ballId) = (session.serial, spareLeave.game, spareLeave.ballId)`
            )
        )
        .leftJoin('ball', 'ball.id', 'spareLeave.ballId')
        .select(['leave', sql<string | null>`iif(listed or retired, null, ball.id)`.as('ballId'), LATEST_PART.as('latest')])
        .where('session.serial', 'in', newestFirst(db).limit(SESSIONS_REMEMBERED))
        .groupBy('leave');
    return readRows(db, habits);
}
