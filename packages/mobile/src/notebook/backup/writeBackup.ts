import {
    BACKUP_VERSION,
    ballsNamedIn,
    toFileLeaves,
    toFileMoves,
    toFileSession,
    type CountedCheckpoint,
    type FileRecord,
    type ListName,
    type Session,
} from '@downlane/shared';
import { readBalls } from '../../db/balls';
import { readDrills } from '../../db/drills';
import { readConditions } from '../../db/lineage/conditions';
import { readSettings } from '../../db/settings';
import { readEvents, sessionPages, type Page } from '../../db/snapshot';
import type { Notebook, OnProgress } from '../notebook';

type Lists = { [List in ListName]: Page<FileRecord<List>>[] };

function toFileCheckpoint({
    position,
    carriedGames,
    totalGames,
    ...checkpoint
}: CountedCheckpoint): FileRecord<'serviceCheckpoints'> {
    return { ...checkpoint, neverDone: position === null };
}

/** Each list as pages that are read only when their turn comes. Reading the sessions fills `deletedBallIds`. */
async function planLists({ db, photos }: Notebook, deletedBallIds: Set<string>): Promise<Lists> {
    const balls = await readBalls(db);
    const living = new Set(balls.map(({ id }) => id));
    const stored = new Set(await photos.list());
    const photoNames = new Set(balls.flatMap((ball) => ball.photos).filter((name) => stored.has(name)));
    const photoIds = new Map([...photoNames].map((name, index) => [name, `photo-${index + 1}.jpg`]));

    const pages = await sessionPages(db);
    const fromSessions = <T>(toRecords: (session: Session) => T | T[]): Page<T>[] =>
        pages.map((page) => async () => (await page()).flatMap(toRecords));

    return {
        balls: [
            async () =>
                balls.map(({ photos: names, ...ball }) => ({
                    ...ball,
                    photoUris: names.flatMap((name) => photoIds.get(name) ?? []),
                })),
        ],
        sessions: fromSessions((session) => {
            for (const id of ballsNamedIn(session)) if (!living.has(id)) deletedBallIds.add(id);
            return toFileSession(session, living);
        }),
        surfaceEvents: balls.map(
            ({ id }) =>
                () =>
                    readEvents(db, id)
        ),
        moves: fromSessions((session) => toFileMoves(session, living)),
        spareLeaves: fromSessions((session) => toFileLeaves(session, living)),
        practiceItems: [async () => (await readDrills(db)).map((drill, order) => ({ ...drill, order }))],
        serviceCheckpoints: [
            async () => (await readConditions(db)).flatMap(({ checkpoints }) => checkpoints.map(toFileCheckpoint)),
        ],
        photos: [...photoIds].map(([name, id]) => async () => {
            const data = await photos.read(name);
            if (!data) throw new Error('A photo went missing during the export');
            return [{ id, md5: data.md5, base64: data.base64 }];
        }),
    };
}

/** Writes the notebook as one JSON document, a record to a line. Call it in a transaction, so that the pages agree. */
export async function writeBackup(
    notebook: Notebook,
    append: (text: string) => Promise<void>,
    onProgress: OnProgress
): Promise<void> {
    const deletedBallIds = new Set<string>();
    const lists = Object.entries<Page<unknown>[]>(await planLists(notebook, deletedBallIds));
    const pageCount = lists.flatMap(([, pages]) => pages).length;
    let pagesDone = 0;

    await append(`{\n"schemaVersion": ${BACKUP_VERSION},\n"settings": ${JSON.stringify(await readSettings(notebook.db))},\n`);
    for (const [name, pages] of lists) {
        await append(`"${name}": [`);
        let separator = '\n';
        for (const page of pages) {
            const records = await page();
            if (records.length > 0) {
                await append(separator + records.map((record) => JSON.stringify(record)).join(',\n'));
                separator = ',\n';
            }
            onProgress(++pagesDone / pageCount);
        }
        await append('\n],\n');
    }
    await append(`"deletedBallIds": ${JSON.stringify([...deletedBallIds])}\n}\n`);
}
