import { Kysely } from 'kysely';
import type { SqlConnection } from './connection';
import { dialectOver } from './dialect';
import { MIGRATIONS } from './migrations';
import type { Db, Tables } from './tables';

export class NewerNotebookError extends Error {}

async function migrate(sqlite: SqlConnection, script: string, version: number): Promise<void> {
    try {
        await sqlite.exec(`BEGIN; ${script}; PRAGMA user_version = ${version}; COMMIT;`);
    } catch (error) {
        await sqlite.exec('ROLLBACK').catch(() => {});
        throw error;
    }
}

/** Brings a database up to date. One that a later release wrote is left exactly as it is. */
export async function openNotebook(sqlite: SqlConnection): Promise<Db> {
    const [header] = await sqlite.all<{ user_version: number }>('PRAGMA user_version', []);
    const version = header?.user_version ?? 0;
    if (version > MIGRATIONS.length) throw new NewerNotebookError(`The notebook is at version ${version}`);

    await sqlite.exec(
        'PRAGMA foreign_keys = ON; PRAGMA journal_mode = WAL; PRAGMA temp_store = MEMORY; PRAGMA cache_size = -48000;'
    );
    for (const [index, script] of MIGRATIONS.entries()) {
        if (index >= version) await migrate(sqlite, script, index + 1);
    }
    return new Kysely<Tables>({ dialect: dialectOver(sqlite) });
}
