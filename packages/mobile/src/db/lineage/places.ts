/** Positions count up through a ball's events and services in the order they were entered, and order them within a day. */
import type { Place } from '@downlane/shared';
import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../tables';

/** A (date, position) pair, which SQLite compares in lineage order. */
export type PlaceSql = RawBuilder<Place>;

export const END_OF_LINEAGE: PlaceSql = sql`('9999', 0)`;

export function placeOf(table: string): PlaceSql {
    return sql`(${sql.id(table, 'date')}, ${sql.id(table, 'position')})`;
}

export function lastPosition(ballId: RawBuilder<unknown> | string): RawBuilder<number> {
    const lastIn = (table: string): RawBuilder<number> =>
        sql`(select coalesce(max(position), 0) from ${sql.table(table)} as entered where entered.ballId = ${ballId})`;
    return sql`max(${lastIn('event')}, ${lastIn('checkpoint')})`;
}

export async function nextPosition(db: Db, ballId: string): Promise<number> {
    const { last } = await db.selectNoFrom(lastPosition(ballId).as('last')).executeTakeFirstOrThrow();
    return last + 1;
}

/** Frees a position by moving everything from there on along by one. */
export async function vacate(db: Db, ballId: string, position: number): Promise<number> {
    for (const table of ['event', 'checkpoint'] as const) {
        await db
            .updateTable(table)
            .set({ position: sql`position + 1` })
            .where('ballId', '=', ballId)
            .where('position', '>=', position)
            .execute();
    }
    return position;
}
