/** Rows cross to and from SQLite as one JSON text, which costs far less than a call for each row or value. */
import { chunk } from '@downlane/shared';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/sqlite';
import type { Db, Tables } from './tables';

type AnySelect = SelectQueryBuilder<any, any, any>;
type RowsOf<Query extends AnySelect> = Awaited<ReturnType<Query['execute']>>;

const ROWS_PER_INSERT = 4000;

/** Runs several queries as one statement, so they also see one state of the notebook. Each must name its columns. */
export async function readAll<Queries extends Record<string, AnySelect>>(
    db: Db,
    queries: Queries
): Promise<{ [Name in keyof Queries]: RowsOf<Queries[Name]> }> {
    const lists = Object.entries(queries).map(([name, query]) => jsonArrayFrom(query).$castTo<string>().as(name));
    const texts = await db.selectNoFrom(lists).executeTakeFirstOrThrow();
    return Object.fromEntries(Object.entries(texts).map(([name, text]) => [name, JSON.parse(text)])) as never;
}

export async function readRows<Query extends AnySelect>(db: Db, rows: Query): Promise<RowsOf<Query>> {
    return (await readAll(db, { rows })).rows;
}

/** The right side of an `in`, for any number of values. */
export function anyOf<T extends string | number>(values: readonly T[]): RawBuilder<T> {
    return sql<T>`(select value from json_each(${JSON.stringify(values)}))`;
}

export async function insertRows<Table extends keyof Tables>(db: Db, table: Table, rows: readonly Tables[Table][]): Promise<void> {
    const columns = Object.keys(rows[0] ?? {}) as (keyof Tables[Table] & string)[];
    for (const batch of chunk(rows, ROWS_PER_INSERT)) {
        const values = JSON.stringify(batch.map((row) => columns.map((column) => row[column])));
        await sql`
            insert into ${sql.table(table)} (${sql.join(columns.map((column) => sql.id(column)))})
            select ${sql.join(columns.map((_, index) => sql`value ->> ${sql.lit(index)}`))} from json_each(${values})
        `.execute(db);
    }
}
