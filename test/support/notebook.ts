import { readBalls, saveBall } from '@downlane/mobile/src/db/balls';
import { readComparison } from '@downlane/mobile/src/db/compare/comparison';
import { readTrackedDrills } from '@downlane/mobile/src/db/drills';
import { saveCheckpoint } from '@downlane/mobile/src/db/lineage/checkpoints';
import { readConditions } from '@downlane/mobile/src/db/lineage/conditions';
import { saveEvent } from '@downlane/mobile/src/db/lineage/events';
import { openNotebook } from '@downlane/mobile/src/db/openNotebook';
import { newestFirst, readSessions } from '@downlane/mobile/src/db/sessions/read';
import { saveSession } from '@downlane/mobile/src/db/sessions/write';
import { readSettings } from '@downlane/mobile/src/db/settings';
import { readEvents } from '@downlane/mobile/src/db/snapshot';
import { exportBackup } from '@downlane/mobile/src/notebook/backup/exportBackup';
import { importContents, inspectBackup } from '@downlane/mobile/src/notebook/backup/importBackup';
import { newBall, OPEN_FILTER, serviceProgress } from '@downlane/shared';
import { memoryPhone } from '../standIns/phone';
import { anEvent, aSession } from './records';

export const quietly = () => {};

/** The real notebook on a phone in memory, with shorthands for what tests do to it. */
export async function testNotebook(ballNames = [], options = {}) {
    const phone = await memoryPhone(options);
    const db = await openNotebook(phone.sqlite);
    const notebook = { ...phone.services, db };
    const write = (save, arg?) => db.transaction().execute((transaction) => save(transaction, arg));

    const book = {
        ...phone,
        db,
        notebook,
        write,
        addBall: (name, fields = {}) => write(saveBall, { ...newBall(name, '#3457d0'), name, ...fields }),
        async log(ballId, date, type, fields = {}, entry = {}) {
            const event = anEvent(ballId, date, type, fields);
            await write(saveEvent, { event, ...entry });
            return event;
        },
        addGames: (ballId, date, games) => book.log(ballId, date, 'games-played', { games }),
        async bowl(fields) {
            const session = aSession(fields);
            await write(saveSession, session);
            return session;
        },
        addCheckpoint: (ballId, start, rule = {}) =>
            write(saveCheckpoint, {
                id: `checkpoint-${ballId}`,
                ballId,
                label: 'Resurface',
                ruleType: 'games',
                threshold: 60,
                start,
                ...rule,
            }),
        condition: async (ballId) => (await readConditions(db, ballId))[0],
        service: async (ballId, day = '2027-03-31') => serviceProgress((await book.condition(ballId)).checkpoints[0], day),
        compare: (filter = {}, by: any = 'ball') => readComparison(db, { filter: { ...OPEN_FILTER, ...filter }, by }),
        async exportText() {
            await exportBackup(notebook, quietly);
            return phone.shared.at(-1).text;
        },
        async importText(text, mode: any = 'add') {
            phone.cache.set('picked', Buffer.from(text));
            return importContents(notebook, await inspectBackup(notebook, 'picked', quietly), mode, quietly);
        },
        /** Everything that a bowler can see, with photos by their bytes and nothing of how it is stored. */
        async contents() {
            const balls = await readBalls(db);
            return {
                settings: { ...(await readSettings(db)), lastExportOn: null },
                balls: balls.map((ball) => ({
                    ...ball,
                    photos: ball.photos.map((name) => phone.photos.get(name)?.toString('hex')),
                })),
                photoFiles: phone.photos.size,
                sessions: await readSessions(db, newestFirst(db)),
                events: await Promise.all(balls.map(({ id }) => readEvents(db, id))),
                conditions: (await readConditions(db)).map(({ checkpoints, ...condition }) => ({
                    ...condition,
                    checkpoints: checkpoints.map(({ position, carriedGames, ...checkpoint }) => checkpoint),
                })),
                drills: (await readTrackedDrills(db)).map(({ order, ...drill }) => drill),
            };
        },
    };
    for (const name of ballNames) await book.addBall(name);
    return book;
}
