import { tellStory, type BallStory, type PlacedEvent } from '@downlane/shared';
import { sql } from 'kysely';
import { readAll } from '../bulk';
import type { Db } from '../tables';
import { readConditions, type BallCondition } from './conditions';
import { EVENT_COLUMNS, IS_SHOWN } from './events';

export interface LineageEntry extends PlacedEvent {
    /** Of the session that generated the event. */
    venue: string | null;
    league: string | null;
}

export interface BallHistory {
    condition: BallCondition;
    /** Oldest first. */
    lineage: LineageEntry[];
    story: BallStory;
}

export async function readHistory(db: Db, ballId: string): Promise<BallHistory | null> {
    const [condition] = await readConditions(db, ballId);
    if (!condition) return null;

    const { lineage, games } = await readAll(db, {
        lineage: db
            .selectFrom('event')
            .leftJoin('session', 'session.id', 'event.sessionId')
            .select([...EVENT_COLUMNS, 'position', 'venue', 'league'])
            .where('event.ballId', '=', ballId)
            .where(IS_SHOWN)
            .orderBy('event.date')
            .orderBy('position'),
        games: db
            .selectFrom('ballUse')
            .innerJoin('game', (join) => join.onRef('game.serial', '=', 'ballUse.serial').onRef('game.game', '=', 'ballUse.game'))
            .innerJoin('session', 'session.serial', 'ballUse.serial')
            .select(['session.id as sessionId', sql<number | null>`iif(listed, score, null)`.as('score')])
            .where('ballUse.ballId', '=', ballId)
            .where('game.score', 'is not', null)
            .orderBy('ballUse.serial')
            .orderBy('ballUse.game'),
    });
    return { condition, lineage, story: tellStory(lineage, games) };
}
