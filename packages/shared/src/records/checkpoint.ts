import type { Day } from '../basics/days';
import { oneOf, requiredText, TEXT_LIMITS, wholeIn } from './rules';

const RULE_TYPES = ['games', 'days'] as const;
export type RuleType = (typeof RULE_TYPES)[number];

/** Where a checkpoint's count starts. It is a place in the lineage, so the count follows corrections to history. */
export interface ServiceMark {
    lastDoneAt: string;
    lastDoneOn: Day;
    /** Null for a service never done: every game counts, however far it is back-dated. */
    position: number | null;
    /** Games before that place which count as used, when the count starts inside an event. */
    carriedGames: number;
}

export interface ServiceCheckpoint extends ServiceMark {
    id: string;
    ballId: string;
    label: string;
    ruleType: RuleType;
    threshold: number;
}

export const CHECKPOINT_RULES = {
    label: requiredText('label', TEXT_LIMITS.label),
    ruleType: oneOf('rule', RULE_TYPES),
    threshold: wholeIn('threshold', { min: 1, max: 100_000 }),
};
