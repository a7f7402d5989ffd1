import type { Core, Coverstock } from './ball';
import type { DrillStatus } from './drill';
import type { MoveReason, SessionType } from './session';
import type { EventType } from './surfaceEvent';

export const DELETED_BALL = 'Deleted ball';

export const COVERSTOCK_LABELS: Record<Coverstock, string> = {
    'reactive-solid': 'Reactive solid',
    'reactive-pearl': 'Reactive pearl',
    'reactive-hybrid': 'Reactive hybrid',
    urethane: 'Urethane',
    plastic: 'Plastic',
};

export const CORE_LABELS: Record<Core, string> = { symmetric: 'Symmetric', asymmetric: 'Asymmetric' };

export const EVENT_TYPE_LABELS: Record<EventType, string> = {
    resurface: 'Resurface',
    sand: 'Sand',
    polish: 'Polish',
    clean: 'Clean',
    'oil-extract': 'Oil extraction',
    'games-played': 'Games played',
};

export const EVENT_DONE_LABELS: Record<EventType, string> = {
    resurface: 'Resurfaced',
    sand: 'Sanded',
    polish: 'Polished',
    clean: 'Cleaned',
    'oil-extract': 'Oil extracted',
    'games-played': 'Bowled',
};

export const SESSION_TYPE_LABELS: Record<SessionType, string> = {
    league: 'League',
    tournament: 'Tournament',
    practice: 'Practice',
};

export const MOVE_REASON_LABELS: Record<MoveReason, string> = {
    transition: 'Transition',
    carry: 'Carry',
    miss: 'Miss',
    other: 'Other',
};

export const DRILL_STATUS_LABELS: Record<DrillStatus, string> = { queued: 'Queued', 'in-progress': 'In progress', done: 'Done' };
