import { leaveName, NO_SPARES, pinsOfLeave, today, type Drill, type DrillDetails, type SpareTally } from '@downlane/shared';
import { sql } from 'kysely';
import { readRows } from './bulk';
import { SPARE_TALLY } from './compare/tallies';
import { newestFirst } from './sessions/read';
import type { Db, Tables } from './tables';

/** A drill with the record of its target leave. Until it is done, every attempt is "before". */
export interface TrackedDrill extends Drill {
    before: SpareTally;
    since: SpareTally;
}

export function drillRow({ leavePins, ...drill }: Drill): Tables['drill'] {
    return { ...drill, leave: leaveName(leavePins) || null };
}

export async function readDrills(db: Db): Promise<Drill[]> {
    const drills = db
        .selectFrom('drill')
        .select(['id', 'title', 'focus', 'leave', 'ballId', 'order', 'status', 'doneAt', 'doneOn', 'doneAfterSessionId'])
        .orderBy('order');
    return (await readRows(db, drills)).map(({ leave, ...drill }) => ({ ...drill, leavePins: leave ? pinsOfLeave(leave) : [] }));
}

export async function readTrackedDrills(db: Db): Promise<TrackedDrill[]> {
    const doneAfter = sql`coalesce((select serial from session as last where last.id = drill.doneAfterSessionId), 0)`;
    const bowled = sql`(select date, serial from session where session.serial = spareLeave.serial)`;
    const isSince = sql<number>`iif(doneOn is null, 0, ${bowled} > (doneOn, ${doneAfter}))`;
    const records = await readRows(
        db,
        db
            .selectFrom('drill')
            .crossJoin('spareLeave')
            .select(['drill.id', isSince.as('since'), ...SPARE_TALLY])
            .whereRef('spareLeave.leave', '=', 'drill.leave')
            .groupBy(['drill.id', 'since'])
    );
    const recordOf = (id: string, since: number): SpareTally =>
        records.find((row) => row.id === id && row.since === since) ?? NO_SPARES;
    return (await readDrills(db)).map((drill) => ({ ...drill, before: recordOf(drill.id, 0), since: recordOf(drill.id, 1) }));
}

export async function nextOrder(db: Db): Promise<number> {
    const last = await db.selectFrom('drill').select('order').orderBy('order', 'desc').limit(1).executeTakeFirst();
    return last ? last.order + 1 : 0;
}

type Completion = Pick<Drill, 'doneAt' | 'doneOn' | 'doneAfterSessionId'>;

async function completionOf(db: Db, { id, status }: DrillDetails): Promise<Completion> {
    if (status !== 'done') return { doneAt: null, doneOn: null, doneAfterSessionId: null };
    const done = db.selectFrom('drill').select(['doneAt', 'doneOn', 'doneAfterSessionId']).where('status', '=', 'done');
    const earlier = await done.where('id', '=', id).executeTakeFirst();
    const lastToday = await newestFirst(db).select('id').where('date', '=', today()).executeTakeFirst();
    return earlier ?? { doneAt: new Date().toISOString(), doneOn: today(), doneAfterSessionId: lastToday?.id ?? null };
}

/** A new drill joins the end of the queue. */
export async function saveDrill(db: Db, details: DrillDetails): Promise<void> {
    const { id, title, focus, leavePins, ballId, status } = details;
    const row = drillRow({
        id,
        title,
        focus,
        leavePins,
        ballId,
        status,
        order: await nextOrder(db),
        ...(await completionOf(db, details)),
    });
    await db
        .insertInto('drill')
        .values(row)
        .onConflict((conflict) => conflict.doUpdateSet({ ...row, order: undefined }))
        .execute();
}

/** Drills that are not named, such as the done ones, follow those that are. */
export async function reorderDrills(db: Db, ids: string[]): Promise<void> {
    const others = await db.selectFrom('drill').select('id').orderBy('order').execute();
    const queue = JSON.stringify([...new Set([...ids, ...others.map(({ id }) => id)])]);
    await sql`update drill set "order" = queue.key from json_each(${queue}) as queue where queue.value = drill.id`.execute(db);
}

export async function deleteDrill(db: Db, id: string): Promise<void> {
    await db.deleteFrom('drill').where('id', '=', id).execute();
}
