import type { Day } from '../basics/days';
import { identifier, oneOf, optional, optionalText, pinSet, requiredText, TEXT_LIMITS } from './rules';

const DRILL_STATUSES = ['queued', 'in-progress', 'done'] as const;
export type DrillStatus = (typeof DRILL_STATUSES)[number];

/** What the drill form sets. */
export interface DrillDetails {
    id: string;
    title: string;
    focus: string | null;
    /** The target leave. Empty when the drill has none. */
    leavePins: number[];
    ballId: string | null;
    status: DrillStatus;
}

/** An item of the practice queue. */
export interface Drill extends DrillDetails {
    order: number;
    doneAt: string | null;
    doneOn: Day | null;
    /** The last session of that day at the time, which divides the day into "before" and "since". */
    doneAfterSessionId: string | null;
}

export const DRILL_RULES = {
    title: requiredText('title', TEXT_LIMITS.label),
    focus: optionalText('focus', TEXT_LIMITS.line),
    leavePins: optional(pinSet(0)).transform((pins) => pins ?? []),
    ballId: optional(identifier('ball')),
    status: oneOf('status', DRILL_STATUSES),
};
