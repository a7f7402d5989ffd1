import type { SqlConnection, SqlValue } from '@downlane/mobile/src/db/connection';
import initSqlJs from 'sql.js';
import type { Disk } from './disk';

export interface MemorySqlite extends SqlConnection {
    /** Every statement so far. */
    log: { statement: string; values: SqlValue[] }[];
    /** The database file. Reading it reopens the connection, so call it last. */
    file: () => Uint8Array;
}

const WRITES = /^\s*(insert|replace|update|delete|commit|vacuum)/i;

export async function memorySqlite(disk: Disk, file?: Uint8Array): Promise<MemorySqlite> {
    const database = new (await initSqlJs()).Database(file);
    const log: MemorySqlite['log'] = [];

    async function execute<Row>(statement: string, values: SqlValue[] = []): Promise<Row[]> {
        log.push({ statement, values });
        if (WRITES.test(statement)) disk.write();
        const [result] = database.exec(statement, values);
        return (result?.values ?? []).map((row) => Object.fromEntries(row.map((value, index) => [result?.columns[index], value])));
    }

    return {
        log,
        file: () => database.export(),
        exec: async (script) => void (await execute(script)),
        run: async (statement, values) => void (await execute(statement, values)),
        all: execute,
    };
}
