import type { FigureScope } from '@downlane/shared';
import { sql, type Expression, type RawBuilder } from 'kysely';
import { anyOf } from '../bulk';
import type { Db } from '../tables';
import type { Counted } from './coverage';
import { grouped } from './groups';

const COUNTED: Record<FigureScope['counts'], Counted[]> = { games: ['game'], leaves: ['spareLeave'], both: ['game', 'spareLeave'] };

function serialsCounted(db: Db, counted: Counted, { filter, group, leaves, thrownBallId }: FigureScope): Expression<unknown> {
    const covered = grouped(db, counted, filter, group?.by);
    let rows = covered.rows.where(sql<boolean>`${covered.value} is ${group?.value ?? null}`);
    if (leaves) rows = rows.where('leave', 'in', anyOf(leaves));
    if (thrownBallId !== undefined) rows = rows.where(sql<boolean>`spareLeave.ballId is ${thrownBallId}`);
    return rows.select(sql.id(counted, 'serial').as('serial'));
}

/** Whether a `session` row holds any of the games or leaves that make up a figure. */
export function standsBehind(db: Db, scope: FigureScope): RawBuilder<boolean> {
    const conditions = COUNTED[scope.counts].map((counted) => sql`session.serial in ${serialsCounted(db, counted, scope)}`);
    return sql`(${sql.join(conditions, sql` or `)})`;
}
