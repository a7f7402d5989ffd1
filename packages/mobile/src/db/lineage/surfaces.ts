/** Grit and game counts are never stored. These read them off the events, at any place in a lineage. */
import { FINISHING_TYPES, RESETTING_TYPES, type Surface } from '@downlane/shared';
import { sql, type AliasedRawBuilder, type RawBuilder } from 'kysely';
import { END_OF_LINEAGE, placeOf, type PlaceSql } from './places';

export type SurfaceRow = Record<keyof Surface, number>;
type SurfaceColumn = { [Name in keyof Surface]: AliasedRawBuilder<number, Name> }[keyof Surface];

const CARRIES_GRIT = sql`past.grit is not null`;

function typeAmong(types: readonly string[]): RawBuilder<unknown> {
    return sql`past.type in (${sql.join(types.map((type) => sql.lit(type)))})`;
}

/** The events of the enclosing query's `ball`, up to and including a place. */
function eventsUpTo(place: PlaceSql): RawBuilder<unknown> {
    return sql`from event as past where past.ballId = ball.id and ${placeOf('past')} <= ${place}`;
}

function latest(column: string, place: PlaceSql, condition: RawBuilder<unknown>, skip = 0): RawBuilder<unknown> {
    return sql`(
        select ${sql.id('past', column)} ${eventsUpTo(place)} and ${condition}
        order by past.date desc, past.position desc limit 1 offset ${sql.lit(skip)}
    )`;
}

export function gamesUpTo(place: PlaceSql, after: PlaceSql = sql`('', 0)`): RawBuilder<number> {
    return sql`(select coalesce(sum(past.games), 0) ${eventsUpTo(place)} and ${placeOf('past')} > ${after})`;
}

export function surfaceColumns(place: PlaceSql): SurfaceColumn[] {
    const resets = typeAmong(RESETTING_TYPES);
    const lastReset: PlaceSql = sql`(coalesce(${latest('date', place, resets)}, ''), coalesce(${latest('position', place, resets)}, 0))`;
    return [
        sql<number>`coalesce(${latest('grit', place, CARRIES_GRIT)}, ball.startingGrit)`.as('grit'),
        sql<number>`${latest('type', place, typeAmong(FINISHING_TYPES))} is 'polish'`.as('polished'),
        gamesUpTo(place, lastReset).as('gamesSinceResurface'),
        gamesUpTo(place).as('totalGames'),
    ];
}

/** The grit before the latest event that set one. */
export const PREVIOUS_GRIT = sql<number>`coalesce(${latest('grit', END_OF_LINEAGE, CARRIES_GRIT, 1)}, ball.startingGrit)`;

export function toSurface({ grit, polished, gamesSinceResurface, totalGames }: SurfaceRow): Surface {
    return { grit, polished: Boolean(polished), gamesSinceResurface, totalGames };
}
