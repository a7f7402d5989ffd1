import { distinctBy } from '../basics/collections';
import { BOARD_RANGE, MAX_GAMES, type Move, type Session } from '../records/session';
import { frameInPlay, FRAMES_PER_GAME } from '../scoring/frames';
import { byFrame, gameAt, isPinByPin, lastBowledGame } from '../sessions/games';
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

/** The frame of the next first ball, which is when a move made now takes effect. A game with no pins is as far as its moves. */
export function nextMoment(night: Night): Moment {
    const { session, cursor } = night;
    const game = currentGame(night).score === null ? cursor.game : lastBowledGame(session);
    const { frames, score } = gameAt(session, game);
    if (score === null && frames.length === 0 && !cursor.pending)
        return { game, frame: session.moves.findLast((move) => move.game === game)?.frame ?? 1 };

    const inPlay = score === null ? frameInPlay(frames) : null;
    const frame = (inPlay ?? Infinity) + (cursor.pending && !cursor.correcting ? 1 : 0);
    if (frame <= FRAMES_PER_GAME) return { game, frame };
    return game < MAX_GAMES ? { game: game + 1, frame: 1 } : { game, frame: FRAMES_PER_GAME };
}

export function currentLine(night: Night): Move | undefined {
    const moment = nextMoment(night);
    return withCarriedBalls(night.session.moves).findLast((move) => byFrame(move, moment) <= 0);
}

/** Whether no ball has yet been thrown on a move's line. */
function isUnthrown(session: Session, { game, frame }: Moment): boolean {
    const { frames, score } = gameAt(session, game);
    return score === null && frames.length < frame;
}

/** Without its last move, if that was made for a ball that has not come. */
export function withoutUnthrownMove(session: Session): Session {
    const move = session.moves.at(-1);
    const awaitsBall =
        move && !isOpening(move) && move.result === null && (move.frame === 1 || isPinByPin(gameAt(session, move.game)));
    return awaitsBall && isUnthrown(session, move) ? { ...session, moves: session.moves.slice(0, -1) } : session;
}

/** Changes made before one shot are one move. If they end where they began, they are none. */
export function enterMove(night: Night, move: Move): Night {
    const { session } = night;
    const kept = session.moves.filter((other) => byFrame(other, move) !== 0 || !isUnthrown(session, other));
    const before = withCarriedBalls(kept).findLast((other) => byFrame(other, move) <= 0);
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
