import { markAt, today, type CheckpointRule, type Day, type ServiceCheckpoint, type ServiceMark } from '@downlane/shared';
import type { Db } from '../tables';
import { nextPosition } from './places';

type CheckpointRef = Pick<ServiceCheckpoint, 'id' | 'ballId'>;

export interface CheckpointPlan extends CheckpointRef, CheckpointRule {
    /** A place in the lineage, or a day: then after everything entered for that day so far. */
    start: ServiceMark | Day;
}

async function markOn(db: Db, ballId: string, date: Day): Promise<ServiceMark> {
    return markAt({ date, position: await nextPosition(db, ballId) });
}

export async function saveCheckpoint(db: Db, { start, ...checkpoint }: CheckpointPlan): Promise<void> {
    const { lastDoneAt, lastDoneOn, position, carriedGames } =
        typeof start === 'string' ? await markOn(db, checkpoint.ballId, start) : start;
    const row = { ...checkpoint, lastDoneAt, lastDoneOn, position, carriedGames };
    await db
        .insertInto('checkpoint')
        .values(row)
        .onConflict((conflict) => conflict.doUpdateSet(row))
        .execute();
}

export async function markCheckpointDone(db: Db, { id, ballId }: CheckpointRef): Promise<void> {
    await db
        .updateTable('checkpoint')
        .set(await markOn(db, ballId, today()))
        .where('id', '=', id)
        .execute();
}

export async function deleteCheckpoint(db: Db, id: string): Promise<void> {
    await db.deleteFrom('checkpoint').where('id', '=', id).execute();
}
