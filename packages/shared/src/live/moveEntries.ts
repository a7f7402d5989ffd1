import { distinctBy } from '../basics/collections';
import { BOARD_RANGE, MAX_GAMES, type Move, type Session } from '../records/session';
import { frameInPlay, FRAMES_PER_GAME } from '../scoring/frames';
import { byFrame, gameAt } from '../sessions/games';
import { isOpening, shiftBetween, withCarriedBalls, type Shift } from '../sessions/lines';
import { currentGame, withCursor, withSession, type Night } from './night';

type Moment = Pick<Move, 'game' | 'frame'>;

const USUAL_SHIFTS: Shift[] = [
    { feet: 2, target: 1 },
    { feet: 1, target: 1 },
    { feet: 1, target: 0 },
    { feet: -2, target: -1 },
    { feet: -1, target: 0 },
];
const SHIFTS_OFFERED = 6;

/** The frame of the next first ball, which is when a move made now takes effect. */
export function nextMoment(night: Night): Moment {
    const { game, pending, correcting } = night.cursor;
    const { frames, score } = currentGame(night);
    const frame = score === null ? frameInPlay(frames) : null;
    if (frame === null) return game < MAX_GAMES ? { game: game + 1, frame: 1 } : { game, frame: FRAMES_PER_GAME };
    return { game, frame: pending && !correcting ? Math.min(frame + 1, FRAMES_PER_GAME) : frame };
}

export function currentLine(night: Night): Move | undefined {
    const moment = nextMoment(night);
    return withCarriedBalls(night.session.moves).findLast((move) => byFrame(move, moment) <= 0);
}

/** Whether no ball has yet been thrown on a move's line. */
export function isUnthrown(session: Session, { game, frame }: Moment): boolean {
    const { frames, score } = gameAt(session, game);
    return score === null && frames.length < frame;
}

/** Changes made before one shot are one move. If they end where they began, they are none. */
export function enterMove(night: Night, entry: Omit<Move, keyof Moment>): Night {
    const { session } = night;
    const move = { ...entry, ...nextMoment(night) };
    const kept = session.moves.filter((other) => byFrame(other, move) !== 0 || !isUnthrown(session, other));
    const before = currentLine(withSession(night, { moves: kept }));
    const fields = ['ballId', 'feetBoard', 'targetBoard', 'targetDistance', 'breakpointBoard'] as const;
    const stayed = move.result === null && fields.every((field) => before?.[field] === move[field]);
    return withCursor(withSession(night, { moves: stayed ? kept : [...kept, move] }), { ballId: move.ballId });
}

/** The present line as the start of a new move. */
export function nextMove(night: Night): Move | undefined {
    const line = currentLine(night);
    const moment = nextMoment(night);
    if (!line) return undefined;
    const fresh = byFrame(line, moment) === 0 ? {} : { reason: 'transition' as const, result: null };
    return { ...line, ...moment, ...fresh, ballId: night.cursor.ballId };
}

export function changeBall(night: Night, ballId: string | null): Night {
    const move = nextMove(night);
    return move ? enterMove(night, { ...move, ballId }) : withCursor(night, { ballId });
}

function shifted(move: Move, { feet, target }: Shift): Move | null {
    const [feetBoard, targetBoard] = [move.feetBoard + feet, move.targetBoard + target];
    const onLane = [feetBoard, targetBoard].every((board) => board >= BOARD_RANGE.min && board <= BOARD_RANGE.max);
    return onLane ? { ...move, feetBoard, targetBoard } : null;
}

export function shiftLine(night: Night, shift: Shift): Night {
    const from = nextMove(night);
    const move = from && shifted(from, shift);
    return move ? enterMove(night, move) : night;
}

/** Tonight's moves, latest first, then last time's, then the usual ones: as many as stay on the lane. */
export function recentShifts(night: Night, lastTime: readonly Move[]): Shift[] {
    const line = currentLine(night);
    const shiftsIn = (moves: readonly Move[]): Shift[] =>
        moves.flatMap((move, index) => (isOpening(move) ? [] : [shiftBetween(moves[index - 1] ?? move, move)])).reverse();
    const shifts = [...shiftsIn(night.session.moves), ...shiftsIn(lastTime), ...USUAL_SHIFTS].filter(
        (shift) => line && (shift.feet !== 0 || shift.target !== 0) && shifted(line, shift)
    );
    return distinctBy(shifts, ({ feet, target }) => `${feet} ${target}`).slice(0, SHIFTS_OFFERED);
}
