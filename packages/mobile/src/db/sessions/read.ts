import { groupBy, leavesByHand, pinsOfLeave, type Game, type Session, type SpareLeave } from '@downlane/shared';
import { sql, type SelectQueryBuilder } from 'kysely';
import { readAll } from '../bulk';
import { NO_GAME, type Db, type Tables } from '../tables';

export type Serials = SelectQueryBuilder<Tables, 'session', { serial: number }>;

/** Over lines or leaves joined to their sessions: when the latest was bowled, as text that sorts. */
export const LATEST_PART = sql`max(format('%s%9d%6d', date, session.serial, position))`;

export function newestFirst(db: Db): Serials {
    return db.selectFrom('session').select('session.serial').orderBy('session.date', 'desc').orderBy('session.serial', 'desc');
}

/** Looks up the rows of one session among those of many. */
export function bySerial<Row extends { serial: number }>(rows: Row[]): (serial: number) => Omit<Row, 'serial'>[] {
    const groups = groupBy(rows, (row) => row.serial);
    return (wanted) => (groups.get(wanted) ?? []).map(({ serial, ...row }) => row);
}

/** Whole sessions, oldest first. */
export async function readSessions(db: Db, serials: Serials | number[]): Promise<Session[]> {
    const rows = await readAll(db, {
        sessions: db
            .selectFrom('session')
            .select([
                'serial',
                'id',
                'date',
                'venue',
                'league',
                'type',
                'lanePair',
                'patternLabel',
                'patternLengthFt',
                'notes',
                'ballIds',
            ])
            .where('serial', 'in', serials)
            .orderBy('date')
            .orderBy('serial'),
        games: db
            .selectFrom('game')
            .leftJoin('gamePins', (join) =>
                join.onRef('gamePins.serial', '=', 'game.serial').onRef('gamePins.game', '=', 'game.game')
            )
            .select(['game.serial', 'score', 'strikes', 'lanePair', 'ballIds', 'frames'])
            .where('game.serial', 'in', serials)
            .orderBy('game.serial')
            .orderBy('game.game'),
        moves: db
            .selectFrom('move')
            .select([
                'serial',
                'game',
                'frame',
                'ballId',
                'feetBoard',
                'targetBoard',
                'targetDistance',
                'breakpointBoard',
                'reason',
                'result',
            ])
            .where('serial', 'in', serials)
            .orderBy('serial')
            .orderBy('position'),
        leaves: db
            .selectFrom('spareLeave')
            .select(['serial', 'game', 'leave', 'ballId', 'converted'])
            .where('serial', 'in', serials)
            .orderBy('serial')
            .orderBy('position'),
    });

    const [gamesOf, movesOf, leavesOf] = [bySerial(rows.games), bySerial(rows.moves), bySerial(rows.leaves)];
    return rows.sessions.map(({ serial, ...header }): Session => {
        const games = gamesOf(serial).map((game): Game => ({
            ...game,
            ballIds: JSON.parse(game.ballIds ?? 'null'),
            frames: JSON.parse(game.frames ?? '[]'),
        }));
        const leaves = leavesOf(serial).map(({ game, leave, ballId, converted }): SpareLeave => ({
            game: game === NO_GAME ? null : game,
            pins: pinsOfLeave(leave),
            ballId,
            converted: Boolean(converted),
        }));
        return {
            ...header,
            ballIds: JSON.parse(header.ballIds),
            games,
            moves: movesOf(serial),
            leaves: leavesByHand({ games, leaves }),
        };
    });
}

export async function readSession(db: Db, id: string): Promise<Session | null> {
    const [session] = await readSessions(db, newestFirst(db).where('id', '=', id));
    return session ?? null;
}
