/** Where in a lineage, given oldest first, a checkpoint's count starts. */
import { sumBy } from '../basics/collections';
import { dayOf, noonOf, today, type Day } from '../basics/days';
import type { Ball } from '../records/ball';
import type { ServiceMark } from '../records/checkpoint';
import { RESETTING_TYPES, type EventType, type PlacedEvent } from '../records/surfaceEvent';

export interface ServiceStart {
    mark: ServiceMark;
    gamesUsed: number;
}

const WORK_IN_LABELS: [EventType, RegExp][] = [
    ['oil-extract', /\boil\b|extract|detox/i],
    ['resurface', /re-?surfac/i],
    ['clean', /clean/i],
];

/** The kind of work that a checkpoint's label speaks of. */
export function workNamedBy(label: string): EventType | null {
    return WORK_IN_LABELS.find(([, pattern]) => pattern.test(label))?.[0] ?? null;
}

export function markAt({ date, position }: { date: Day; position: number | null }, carriedGames = 0): ServiceMark {
    const instant = date === today() ? new Date() : noonOf(date);
    return { lastDoneAt: instant.toISOString(), lastDoneOn: date, position, carriedGames };
}

function neverDone(ball: Ball, lineage: readonly PlacedEvent[]): ServiceMark {
    const known = ball.drillDate ?? dayOf(new Date(ball.createdAt));
    const firstEvent = lineage[0]?.date ?? known;
    return markAt({ date: firstEvent < known ? firstEvent : known, position: null });
}

/** From the latest work of the label's own kind if it is a clean or an oil extraction, and otherwise from the last resurface. */
export function suggestStart(label: string, ball: Ball, lineage: readonly PlacedEvent[]): ServiceStart {
    const work = workNamedBy(label);
    const own = work === 'resurface' ? -1 : lineage.findLastIndex(({ type }) => type === work);
    const index = own >= 0 ? own : lineage.findLastIndex(({ type }) => RESETTING_TYPES.includes(type));
    const event = lineage[index];
    return {
        mark: event ? markAt(event) : neverDone(ball, lineage),
        gamesUsed: sumBy(lineage.slice(index + 1), ({ games }) => games),
    };
}

export function markWithGamesUsed(gamesUsed: number, ball: Ball, lineage: readonly PlacedEvent[]): ServiceMark {
    let remaining = gamesUsed;
    for (const event of lineage.toReversed()) {
        if ((event.games ?? 0) > remaining) return markAt(event, remaining);
        remaining -= event.games ?? 0;
    }
    return neverDone(ball, lineage);
}
