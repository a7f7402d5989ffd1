import { distinct } from '../basics/collections';
import { leaveName } from '../pins/leaves';
import { FULL_RACK, sortPins, type Pins } from '../pins/rack';
import type { Game } from '../records/session';
import { deliveriesIn, type Frame, type Shot } from '../scoring/frames';
import { scoreSheet, withShot } from '../scoring/sheet';
import { listedBalls } from '../sessions/ballUse';
import { isPinByPin, leavesOf, seriesOf } from '../sessions/games';
import { currentGame, currentTurn, NOTHING_PENDING, withCursor, withGame, withSession, type Night } from './night';

/** The first ball as entered so far: a strike until pins are picked. A corrected frame keeps the ball that bowled it. */
export function firstBall(night: Night): Shot {
    const { pending, correcting, ballId } = night.cursor;
    const corrected = correcting ? currentGame(night).frames[correcting - 1]?.[0] : undefined;
    return pending ?? { standing: [], foul: false, ballId: corrected?.ballId ?? ballId };
}

function framesWith(night: Night, shots: Shot[]): Frame[] {
    const { frames } = currentGame(night);
    const { correcting } = night.cursor;
    return correcting ? frames.with(correcting - 1, shots) : shots.reduce<Frame[]>(withShot, frames);
}

function record(night: Night, shots: Shot[]): Night {
    return withCursor(withGame(night, { frames: framesWith(night, shots) }), NOTHING_PENDING);
}

/** The pins that the next ball is thrown at as a spare. Empty when there is no such leave. */
export function pendingLeave(night: Night): Pins {
    const turn = currentTurn(night);
    if (turn && !turn.freshRack) return turn.standing;
    return turn && !turn.fillBall ? firstBall(night).standing : [];
}

export interface SpareHabit {
    leave: string;
    /** Null where the bowler stayed with the strike ball. */
    ballId: string | null;
}

function habitsIn({ frames }: Game): SpareHabit[] {
    const deliveries = deliveriesIn(frames);
    return deliveries.flatMap(({ turn, shot: { ballId } }, index) =>
        turn.freshRack
            ? []
            : [{ leave: leaveName(turn.standing), ballId: ballId === deliveries[index - 1]?.shot.ballId ? null : ballId }]
    );
}

/**
 * The ball last thrown at the pending leave, tonight or before. If that was simply the strike ball of the day,
 * it is the present one, so that a ball left in the bag gains no games.
 */
export function spareBallFor(night: Night, earlier: readonly SpareHabit[]): string | null {
    const name = leaveName(pendingLeave(night));
    const habit = [...earlier, ...night.session.games.flatMap(habitsIn)].findLast(({ leave }) => leave === name);
    return habit?.ballId ?? firstBall(night).ballId;
}

/** The frames as the sheet shows them, with a first ball that still awaits its result. */
export function framesOnSheet(night: Night): Frame[] {
    const { pending, correcting } = night.cursor;
    return pending && !correcting ? framesWith(night, [pending]) : currentGame(night).frames;
}

/** The finished games, and the one on the sheet at its running score. */
export function seriesSoFar(night: Night): number {
    const totals = currentGame(night).score === null ? scoreSheet(framesOnSheet(night)).frames.map(({ total }) => total ?? 0) : [];
    return seriesOf(night.session.games) + Math.max(0, ...totals);
}

export function leavePins(night: Night, pins: Pins, foul = false): Night {
    const pending = pins.length > 0 ? { ...firstBall(night), standing: sortPins(pins), foul } : null;
    return currentTurn(night)?.freshRack ? withCursor(night, { pending }) : night;
}

/** A strike, or whatever the game's last ball left. */
export function enterFirstBall(night: Night): Night {
    return currentTurn(night) && pendingLeave(night).length === 0 ? record(night, [firstBall(night)]) : night;
}

/** A gutter ball or a foul at a fresh rack. */
export function enterZero(night: Night, foul: boolean): Night {
    return enterFirstBall(leavePins(night, FULL_RACK, foul));
}

export function enterSpareBall(night: Night, shot: Shot): Night {
    const leave = pendingLeave(night);
    if (leave.length === 0) return night;
    const second = { ...shot, standing: leave.filter((pin) => shot.standing.includes(pin)) };
    return record(night, currentTurn(night)?.freshRack ? [firstBall(night), second] : [second]);
}

export function correctFrame(night: Night, frame: number): Night {
    const entered = frame <= currentGame(night).frames.length;
    return withCursor(night, { ...NOTHING_PENDING, correcting: entered && night.cursor.correcting !== frame ? frame : null });
}

/** A typed total takes the place of the game's pins. The balls and leaves that they showed are kept. */
export function enterTotal(night: Night, total: Pick<Game, 'score' | 'strikes'>): Night {
    const { session, cursor } = night;
    const game = currentGame(night);
    const thrown = isPinByPin(game) ? listedBalls(session, cursor.game) : [];
    const used = distinct(game.score === null ? [...thrown, cursor.ballId] : thrown);
    const typed = withGame(night, { ...total, frames: [], ballIds: game.ballIds ?? (used.length > 0 ? used : null) });
    return withCursor(withSession(typed, { leaves: leavesOf(session) }), NOTHING_PENDING);
}

/** The first game's pair is the session's, until a later game names another. */
export function enterLanePair(night: Night, lanePair: string | null): Night {
    const { session, cursor } = night;
    if (cursor.game === 1 && currentGame(night).lanePair === null) return withSession(night, { lanePair });
    return withGame(night, { lanePair: lanePair === session.lanePair ? null : lanePair });
}
