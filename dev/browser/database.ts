import type { SqlConnection } from '@downlane/mobile/src/db/connection';
import { mergeNotebook } from '@downlane/mobile/src/db/merge/mergeNotebook';
import { openNotebook } from '@downlane/mobile/src/db/openNotebook';
import { today } from '@downlane/shared';
import { SAMPLE_HOST } from '../sample/host';
import { sampleSeason } from '../sample/season';

const LOCK_NOTICE_MS = 1000;

/** One page at a time can hold the database. The lock is held until this one closes. */
function takeLock(): Promise<void> {
    const notice = Object.assign(document.createElement('p'), {
        textContent: 'Downlane is open in another tab. Close that one and this one will carry on.',
        style: 'position: fixed; inset: 40% 24px auto; font: 18px sans-serif; text-align: center',
    });
    const timer = setTimeout(() => document.body.append(notice), LOCK_NOTICE_MS);
    return new Promise((resolve) => {
        void navigator.locks.request('downlane-database', () => {
            clearTimeout(timer);
            notice.remove();
            resolve();
            return new Promise(() => {});
        });
    });
}

async function fillWithSample(sqlite: SqlConnection): Promise<void> {
    const isNew = (await sqlite.all('SELECT name FROM sqlite_schema', [])).length === 0;
    if (isNew) await (await openNotebook(sqlite)).transaction().execute((db) => mergeNotebook(db, sampleSeason(today())));
}

export async function openInBrowser(open: () => Promise<SqlConnection>): Promise<SqlConnection> {
    await takeLock();
    const sqlite = await open();
    // A browser has no shared memory for the write-ahead log, which SQLite does without in this mode.
    await sqlite.exec('PRAGMA locking_mode = EXCLUSIVE');
    if (location.hostname === SAMPLE_HOST) await fillWithSample(sqlite);
    return sqlite;
}
