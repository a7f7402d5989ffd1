import { byUrgency, type ServiceProgress } from '@downlane/shared';
import { useBalls, useToday } from '../../hooks';
import type { BallCondition } from '../../state';

/** The checkpoints of every ball that is not retired, the most urgent first. */
export function useServiceQueue(conditions: BallCondition[]): ServiceProgress[] {
    const { find } = useBalls();
    const inUse = conditions.filter(({ ballId }) => find(ballId)?.retired === false);
    return byUrgency(
        inUse.flatMap(({ checkpoints }) => checkpoints),
        useToday()
    );
}
