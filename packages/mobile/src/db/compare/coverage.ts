/** Which sessions, games and leaves a filter covers. */
import { nameKey, type CompareFilter } from '@downlane/shared';
import { expressionBuilder, sql, type Expression, type RawBuilder, type SelectQueryBuilder, type SqlBool } from 'kysely';
import { NO_GAME, type Db, type Tables } from '../tables';

export type Counted = 'game' | 'spareLeave';
type Condition = Expression<SqlBool>;

function sessionConditions(filter: CompareFilter): Condition[] {
    const eb = expressionBuilder<Tables, 'session'>();
    const { pattern, league, venue, type, minLengthFt, maxLengthFt, from, to } = filter;
    return [
        pattern !== null && eb('session.patternKey', '=', nameKey(pattern)),
        league !== null && eb('session.leagueKey', '=', nameKey(league)),
        venue !== null && eb('session.venueKey', '=', nameKey(venue)),
        type !== null && eb('session.type', '=', type),
        minLengthFt !== null && eb('session.patternLengthFt', '>=', minLengthFt),
        maxLengthFt !== null && eb('session.patternLengthFt', '<=', maxLengthFt),
        from !== null && eb('session.date', '>=', from),
        to !== null && eb('session.date', '<=', to),
    ].filter((condition) => condition !== false);
}

/** Whether a row of one of a session's tables is in a session that matches. With nothing to match, sessions are not read at all. */
export function inMatchingSession(table: keyof Tables, filter: CompareFilter): RawBuilder<boolean> {
    const conditions = sessionConditions(filter);
    if (conditions.length === 0) return sql`true`;
    return sql`${sql.id(table, 'serial')} in (select serial from session where ${sql.join(conditions, sql` and `)})`;
}

/** Whether the ball of a `ballUse` row has a share in a game or leave: listed in that game, or thrown at that leave. */
export function ballShares(counted: Counted): RawBuilder<boolean> {
    const share = counted === 'game' ? sql`ballUse.listed` : sql`(ballUse.listed or ballUse.ballId = spareLeave.ballId)`;
    return sql`ballUse.serial = ${sql.id(counted, 'serial')} and ballUse.game = ${sql.id(counted, 'game')} and ${share}`;
}

export function isPicked({ ballIds }: CompareFilter, ballId: string): RawBuilder<boolean> {
    return ballIds.length === 0 ? sql`true` : sql`${sql.ref(ballId)} in (${sql.join(ballIds)})`;
}

function withPickedBall(filter: CompareFilter, share: RawBuilder<boolean>): RawBuilder<boolean> {
    if (filter.ballIds.length === 0) return sql`true`;
    return sql`exists (select 1 from ballUse where ${share} and ${isPicked(filter, 'ballUse.ballId')})`;
}

/** Every leave counts, and every game that has a score. */
export function counts(counted: Counted): RawBuilder<boolean> {
    return counted === 'game' ? sql`game.score is not null` : sql`true`;
}

export function isCovered(counted: Counted, filter: CompareFilter): RawBuilder<boolean> {
    return sql`${counts(counted)} and ${inMatchingSession(counted, filter)} and ${withPickedBall(filter, ballShares(counted))}`;
}

export function matchingSessions(db: Db, filter: CompareFilter): SelectQueryBuilder<Tables, 'session', object> {
    const usesBall = withPickedBall(filter, sql`ballUse.serial = session.serial and ballUse.game = ${sql.lit(NO_GAME)}`);
    return db.selectFrom('session').where((eb) => eb.and([...sessionConditions(filter), usesBall]));
}
