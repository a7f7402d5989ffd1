import {
    SqliteAdapter,
    SqliteIntrospector,
    SqliteQueryCompiler,
    type CompiledQuery,
    type DatabaseConnection,
    type Dialect,
    type Driver,
    type QueryResult,
} from 'kysely';
import type { SqlConnection, SqlValue } from './connection';

function driverOver(sqlite: SqlConnection): Driver {
    const connection: DatabaseConnection = {
        async executeQuery<Row>({ query, sql, parameters }: CompiledQuery): Promise<QueryResult<Row>> {
            const values = parameters as SqlValue[];
            if (query.kind === 'SelectQueryNode') return { rows: await sqlite.all<Row>(sql, values) };
            await sqlite.run(sql, values);
            return { rows: [] };
        },
        streamQuery(): never {
            throw new Error('Queries are not streamed');
        },
    };
    const nothing = async (): Promise<void> => {};
    return {
        init: nothing,
        destroy: nothing,
        acquireConnection: async () => connection,
        releaseConnection: nothing,
        beginTransaction: () => sqlite.exec('BEGIN'),
        commitTransaction: () => sqlite.exec('COMMIT'),
        // On a full disk SQLite has rolled back already. Complaining of that would hide the first error.
        rollbackTransaction: () => sqlite.exec('ROLLBACK').catch(nothing),
    };
}

/** Kysely queues all work on the one connection, and a transaction holds the queue. */
export function dialectOver(sqlite: SqlConnection): Dialect {
    return {
        createDriver: () => driverOver(sqlite),
        createAdapter: () => new SqliteAdapter(),
        createQueryCompiler: () => new SqliteQueryCompiler(),
        createIntrospector: (db) => new SqliteIntrospector(db),
    };
}
