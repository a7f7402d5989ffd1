import { sql, type SelectQueryBuilder } from 'kysely';
import { readAll } from '../bulk';
import type { Db, Tables } from '../tables';

export interface KnownName {
    key: string;
    /** As it was last spelled. */
    name: string;
}

export type KnownNames = Record<'pattern' | 'league' | 'venue', KnownName[]>;

/** Every pattern, league and venue in the notebook, the most recent first. */
export function readKnownNames(db: Db): Promise<KnownNames> {
    // Beside max(), SQLite takes the other columns from the row that holds the maximum.
    const names = (key: keyof Tables['session'], name: keyof Tables['session']): SelectQueryBuilder<Tables, 'session', KnownName> =>
        db
            .selectFrom('session')
            .select([sql<string>`${sql.ref(key)}`.as('key'), sql<string>`${sql.ref(name)}`.as('name'), sql`max(date)`.as('latest')])
            .where(key, 'is not', null)
            .groupBy(key)
            .orderBy('latest', 'desc');
    return readAll(db, {
        pattern: names('patternKey', 'patternLabel'),
        league: names('leagueKey', 'league'),
        venue: names('venueKey', 'venue'),
    });
}
