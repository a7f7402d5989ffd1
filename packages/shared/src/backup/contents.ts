import { groupBy } from '../basics/collections';
import { dayOf } from '../basics/days';
import type { Ball } from '../records/ball';
import type { ServiceCheckpoint } from '../records/checkpoint';
import type { Drill } from '../records/drill';
import type { Session } from '../records/session';
import type { Settings } from '../records/settings';
import type { SurfaceEvent } from '../records/surfaceEvent';
import type { CheckedFile } from './checks';
import type { FileRecord } from './format';
import { fromFileSession } from './sessionRecords';

/** A checkpoint whose place is given by the event it follows, since a file has no positions. */
export interface ArrivingCheckpoint extends Omit<ServiceCheckpoint, 'position'> {
    neverDone: boolean;
    /** Null at the start of its day. */
    afterEventId: string | null;
}

/** A whole notebook, ready to be stored. */
export interface NotebookContents {
    settings: Settings;
    /** One without a color gets an unused one. */
    balls: (Omit<Ball, 'color'> & { color: string | null })[];
    sessions: Session[];
    /** In lineage order within each day. */
    events: SurfaceEvent[];
    checkpoints: ArrivingCheckpoint[];
    /** In queue order. */
    drills: Drill[];
}

/** On its day, a service comes before the first games that `gamesAtLastDone` leaves out. */
function placeCheckpoint(
    { gamesAtLastDone, ...record }: FileRecord<'serviceCheckpoints'>,
    events: SurfaceEvent[]
): ArrivingCheckpoint {
    const lastDoneOn = record.lastDoneOn ?? dayOf(new Date(record.lastDoneAt));
    const lineage = record.neverDone ? [] : events;
    let gamesBefore = lineage.reduce((sum, { date, games }) => sum + (date < lastDoneOn ? (games ?? 0) : 0), 0);
    let afterEventId: string | null = null;
    for (const { id, games } of lineage.filter(({ date }) => date === lastDoneOn)) {
        if (games !== null && gamesBefore >= gamesAtLastDone) break;
        gamesBefore += games ?? 0;
        afterEventId = id;
    }
    return { ...record, lastDoneOn, afterEventId, carriedGames: gamesBefore - gamesAtLastDone };
}

/** `photoNames` has the name under which each photo of the file was stored. */
export function toContents(file: CheckedFile, photoNames: Map<string, string>): NotebookContents {
    const moves = groupBy(file.moves, ({ sessionId }) => sessionId);
    const leaves = groupBy(file.spareLeaves, ({ sessionId }) => sessionId);
    const events = groupBy(file.surfaceEvents, ({ ballId }) => ballId);
    return {
        settings: file.settings,
        balls: file.balls.map(({ photoUris, ...ball }) => ({
            ...ball,
            photos: photoUris.flatMap((id) => photoNames.get(id) ?? []),
        })),
        sessions: file.sessions.map((session) =>
            fromFileSession(session, moves.get(session.id) ?? [], leaves.get(session.id) ?? [])
        ),
        events: file.surfaceEvents,
        checkpoints: file.serviceCheckpoints.map((checkpoint) => placeCheckpoint(checkpoint, events.get(checkpoint.ballId) ?? [])),
        drills: [...file.practiceItems]
            .sort((a, b) => a.order - b.order)
            .map((drill) => ({ ...drill, doneOn: drill.doneOn ?? (drill.doneAt && dayOf(new Date(drill.doneAt))) })),
    };
}
