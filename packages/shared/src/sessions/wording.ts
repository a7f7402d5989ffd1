import { formatLength } from '../basics/lengths';
import { dotted } from '../basics/text';
import type { Move, Session } from '../records/session';
import type { Settings } from '../records/settings';
import { describeShift, formatTargetDistance, shiftBetween } from './lines';

/** What it takes to put a record into this bowler's words. */
export interface Wording extends Pick<Settings, 'lengthUnit' | 'hand'> {
    ballName: (id: string) => string;
}

export function formatLanePair(lanePair: string): string {
    return `${/^\d+$/.test(lanePair) ? 'Lane' : 'Lanes'} ${lanePair}`;
}

/** "House, 41 ft", or an empty string when neither is known. */
export function formatPattern(session: Pick<Session, 'patternLabel' | 'patternLengthFt'>, { lengthUnit }: Wording): string {
    const { patternLabel, patternLengthFt } = session;
    return [patternLabel, patternLengthFt && formatLength(patternLengthFt, lengthUnit)].filter(Boolean).join(', ');
}

export function describeSetting(session: Session, wording: Wording): string {
    return dotted(session.league, session.lanePair && formatLanePair(session.lanePair), formatPattern(session, wording));
}

/** What a move changed, given the one before. Both have their balls carried. */
export function describeMove(move: Move, previous: Move | undefined, { ballName, hand, lengthUnit }: Wording): string {
    const { ballId, targetDistance } = move;
    return dotted(
        ballId !== null && ballId !== previous?.ballId && `${previous ? 'To ' : ''}${ballName(ballId)}`,
        previous && describeShift(shiftBetween(previous, move), hand),
        targetDistance !== null &&
            targetDistance !== previous?.targetDistance &&
            `at ${formatTargetDistance(targetDistance, lengthUnit)}`
    );
}
