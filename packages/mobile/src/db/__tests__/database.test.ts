import { OPEN_FILTER } from '@downlane/shared';
import { sampleSeason } from '../../../../../dev/sample/season';
import { memoryPhone } from '../../../../../test/standIns/phone';
import { testNotebook } from '../../../../../test/support/notebook';
import { readLeaveByBall } from '../compare/leaveByBall';
import { readTrackedDrills } from '../drills';
import { readConditions } from '../lineage/conditions';
import { readHistory } from '../lineage/history';
import { readSpareHabits } from '../live';
import { mergeNotebook } from '../merge/mergeNotebook';
import { NewerNotebookError, openNotebook } from '../openNotebook';
import { readReport } from '../sessions/bowled';
import { readSessionMonths, readSessionSummaries } from '../sessions/list';
import { readRecentSessions } from '../sessions/recents';

describe('opening', () => {
    it('turns foreign keys on, over STRICT tables', async () => {
        const { sqlite } = await testNotebook();
        expect(await sqlite.all('PRAGMA foreign_keys', [])).toEqual([{ foreign_keys: 1 }]);
        expect(await sqlite.all("SELECT name FROM pragma_table_list WHERE NOT strict AND name NOT LIKE 'sqlite%'", [])).toEqual([]);
    });

    it('refuses a newer database, and leaves every byte of it', async () => {
        const newer = await testNotebook(['A']);
        await newer.sqlite.exec('PRAGMA user_version = 99');
        const file = newer.sqlite.file();
        const { sqlite } = await memoryPhone({ file: file.slice() });
        await expect(openNotebook(sqlite)).rejects.toThrow(NewerNotebookError);
        expect(Buffer.compare(sqlite.file(), file)).toBe(0);
    });
});

const READS = {
    Arsenal: ({ db }) => readConditions(db),
    'Ball Detail': ({ db }) => readHistory(db, 'A'),
    'the months of Sessions': ({ db }) => readSessionMonths(db, { text: '' }),
    'a page of Sessions': ({ db }) => readSessionSummaries(db, [1, 2, 3, 4, 5]),
    'Session Detail': ({ db }) => readReport(db, { id: 'second' }),
    'the editor': ({ db }) => readRecentSessions(db),
    'the live screen': ({ db }) => readSpareHabits(db),
    'Compare over a season': (book) => book.compare({ from: '2026-09-01', to: '2027-04-01' }),
    'a leave': ({ db }) => readLeaveByBall(db, { filter: OPEN_FILTER, leave: '10' }),
    Practice: ({ db }) => readTrackedDrills(db),
};

describe.each(Object.entries(READS))('reading %s', (_, read) => {
    async function statements(withSeason) {
        const book = await testNotebook(['A']);
        for (const id of ['first', 'second']) await book.bowl({ id, ballIds: ['A'], games: [200] });
        if (withSeason) await book.write(mergeNotebook, sampleSeason('2027-01-07'));
        book.sqlite.log.length = 0;
        await read(book);
        return { sqlite: book.sqlite, log: [...book.sqlite.log] };
    }

    it('takes no more statements for a season than for two nights', async () => {
        expect((await statements(true)).log).toHaveLength((await statements(false)).log.length);
    });

    it('reaches every table that grows through an index', async () => {
        const { sqlite, log } = await statements(true);
        const plans = await Promise.all(log.map(({ statement, values }) => sqlite.all(`EXPLAIN QUERY PLAN ${statement}`, values)));
        const steps = plans.flat().map(({ detail }) => detail);
        expect(
            steps.filter((step) =>
                /AUTOMATIC|^SCAN (session|game|gamePins|move|spareLeave|ballUse|lineUse|event|past|own)$/.test(step)
            )
        ).toEqual([]);
        expect(steps.join()).toMatch(/USING/);
    });
});
