import { groupBy, type ArrivingCheckpoint, type PlacedEvent, type SurfaceEvent } from '@downlane/shared';
import { sql } from 'kysely';
import { anyOf, insertRows, readRows } from '../bulk';
import { lastPosition, vacate } from '../lineage/places';
import type { Db } from '../tables';

/**
 * Adds the `arriving` events of a file whose whole lineage is `fileEvents`. Each goes last in its day,
 * unless the file has it ahead of an event of that day which is here already.
 */
export async function mergeEvents(
    db: Db,
    fileEvents: SurfaceEvent[],
    arriving: Set<SurfaceEvent>,
    idsHere: Set<string>
): Promise<void> {
    const { last } = await db
        .selectFrom('ball')
        .select(sql<number | null>`max(${lastPosition(sql`ball.id`)})`.as('last'))
        .executeTakeFirstOrThrow();
    await insertRows(
        db,
        'event',
        [...arriving].map((event, index): PlacedEvent => ({ ...event, position: (last ?? 0) + index + 1 }))
    );

    for (const day of groupBy(fileEvents, ({ ballId, date }) => date + ballId).values()) {
        let waiting: SurfaceEvent[] = [];
        for (const event of day) {
            if (arriving.has(event)) waiting.push(event);
            else if (idsHere.has(event.id)) {
                for (const earlier of waiting) await placeBefore(db, earlier, event.id);
                waiting = [];
            }
        }
    }
}

async function placeBefore(db: Db, event: SurfaceEvent, laterId: string): Promise<void> {
    const later = await db.selectFrom('event').select('position').where('id', '=', laterId).executeTakeFirstOrThrow();
    await db
        .updateTable('event')
        .set({ position: await vacate(db, event.ballId, later.position) })
        .where('id', '=', event.id)
        .execute();
}

export async function mergeCheckpoints(db: Db, checkpoints: ArrivingCheckpoint[]): Promise<void> {
    const anchorIds = checkpoints.map(({ afterEventId }) => afterEventId ?? '');
    const anchors = await readRows(db, db.selectFrom('event').select(['id', 'position']).where('id', 'in', anyOf(anchorIds)));
    const positions = new Map<string | null, number>(anchors.map(({ id, position }) => [id, position]));
    const rows = checkpoints.map(({ neverDone, afterEventId, ...checkpoint }) => ({
        ...checkpoint,
        position: neverDone ? null : (positions.get(afterEventId) ?? 0),
    }));
    await insertRows(db, 'checkpoint', rows);
}

/** A service that is here, and is the same one in the file, stays after an event that has come back ahead of it. */
export async function keepServicesAfter(db: Db, arrived: SurfaceEvent[], checkpoints: ArrivingCheckpoint[]): Promise<void> {
    for (const { id, lastDoneAt, afterEventId } of checkpoints) {
        if (!arrived.some((event) => event.id === afterEventId)) continue;
        const position = sql<number>`max(position, (select position from event where event.id = ${afterEventId}))`;
        await db.updateTable('checkpoint').set({ position }).where('id', '=', id).where('lastDoneAt', '=', lastDoneAt).execute();
    }
}
