import { sql } from 'kysely';

/** Over rows of `game`. */
export const PINFALL = [sql<number>`count(game.score)`.as('games'), sql<number>`coalesce(sum(game.score), 0)`.as('pins')] as const;

export const GAME_TALLY = [
    ...PINFALL,
    sql<number | null>`max(game.score)`.as('high'),
    sql<number>`coalesce(sum(game.strikes), 0)`.as('strikes'),
    sql<number>`coalesce(sum(game.racks), 0)`.as('racks'),
    sql<number>`count(game.strikes)`.as('strikeGames'),
    sql<number>`count(game.strikes) filter (where not game.pinByPin)`.as('estimatedGames'),
] as const;

/** Over rows of `spareLeave`. */
export const SPARE_TALLY = [sql<number>`count(*)`.as('attempts'), sql<number>`coalesce(sum(converted), 0)`.as('made')] as const;
