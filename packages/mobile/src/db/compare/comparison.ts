import {
    MAX_COMPARED_BALLS,
    NO_GAMES,
    NO_SPARES,
    type CompareFilter,
    type Comparison,
    type GameTally,
    type GroupTally,
    type GroupValue,
    type LineUse,
} from '@downlane/shared';
import { sql } from 'kysely';
import { readAll, readRows } from '../bulk';
import { LATEST_PART } from '../sessions/read';
import type { Db } from '../tables';
import { inMatchingSession, isCovered, isPicked, matchingSessions } from './coverage';
import { grouped } from './groups';
import { GAME_TALLY, PINFALL, SPARE_TALLY } from './tallies';

export type ComparisonRequest = Pick<Comparison, 'filter' | 'by'>;

type GameGroup = GameTally & { value: GroupValue };

/** Most games first. */
function readGameGroups(db: Db, { filter, by }: ComparisonRequest): Promise<GameGroup[]> {
    const { rows, value } = grouped(db, 'game', filter, by);
    return readRows(
        db,
        rows
            .select([value.as('value'), ...GAME_TALLY])
            .groupBy('value')
            .orderBy('games', 'desc')
    );
}

/** The most common first, and among equals the latest. */
function readLines(db: Db, filter: CompareFilter): Promise<LineUse[]> {
    const lines = db
        .selectFrom('lineUse')
        .innerJoin('session', 'session.serial', 'lineUse.serial')
        .select(['ballId', 'feetBoard', 'targetBoard', sql<number>`sum(games)`.as('games')])
        .where(inMatchingSession('lineUse', filter))
        .where(isPicked(filter, 'ballId'))
        .groupBy(['ballId', 'feetBoard', 'targetBoard']);
    return readRows(db, lines.orderBy('games', 'desc').orderBy(LATEST_PART, 'desc'));
}

async function readGroups(db: Db, { filter, by }: ComparisonRequest, games: GameGroup[]): Promise<GroupTally[]> {
    const leaves = grouped(db, 'spareLeave', filter, by);
    const spares = await readRows(
        db,
        leaves.rows
            .select([leaves.value.as('value'), ...SPARE_TALLY])
            .groupBy('value')
            .orderBy('attempts', 'desc')
    );
    const lines = by === 'ball' ? await readLines(db, filter) : [];
    return [...new Set([...games, ...spares].map(({ value }) => value))].map((value) => ({
        ...(games.find((row) => row.value === value) ?? NO_GAMES),
        ...(spares.find((row) => row.value === value) ?? NO_SPARES),
        value,
        line: lines.find(({ ballId }) => ballId === value) ?? null,
    }));
}

function readTrend(db: Db, filter: CompareFilter, ballIds: string[]): Promise<Comparison['trend']> {
    const { rows, value } = ballIds.length > 0 ? grouped(db, 'game', { ...filter, ballIds }, 'ball') : grouped(db, 'game', filter);
    const days = rows
        .innerJoin('session', 'session.serial', 'game.serial')
        .select([value.$castTo<string | null>().as('ballId'), 'date', ...PINFALL]);
    return readRows(db, days.groupBy(['ballId', 'date']));
}

export async function readComparison(db: Db, request: ComparisonRequest): Promise<Comparison> {
    const { filter, by } = request;
    const { sessions, games, leaves, balls } = await readAll(db, {
        sessions: matchingSessions(db, filter).select(sql<number>`count(*)`.as('count')),
        games: db.selectFrom('game').select(GAME_TALLY).where(isCovered('game', filter)),
        leaves: db
            .selectFrom('spareLeave')
            .select(['leave', ...SPARE_TALLY])
            .where(isCovered('spareLeave', filter))
            .groupBy('leave'),
        balls: db.selectFrom('ball').select('id'),
    });
    const byBall = await readGameGroups(db, { filter, by: 'ball' });
    const chartedBallIds = byBall
        .flatMap(({ value }) => balls.find(({ id }) => id === value)?.id ?? [])
        .slice(0, MAX_COMPARED_BALLS);
    return {
        ...request,
        sessions: sessions[0]?.count ?? 0,
        games: games[0] ?? NO_GAMES,
        leaves,
        chartedBallIds,
        trend: await readTrend(db, filter, chartedBallIds),
        groups: await readGroups(db, request, by === 'ball' ? byBall : await readGameGroups(db, request)),
    };
}
