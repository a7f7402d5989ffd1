import { NO_GAMES, poolSpares, type Baseline, type BowledSession, type Session } from '@downlane/shared';
import { sql, type RawBuilder } from 'kysely';
import { readAll, readRows } from '../bulk';
import { GAME_TALLY, SPARE_TALLY } from '../compare/tallies';
import { EVENT_COLUMNS } from '../lineage/events';
import { placeOf, type PlaceSql } from '../lineage/places';
import { surfaceColumns, toSurface } from '../lineage/surfaces';
import { NO_GAME, type Db } from '../tables';
import { readSession, readSessions } from './read';
import { readLastVisit, sessionsBefore } from './recents';

export interface SessionRequest {
    id: string;
    /** The session to compare with, when the bowler has picked one. */
    baselineId?: string;
}

export interface SessionReport extends BowledSession {
    baseline: Baseline | null;
}

function ofGeneratedEvent(column: 'position' | 'games', { id }: Session): RawBuilder<number | null> {
    return sql`(select ${sql.id(column)} from event as own where own.sessionId = ${id} and own.ballId = ball.id)`;
}

/** Where a session stands in the lineage of the enclosing query's `ball`. If it added no games, at the end of its day. */
function placeOfSession(session: Session): PlaceSql {
    return sql`(${session.date}, coalesce(${ofGeneratedEvent('position', session)}, ${Number.MAX_SAFE_INTEGER}))`;
}

async function readFigures(db: Db, session: Session): Promise<BowledSession> {
    const serial = db.selectFrom('session').select('serial').where('id', '=', session.id);
    const { balls, games, leaves } = await readAll(db, {
        balls: db
            .selectFrom('ballUse')
            .leftJoin('ball', 'ball.id', 'ballUse.ballId')
            .select(['ballId', 'listed', 'ball.id', ofGeneratedEvent('games', session).as('games')])
            .select(surfaceColumns(placeOfSession(session)))
            .where('serial', '=', serial)
            .where('game', '=', NO_GAME)
            .orderBy('listed', 'desc')
            .orderBy(sql`ball.rowid`),
        games: db.selectFrom('game').select(GAME_TALLY).where('serial', '=', serial),
        leaves: db
            .selectFrom('spareLeave')
            .select(['leave', ...SPARE_TALLY])
            .where('serial', '=', serial)
            .groupBy('leave'),
    });
    return {
        session,
        leaves,
        tally: { ...(games[0] ?? NO_GAMES), ...poolSpares(leaves) },
        balls: balls.map((row) => ({
            ballId: row.ballId,
            listed: Boolean(row.listed),
            games: row.games ?? 0,
            surface: row.id === null ? null : toSurface(row),
        })),
    };
}

async function readBaseline(db: Db, { session, balls }: BowledSession, baselineId?: string): Promise<Baseline | null> {
    const earlier =
        (baselineId ? await readSession(db, baselineId) : null) ??
        (await readLastVisit(db, session)) ??
        (await readSessions(db, sessionsBefore(db, session)))[0];
    if (!earlier) return null;

    const work = db
        .selectFrom('ball')
        .innerJoin('event', 'event.ballId', 'ball.id')
        .select(EVENT_COLUMNS)
        .where(
            'ball.id',
            'in',
            balls.map(({ ballId }) => ballId)
        )
        .where('event.games', 'is', null)
        .where(sql<boolean>`${placeOf('event')} > ${placeOfSession(earlier)} and ${placeOf('event')} < ${placeOfSession(session)}`)
        .orderBy('event.date')
        .orderBy('event.position');
    return { ...(await readFigures(db, earlier)), work: await readRows(db, work) };
}

export async function readReport(db: Db, { id, baselineId }: SessionRequest): Promise<SessionReport | null> {
    const session = await readSession(db, id);
    if (!session) return null;
    const bowled = await readFigures(db, session);
    return { ...bowled, baseline: await readBaseline(db, bowled, baselineId) };
}
