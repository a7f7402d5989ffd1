import {
    chunk,
    distinct,
    nextBallColor,
    type Ball,
    type NotebookContents,
    type Session,
    type SurfaceEvent,
} from '@downlane/shared';
import { newId } from '../../utils/newId';
import { ballRow } from '../balls';
import { anyOf, insertRows, readRows } from '../bulk';
import { drillRow, nextOrder } from '../drills';
import { newestFirst, readSessions } from '../sessions/read';
import { insertParts, nextSerial, sessionRow } from '../sessions/rows';
import { syncWear } from '../sessions/write';
import { saveSettings } from '../settings';
import type { Db } from '../tables';
import { keepServicesAfter, mergeCheckpoints, mergeEvents } from './mergeLineage';

export type Additions = Omit<NotebookContents, 'settings'>;

const SESSIONS_PER_STEP = 250;

async function idsIn(db: Db, table: 'ball' | 'session' | 'event' | 'checkpoint' | 'drill'): Promise<Set<string>> {
    return new Set((await readRows(db, db.selectFrom(table).select('id'))).map(({ id }) => id));
}

function notIn<T extends { id: string }>(here: Set<string>, records: T[]): T[] {
    return records.filter(({ id }) => !here.has(id));
}

async function addBalls(db: Db, arriving: NotebookContents['balls']): Promise<void> {
    const taken = [...(await db.selectFrom('ball').select('color').execute()), ...arriving].flatMap(({ color }) => color ?? []);
    const balls = arriving.map((ball): Ball => {
        const color = ball.color ?? nextBallColor(taken);
        if (!ball.color) taken.push(color);
        return { ...ball, color };
    });
    await insertRows(db, 'ball', balls.map(ballRow));
}

async function addSessions(db: Db, sessions: Session[], onProgress: (share: number) => void): Promise<void> {
    const first = await nextSerial(db);
    const steps = chunk(
        sessions.map((session, index) => ({ session, serial: first + index })),
        SESSIONS_PER_STEP
    );
    for (const [index, numbered] of steps.entries()) {
        await insertRows(db, 'session', numbered.map(sessionRow));
        await insertParts(db, numbered);
        onProgress((index + 1) / steps.length);
    }
}

/** Sessions here that name one of the returning balls, or did when the file was made. They may have changed since. */
function sessionsOf(db: Db, ballIds: Set<string>, fileEvents: SurfaceEvent[]): Promise<Session[]> {
    const naming = db
        .selectFrom('ballUse')
        .select('serial')
        .where('ballId', 'in', anyOf([...ballIds]));
    const named = distinct(fileEvents.filter(({ ballId }) => ballIds.has(ballId)).map(({ sessionId }) => sessionId));
    return readSessions(
        db,
        newestFirst(db).where((eb) => eb('serial', 'in', naming).or('id', 'in', anyOf(named)))
    );
}

/** Adds what is not here yet, and returns that. Records already here win. */
export async function mergeNotebook(
    db: Db,
    contents: NotebookContents,
    onProgress: (share: number) => void = () => {}
): Promise<Additions> {
    const here = {
        balls: await idsIn(db, 'ball'),
        sessions: await idsIn(db, 'session'),
        events: await idsIn(db, 'event'),
        checkpoints: await idsIn(db, 'checkpoint'),
        drills: await idsIn(db, 'drill'),
    };
    const balls = notIn(here.balls, contents.balls);
    const sessions = notIn(here.sessions, contents.sessions);
    const checkpoints = notIn(here.checkpoints, contents.checkpoints);
    const drills = notIn(here.drills, contents.drills);
    const reunited = await sessionsOf(db, new Set(balls.map(({ id }) => id)), contents.events);

    // A new ball or session brings all its events, under fresh ids where theirs are taken.
    const isBrought = ({ ballId, sessionId }: SurfaceEvent): boolean =>
        !here.balls.has(ballId) || (sessionId !== null && !here.sessions.has(sessionId));
    const fileEvents = contents.events.map((event) =>
        isBrought(event) && here.events.has(event.id) ? { ...event, id: newId() } : event
    );
    const events = fileEvents.filter((event) => isBrought(event) || (event.sessionId === null && !here.events.has(event.id)));

    if (Object.values(here).every((ids) => ids.size === 0)) await saveSettings(db, contents.settings);
    await addBalls(db, balls);
    await addSessions(db, sessions, onProgress);
    await mergeEvents(db, fileEvents, new Set(events), here.events);
    for (const session of reunited) await syncWear(db, session);
    await mergeCheckpoints(db, checkpoints);
    await keepServicesAfter(
        db,
        events,
        contents.checkpoints.filter(({ id }) => here.checkpoints.has(id))
    );
    const order = await nextOrder(db);
    await insertRows(
        db,
        'drill',
        drills.map((drill, index) => drillRow({ ...drill, order: order + index }))
    );
    return { balls, sessions, events, checkpoints, drills };
}
