/** A long list is read in two steps: which sessions it holds, and then the few that are on screen. */
import { searchWords, type Day, type FigureScope, type Session } from '@downlane/shared';
import { sql, type RawBuilder } from 'kysely';
import { readAll, readRows } from '../bulk';
import { standsBehind } from '../compare/figures';
import { NO_GAME, type Db } from '../tables';
import { bySerial } from './read';

export interface SessionSearch {
    text: string;
    /** Only the sessions behind a figure on Compare. */
    behind?: FigureScope;
    /** Only those earlier than this session. */
    beforeId?: string;
}

export interface SessionMonth {
    month: Day;
    serials: number[];
}

export interface FoundSessions {
    /** Newest first. */
    months: SessionMonth[];
    /** Whether text narrowed them. */
    searched: boolean;
}

export interface SessionSummary extends Pick<Session, 'id' | 'date' | 'venue' | 'league' | 'type' | 'ballIds'> {
    serial: number;
    games: { score: number | null }[];
}

const MAX_SEARCH_WORDS = 20;

function isEarlierThan(id: string): RawBuilder<boolean> {
    return sql`(session.date, session.serial) < (select date, serial from session as later where later.id = ${id})`;
}

export async function readSessionMonths(db: Db, { text, behind, beforeId }: SessionSearch): Promise<FoundSessions> {
    const conditions = [
        ...searchWords(text)
            .slice(0, MAX_SEARCH_WORDS)
            .map((word) => sql<boolean>`instr(searchText, ${word}) > 0`),
        ...(behind ? [standsBehind(db, behind)] : []),
        ...(beforeId ? [isEarlierThan(beforeId)] : []),
    ];
    const months = db
        .selectFrom('session')
        .select(sql<Day>`substr(date, 1, 8) || '01'`.as('month'))
        .select(sql<string>`group_concat(serial order by date desc, serial desc)`.as('serials'))
        .where((eb) => eb.and(conditions))
        .groupBy('month')
        .orderBy('month', 'desc');
    const rows = await readRows(db, months);
    return {
        searched: text !== '',
        months: rows.map(({ month, serials }) => ({ month, serials: serials.split(',').map(Number) })),
    };
}

export async function readSessionSummaries(db: Db, serials: number[]): Promise<SessionSummary[]> {
    const { sessions, games, balls } = await readAll(db, {
        sessions: db
            .selectFrom('session')
            .select(['serial', 'id', 'date', 'venue', 'league', 'type'])
            .where('serial', 'in', serials),
        games: db.selectFrom('game').select(['serial', 'score']).where('serial', 'in', serials).orderBy('serial').orderBy('game'),
        balls: db
            .selectFrom('ballUse')
            .select(['serial', 'ballId'])
            .where('serial', 'in', serials)
            .where('game', '=', NO_GAME)
            .orderBy('listed', 'desc'),
    });
    const [gamesOf, ballsOf] = [bySerial(games), bySerial(balls)];
    return sessions.map((row) => ({
        ...row,
        games: gamesOf(row.serial),
        ballIds: ballsOf(row.serial).map(({ ballId }) => ballId),
    }));
}
