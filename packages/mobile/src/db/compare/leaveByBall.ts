import type { CompareFilter, SpareTally } from '@downlane/shared';
import type { Db } from '../tables';
import { isCovered } from './coverage';
import { SPARE_TALLY } from './tallies';

export interface LeaveRequest {
    filter: CompareFilter;
    leave: string;
}

export interface ThrownTally extends SpareTally {
    ballId: string | null;
}

/** One leave's conversion by the ball thrown at it, most attempts first. */
export function readLeaveByBall(db: Db, { filter, leave }: LeaveRequest): Promise<ThrownTally[]> {
    return db
        .selectFrom('spareLeave')
        .select(['ballId', ...SPARE_TALLY])
        .where('leave', '=', leave)
        .where(isCovered('spareLeave', filter))
        .groupBy('ballId')
        .orderBy('attempts', 'desc')
        .execute();
}
