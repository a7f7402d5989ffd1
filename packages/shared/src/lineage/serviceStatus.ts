import { daysBetween, type Day } from '../basics/days';
import type { ServiceCheckpoint } from '../records/checkpoint';

export type ServiceStatus = 'ok' | 'due-soon' | 'overdue';

export interface CountedCheckpoint extends ServiceCheckpoint {
    gamesAtLastDone: number;
    totalGames: number;
}

export interface ServiceProgress {
    checkpoint: CountedCheckpoint;
    /** Games or days, by the checkpoint's rule. */
    used: number;
    status: ServiceStatus;
}

export function serviceProgress(checkpoint: CountedCheckpoint, today: Day): ServiceProgress {
    const { ruleType, threshold, totalGames, gamesAtLastDone, lastDoneOn } = checkpoint;
    const used = Math.max(0, ruleType === 'games' ? totalGames - gamesAtLastDone : daysBetween(lastDoneOn, today));
    if (used >= threshold) return { checkpoint, used, status: 'overdue' };
    return { checkpoint, used, status: used * 5 >= threshold * 4 ? 'due-soon' : 'ok' };
}

/** The furthest along first, which puts overdue before due-soon before ok. */
export function byUrgency(checkpoints: readonly CountedCheckpoint[], today: Day): ServiceProgress[] {
    return checkpoints
        .map((checkpoint) => serviceProgress(checkpoint, today))
        .sort((a, b) => b.used / b.checkpoint.threshold - a.used / a.checkpoint.threshold);
}
