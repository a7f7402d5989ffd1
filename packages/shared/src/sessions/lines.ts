import { formatLength, type LengthUnit } from '../basics/lengths';
import type { Hand } from '../lane/markings';
import type { Line, Move } from '../records/session';

/** A change of line in boards. Positive is inside, toward the higher boards. */
export interface Shift {
    feet: number;
    target: number;
}

export function isOpening({ game, frame }: Pick<Move, 'game' | 'frame'>): boolean {
    return game === 1 && frame === 1;
}

/** A move that names no ball keeps the one before. */
export function withCarriedBalls(moves: readonly Move[]): Move[] {
    let ballId: string | null = null;
    return moves.map((move) => {
        ballId = move.ballId ?? ballId;
        return { ...move, ballId };
    });
}

/** The lines in force at some time during a game. A line holds until the next move. */
export function linesInGame(moves: readonly Move[], game: number): Move[] {
    const lines = withCarriedBalls(moves);
    const own = lines.filter((line) => line.game === game);
    const inherited = own[0]?.frame === 1 ? undefined : lines.findLast((line) => line.game < game);
    return inherited ? [inherited, ...own] : own;
}

export function shiftBetween(from: Line, to: Line): Shift {
    return { feet: to.feetBoard - from.feetBoard, target: to.targetBoard - from.targetBoard };
}

/** "2-and-1 left", as bowlers say it. Null when feet and target stayed put. */
export function describeShift({ feet, target }: Shift, hand: Hand): string | null {
    const way = (boards: number): string => (boards > 0 === (hand === 'right') ? 'left' : 'right');
    if (feet === 0 && target === 0) return null;
    if (feet * target < 0) return `feet ${Math.abs(feet)} ${way(feet)}, target ${Math.abs(target)} ${way(target)}`;
    return `${Math.abs(feet)}-and-${Math.abs(target)} ${way(feet + target)}`;
}

export function formatLine(line: Pick<Line, 'feetBoard' | 'targetBoard'> & Partial<Line>): string {
    return [line.feetBoard, line.targetBoard, line.breakpointBoard].filter(Boolean).join(' / ');
}

export function formatMoment(move: Pick<Move, 'game' | 'frame'>): string {
    return isOpening(move) ? 'Start' : `Game ${move.game} · frame ${move.frame}`;
}

/** A target distance is a landmark in the bowler's words ("arrows") or a length ("20 ft"). */
export function targetLengthFt(targetDistance: string): number | null {
    const feet = /^(\d+) ?(ft)?$/i.exec(targetDistance)?.[1];
    return feet ? Number(feet) : null;
}

export function formatTargetDistance(targetDistance: string, unit: LengthUnit): string {
    const feet = targetLengthFt(targetDistance);
    return feet === null ? targetDistance : formatLength(feet, unit);
}
