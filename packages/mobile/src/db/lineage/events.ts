import { markAt, type Place, type PlacedEvent, type SurfaceEvent } from '@downlane/shared';
import { sql } from 'kysely';
import type { Db } from '../tables';
import { nextPosition, vacate } from './places';

export const EVENT_COLUMNS = [
    'event.id',
    'event.ballId',
    'event.type',
    'event.grit',
    'event.padNote',
    'event.games',
    'event.date',
    'event.note',
    'event.sessionId',
] as const;

/** A session's event stays with no games while a score is blank, as during a correction, only to hold its place. */
export const IS_SHOWN = sql<boolean>`event.games is not 0`;

export interface EventEntry {
    event: SurfaceEvent;
    /** A new event goes last in its day, unless it is to come before that day's games. */
    beforeGames?: boolean;
    /** Checkpoints that this work marks done. */
    checkpointIds?: string[];
}

/** A service that an event marked done moves with it. */
async function relocate(db: Db, { id, ballId }: SurfaceEvent, place: Place): Promise<void> {
    await db
        .updateTable('checkpoint')
        .set({ ...markAt(place), carriedGames: undefined })
        .where('ballId', '=', ballId)
        .where(sql<boolean>`(lastDoneOn, position) = (select date, position from event where event.id = ${id} and games is null)`)
        .execute();
    await db.updateTable('event').set(place).where('id', '=', id).execute();
}

async function choosePosition(db: Db, { event, beforeGames }: EventEntry): Promise<number> {
    const sameDay = db.selectFrom('event').select('position').where('ballId', '=', event.ballId).where('date', '=', event.date);
    const firstGames = beforeGames && (await sameDay.where('games', '>', 0).orderBy('position').executeTakeFirst());
    if (firstGames) return vacate(db, event.ballId, firstGames.position);

    const saved = await sameDay.where('id', '=', event.id).executeTakeFirst();
    return saved?.position ?? nextPosition(db, event.ballId);
}

export async function saveEvent(db: Db, entry: EventEntry): Promise<void> {
    const { event, checkpointIds = [] } = entry;
    const place = { date: event.date, position: await choosePosition(db, entry) };
    await relocate(db, event, place);
    await db
        .replaceInto('event')
        .values({ ...event, ...place })
        .execute();
    await db.updateTable('checkpoint').set(markAt(place)).where('id', 'in', checkpointIds).execute();
}

export interface EventNudge {
    id: string;
    to: 'earlier' | 'later';
}

/** Moves an event past its neighbor within the day. */
export async function nudgeEvent(db: Db, { id, to }: EventNudge): Promise<void> {
    const event = await db.selectFrom('event').selectAll().where('id', '=', id).executeTakeFirst();
    if (!event) return;
    const neighbor = await db
        .selectFrom('event')
        .select('position')
        .where('ballId', '=', event.ballId)
        .where('date', '=', event.date)
        .where(IS_SHOWN)
        .where('position', to === 'earlier' ? '<' : '>', event.position)
        .orderBy('position', to === 'earlier' ? 'desc' : 'asc')
        .executeTakeFirst();
    if (!neighbor) return;

    const position = await vacate(db, event.ballId, neighbor.position + (to === 'earlier' ? 0 : 1));
    await relocate(db, event, { date: event.date, position });
}

/** Undoes a deletion. */
export async function restoreEvent(db: Db, event: PlacedEvent): Promise<void> {
    await db.replaceInto('event').values(event).execute();
}

export async function deleteEvent(db: Db, id: string): Promise<void> {
    await db.deleteFrom('event').where('id', '=', id).execute();
}
