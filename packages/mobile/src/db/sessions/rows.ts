/** How a session is laid out in rows. */
import {
    ballUses,
    isPinByPin,
    leaveName,
    leavesOf,
    lineUses,
    nameKey,
    racksThrown,
    searchWords,
    type Session,
} from '@downlane/shared';
import { insertRows } from '../bulk';
import { NO_GAME, type Db, type Tables } from '../tables';

export interface NumberedSession {
    serial: number;
    session: Session;
}

export const PART_TABLES = ['game', 'gamePins', 'move', 'spareLeave', 'ballUse', 'lineUse'] as const;
type PartTable = (typeof PART_TABLES)[number];

const PART_ROWS: { [Table in PartTable]: (session: Session, serial: number) => Tables[Table][] } = {
    game: ({ games }, serial) =>
        games.map((game, index) => ({
            serial,
            game: index + 1,
            score: game.score,
            strikes: game.strikes,
            racks: racksThrown(game),
            pinByPin: Number(isPinByPin(game)),
            lanePair: game.lanePair,
            ballIds: game.ballIds && JSON.stringify(game.ballIds),
        })),
    gamePins: ({ games }, serial) =>
        games.flatMap((game, index) =>
            isPinByPin(game) ? [{ serial, game: index + 1, frames: JSON.stringify(game.frames) }] : []
        ),
    move: ({ moves }, serial) => moves.map((move, position) => ({ ...move, serial, position })),
    spareLeave: (session, serial) =>
        leavesOf(session).map(({ game, pins, ballId, converted }, position) => ({
            serial,
            position,
            game: game ?? NO_GAME,
            leave: leaveName(pins),
            ballId,
            converted: Number(converted),
        })),
    ballUse: (session, serial) =>
        ballUses(session).map(({ game, ballId, listed }) => ({ serial, game: game ?? NO_GAME, ballId, listed: Number(listed) })),
    lineUse: (session, serial) => lineUses(session).map((use, position) => ({ ...use, serial, position })),
};

export function sessionRow({ serial, session }: NumberedSession): Tables['session'] {
    const { games, moves, leaves, ...header } = session;
    const { venue, league, patternLabel, notes } = header;
    return {
        ...header,
        serial,
        ballIds: JSON.stringify(header.ballIds),
        venueKey: nameKey(venue),
        leagueKey: league && nameKey(league),
        patternKey: patternLabel && nameKey(patternLabel),
        searchText: searchWords([venue, league, patternLabel, notes].join(' ')).join(' '),
    };
}

export async function insertParts(db: Db, sessions: readonly NumberedSession[]): Promise<void> {
    const rowsOf = <Table extends PartTable>(table: Table): Tables[Table][] =>
        sessions.flatMap(({ session, serial }) => PART_ROWS[table](session, serial));
    for (const table of PART_TABLES) await insertRows(db, table, rowsOf(table));
}

export async function nextSerial(db: Db): Promise<number> {
    const last = await db.selectFrom('session').select('serial').orderBy('serial', 'desc').limit(1).executeTakeFirst();
    return (last?.serial ?? 0) + 1;
}
