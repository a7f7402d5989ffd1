import type { CompareFilter, Grouping, GroupValue } from '@downlane/shared';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import { NO_GAME, type Db, type Tables } from '../tables';
import { ballShares, counts, inMatchingSession, isCovered, isPicked, type Counted } from './coverage';

export interface Grouped {
    rows: SelectQueryBuilder<Tables, Counted, object>;
    /** The group that a row falls in. */
    value: RawBuilder<GroupValue>;
}

const SESSION_COLUMNS = { pattern: 'patternKey', length: 'patternLengthFt', venue: 'venueKey', league: 'leagueKey' } as const;

function contextOf(counted: Counted, by: Exclude<Grouping, 'ball'>): RawBuilder<GroupValue> {
    const [serial, game] = [sql.id(counted, 'serial'), sql.id(counted, 'game')];
    const ofSession = (column: string): RawBuilder<GroupValue> =>
        sql`(select ${sql.id(column)} from session as own where own.serial = ${serial})`;

    if (by === 'game') return sql`nullif(${game}, ${sql.lit(NO_GAME)})`;
    if (by !== 'lanePair') return ofSession(SESSION_COLUMNS[by]);
    return sql`coalesce((select lanePair from game as own where own.serial = ${serial} and own.game = ${game}), ${ofSession('lanePair')})`;
}

/** The covered games or leaves. By ball, each stands once for every ball with a share in it. */
export function grouped(db: Db, counted: Counted, filter: CompareFilter, by?: Grouping): Grouped {
    if (by !== 'ball')
        return { rows: db.selectFrom(counted).where(isCovered(counted, filter)), value: by ? contextOf(counted, by) : sql`null` };

    // A cross join fixes the order: starting from the balls' index, the rows come grouped and need no sorting.
    const rows = (db.selectFrom('ballUse').crossJoin(counted) as Grouped['rows'])
        .where(ballShares(counted))
        .where(counts(counted))
        .where(inMatchingSession('ballUse', filter))
        .where(isPicked(filter, 'ballUse.ballId'));
    return { rows, value: sql`ballUse.ballId` };
}
