import { groupBy } from '../basics/collections';
import type { Pinfall } from '../figures/tally';
import { poolByPeriod, type DatedPinfall } from '../figures/trend';
import { FINISHING_TYPES, RESETTING_TYPES, type SurfaceEvent } from '../records/surfaceEvent';

/** A game that wore the ball. It has a score only if the ball was listed in it. */
export interface WornGame {
    sessionId: string;
    score: number | null;
}

/** The scored games on the finish that an event ended, and on the one it began. */
export interface FinishChange {
    before: Pinfall;
    after: Pinfall;
}

export interface AgeBand extends Pinfall {
    label: string;
}

export interface BallStory {
    scores: DatedPinfall[];
    changes: (FinishChange & { eventId: string })[];
    byAge: AgeBand[];
}

const AGE_BANDS = [
    { label: 'Games 1–10', upTo: 10 },
    { label: 'Games 11–20', upTo: 20 },
    { label: 'Games 21 and on', upTo: Infinity },
];

/** Lays a ball's games along its lineage. Both are given oldest first. */
export function tellStory(lineage: readonly SurfaceEvent[], games: readonly WornGame[]): BallStory {
    const gamesBySession = groupBy<WornGame, string | null>(games, ({ sessionId }) => sessionId);
    const bands = AGE_BANDS.map((band) => ({ ...band, games: 0, pins: 0 }));
    const scores: DatedPinfall[] = [];
    const changes: BallStory['changes'] = [];
    let finish: Pinfall = { games: 0, pins: 0 };
    let age = 0;

    for (const event of lineage) {
        if (RESETTING_TYPES.includes(event.type)) age = 0;
        if (FINISHING_TYPES.includes(event.type)) {
            const before = finish;
            finish = { games: 0, pins: 0 };
            changes.push({ eventId: event.id, before, after: finish });
        }
        for (const [index, { score }] of (gamesBySession.get(event.sessionId) ?? []).entries()) {
            const band = bands.find(({ upTo }) => age + index < upTo);
            if (score === null || !band) continue;
            scores.push({ date: event.date, games: 1, pins: score });
            for (const pinfall of [finish, band]) {
                pinfall.games += 1;
                pinfall.pins += score;
            }
        }
        age += event.games ?? 0;
    }
    return { scores: poolByPeriod(scores, 'day'), changes, byAge: bands.map(({ label, games, pins }) => ({ label, games, pins })) };
}
