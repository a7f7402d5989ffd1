import type { Ball, BallDetails } from '@downlane/shared';
import { sql } from 'kysely';
import { readRows } from './bulk';
import { dropDraftsOf } from './drafts';
import type { Db, Tables } from './tables';

export function ballRow(ball: Ball): Tables['ball'] {
    return { ...ball, photos: JSON.stringify(ball.photos), retired: Number(ball.retired) };
}

/** In the order they were added. */
export async function readBalls(db: Db): Promise<Ball[]> {
    const balls = db
        .selectFrom('ball')
        .select(['id', 'name', 'brandModel', 'weightLb', 'coverstock', 'core', 'layoutPinToPap', 'layoutNotes', 'shapeScore'])
        .select(['startingGrit', 'drillDate', 'color', 'photos', 'retired', 'createdAt', 'updatedAt'])
        .orderBy(sql`rowid`);
    return (await readRows(db, balls)).map((row) => ({ ...row, photos: JSON.parse(row.photos), retired: Boolean(row.retired) }));
}

export async function saveBall(db: Db, details: BallDetails): Promise<void> {
    const now = new Date().toISOString();
    const row = ballRow({ ...details, retired: false, createdAt: now, updatedAt: now });
    const { id, retired, createdAt, ...edited } = row;
    await db
        .insertInto('ball')
        .values(row)
        .onConflict((conflict) => conflict.doUpdateSet(edited))
        .execute();
    await dropDraftsOf(db, id);
}

export async function setRetired(db: Db, { id, retired }: Pick<Ball, 'id' | 'retired'>): Promise<void> {
    await db
        .updateTable('ball')
        .set({ retired: Number(retired), updatedAt: new Date().toISOString() })
        .where('id', '=', id)
        .execute();
}

export async function deleteBall(db: Db, id: string): Promise<void> {
    await db.deleteFrom('ball').where('id', '=', id).execute();
    await dropDraftsOf(db, id);
}

/** The photo files that a ball, or an unsaved edit of one, still needs. */
export async function readPhotosInUse(db: Db): Promise<Set<string>> {
    const inDrafts = db.selectFrom('draft').select(sql<string>`coalesce(fields -> 'photos', '[]')`.as('photos'));
    const rows = await db.selectFrom('ball').select('photos').union(inDrafts).execute();
    return new Set(rows.flatMap(({ photos }): string[] => JSON.parse(photos)));
}
