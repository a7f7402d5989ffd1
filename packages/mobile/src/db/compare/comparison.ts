import {
    distinct,
    MAX_COMPARED_BALLS,
    NO_GAMES,
    NO_SPARES,
    type CompareFilter,
    type Comparison,
    type Grouping,
    type GroupTally,
    type SpareTally,
} from '@downlane/shared';
import { sql } from 'kysely';
import { readAll } from '../bulk';
import { LATEST_PART } from '../sessions/read';
import type { Db } from '../tables';
import { inMatchingSession, isCovered, isPicked, matchingSessions } from './coverage';
import { grouped } from './groups';
import { GAME_TALLY, PINFALL, SPARE_TALLY } from './tallies';

export interface ComparisonRequest {
    filter: CompareFilter;
    by: Grouping;
}

async function readGroups(db: Db, { filter, by }: ComparisonRequest): Promise<GroupTally[]> {
    const [ofGames, ofLeaves] = [grouped(db, 'game', filter, by), grouped(db, 'spareLeave', filter, by)];
    const { games, spares, lines } = await readAll(db, {
        games: ofGames.rows.select([ofGames.value.as('value'), ...GAME_TALLY]).groupBy('value'),
        spares: ofLeaves.rows.select([ofLeaves.value.as('value'), ...SPARE_TALLY]).groupBy('value'),
        lines: db
            .selectFrom('lineUse')
            .innerJoin('session', 'session.serial', 'lineUse.serial')
            .select(['ballId', 'feetBoard', 'targetBoard', sql<number>`sum(games)`.as('games')])
            .where(sql.lit(by === 'ball'))
            .where(inMatchingSession('lineUse', filter))
            .where(isPicked(filter, 'ballId'))
            .groupBy(['ballId', 'feetBoard', 'targetBoard'])
            .orderBy('games', 'desc')
            .orderBy(LATEST_PART, 'desc'),
    });
    return [...new Set([...games, ...spares].map(({ value }) => value))]
        .map((value): GroupTally => ({
            ...(games.find((row) => row.value === value) ?? NO_GAMES),
            ...(spares.find((row) => row.value === value) ?? NO_SPARES),
            value,
            line: lines.find(({ ballId }) => ballId === value) ?? null,
        }))
        .sort((a, b) => b.games - a.games || b.attempts - a.attempts);
}

async function readChartedBalls(db: Db, filter: CompareFilter): Promise<string[]> {
    const { rows, value } = grouped(db, 'game', filter, 'ball');
    const mostUsed = rows
        .select(value.$castTo<string>().as('value'))
        .groupBy('value')
        .having(value, 'in', db.selectFrom('ball').select('id'))
        .orderBy(sql`count(*)`, 'desc')
        .limit(MAX_COMPARED_BALLS);
    return distinct((await mostUsed.execute()).map((row) => row.value));
}

export async function readComparison(db: Db, request: ComparisonRequest): Promise<Comparison> {
    const { filter, by } = request;
    const chartedBallIds = await readChartedBalls(db, filter);
    const coveredGames = db.selectFrom('game').where(isCovered('game', filter));
    const charted = chartedBallIds.length > 0 ? grouped(db, 'game', { ...filter, ballIds: chartedBallIds }, 'ball') : null;

    const { sessions, games, leaves, trend } = await readAll(db, {
        sessions: matchingSessions(db, filter).select(sql<number>`count(*)`.as('count')),
        games: coveredGames.select(GAME_TALLY),
        leaves: db
            .selectFrom('spareLeave')
            .select(['leave', ...SPARE_TALLY])
            .where(isCovered('spareLeave', filter))
            .groupBy('leave'),
        trend: ((charted?.rows ?? coveredGames) as typeof coveredGames)
            .innerJoin('session', 'session.serial', 'game.serial')
            .select([sql<string | null>`${charted?.value ?? sql`null`}`.as('ballId'), 'date', ...PINFALL])
            .groupBy(sql`1, 2`),
    });
    const groups = await readGroups(db, request);
    return { filter, by, sessions: sessions[0]?.count ?? 0, games: games[0] ?? NO_GAMES, groups, chartedBallIds, trend, leaves };
}

export interface LeaveRequest {
    filter: CompareFilter;
    leave: string;
}

export interface ThrownTally extends SpareTally {
    ballId: string | null;
}

/** One leave's conversion by the ball thrown at it, most attempts first. */
export function readLeaveByBall(db: Db, { filter, leave }: LeaveRequest): Promise<ThrownTally[]> {
    return db
        .selectFrom('spareLeave')
        .select(['ballId', ...SPARE_TALLY])
        .where('leave', '=', leave)
        .where(isCovered('spareLeave', filter))
        .groupBy('ballId')
        .orderBy('attempts', 'desc')
        .execute();
}
