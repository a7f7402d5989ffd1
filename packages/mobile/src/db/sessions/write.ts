import { settleSession, wearOf, type Session } from '@downlane/shared';
import { sql } from 'kysely';
import { newId } from '../../utils/newId';
import { insertRows } from '../bulk';
import { dropDraftsOf } from '../drafts';
import { lastPosition } from '../lineage/places';
import type { Db } from '../tables';
import { insertParts, nextSerial, PART_TABLES, sessionRow } from './rows';

/** Gives each ball the games-played event that the session owes it. One that exists keeps its id and position. */
export async function syncWear(db: Db, session: Session): Promise<void> {
    const wear = wearOf(session);
    const balls = await db
        .selectFrom('ball')
        .leftJoin('event', (join) => join.onRef('event.ballId', '=', 'ball.id').on('event.sessionId', '=', session.id))
        .select(['ball.id as ballId', 'event.id', 'event.note'])
        .select(sql<number>`coalesce(event.position, ${lastPosition(sql`ball.id`)} + 1)`.as('position'))
        .where((eb) => eb('ball.id', 'in', [...wear.keys()]).or('event.id', 'is not', null))
        .groupBy('ball.id')
        .execute();
    const generated = { type: 'games-played', date: session.date, sessionId: session.id, grit: null, padNote: null } as const;
    const events = balls.map((ball) => ({ ...generated, ...ball, id: ball.id ?? newId(), games: wear.get(ball.ballId) ?? 0 }));

    await db.deleteFrom('event').where('sessionId', '=', session.id).execute();
    await insertRows(db, 'event', events);
}

export async function writeSession(db: Db, unsettled: Session): Promise<void> {
    const session = settleSession(unsettled);
    const saved = await db.selectFrom('session').select('serial').where('id', '=', session.id).executeTakeFirst();
    const numbered = { session, serial: saved?.serial ?? (await nextSerial(db)) };

    if (saved) {
        const { id, serial, ...edited } = sessionRow(numbered);
        await db.updateTable('session').set(edited).where('serial', '=', serial).execute();
        for (const table of PART_TABLES) await db.deleteFrom(table).where('serial', '=', serial).execute();
    } else {
        await db.insertInto('session').values(sessionRow(numbered)).execute();
    }
    await insertParts(db, [numbered]);
    await syncWear(db, session);
}

/** From the editor. If the night is open on the live screen, its place there is worked out afresh. */
export async function saveSession(db: Db, session: Session): Promise<void> {
    await writeSession(db, session);
    await db.updateTable('liveCursor').set({ cursor: null }).where('sessionId', '=', session.id).execute();
    await dropDraftsOf(db, session.id);
}

export async function deleteSession(db: Db, id: string): Promise<void> {
    await db.deleteFrom('session').where('id', '=', id).execute();
    await dropDraftsOf(db, id);
}
