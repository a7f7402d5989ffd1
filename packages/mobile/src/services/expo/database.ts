import { openDatabaseAsync } from 'expo-sqlite';
import type { SqlConnection } from '../../db/connection';

let opened: SqlConnection | undefined;

/** Opened once and kept: on Android, releasing a second handle would close the first. */
export async function openDatabase(): Promise<SqlConnection> {
    if (opened) return opened;
    const database = await openDatabaseAsync('downlane.db', { useNewConnection: true });
    opened = {
        exec: (script) => database.execAsync(script),
        run: async (statement, values) => void (await database.runAsync(statement, values)),
        all: (statement, values) => database.getAllAsync(statement, values),
    };
    return opened;
}
