import { groupBy, type CountedCheckpoint, type Surface } from '@downlane/shared';
import { sql } from 'kysely';
import { readAll } from '../bulk';
import type { Db } from '../tables';
import { END_OF_LINEAGE } from './places';
import { gamesUpTo, PREVIOUS_GRIT, surfaceColumns, toSurface } from './surfaces';

/** What a ball's lineage adds up to today. */
export interface BallCondition extends Surface {
    ballId: string;
    previousGrit: number;
    checkpoints: CountedCheckpoint[];
}

const GAMES_AT_LAST_DONE = sql<number>`
    iif(checkpoint.position is null, 0, max(0, ${gamesUpTo(sql`(checkpoint.lastDoneOn, checkpoint.position)`)} - carriedGames))
`;

/** For one ball, or without an id for all. */
export async function readConditions(db: Db, ballId?: string): Promise<BallCondition[]> {
    const balls = ballId === undefined ? db.selectFrom('ball') : db.selectFrom('ball').where('ball.id', '=', ballId);
    const { surfaces, checkpoints } = await readAll(db, {
        surfaces: balls.select(['id', PREVIOUS_GRIT.as('previousGrit'), ...surfaceColumns(END_OF_LINEAGE)]),
        checkpoints: balls
            .innerJoin('checkpoint', 'checkpoint.ballId', 'ball.id')
            .select([
                'checkpoint.id',
                'ballId',
                'label',
                'ruleType',
                'threshold',
                'lastDoneAt',
                'lastDoneOn',
                'position',
                'carriedGames',
            ])
            .select(GAMES_AT_LAST_DONE.as('gamesAtLastDone'))
            .orderBy(sql`checkpoint.rowid`),
    });
    const byBall = groupBy(checkpoints, (checkpoint) => checkpoint.ballId);
    return surfaces.map((row) => ({
        ...toSurface(row),
        ballId: row.id,
        previousGrit: row.previousGrit,
        checkpoints: (byBall.get(row.id) ?? []).map((checkpoint) => ({ ...checkpoint, totalGames: row.totalGames })),
    }));
}
