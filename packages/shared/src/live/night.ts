/** A session being bowled, and where the bowler stands in it. */
import { countTo, distinct } from '../basics/collections';
import type { Day } from '../basics/days';
import { MAX_GAMES, type Game, type Move, type Session } from '../records/session';
import { frameInPlay, nextTurn, type Shot, type Turn } from '../scoring/frames';
import { ballToStartWith, listedBalls } from '../sessions/ballUse';
import { gameAt, isBowled, settleSession } from '../sessions/games';
import { isOpening } from '../sessions/lines';

export interface Cursor {
    /** The game on screen. It may be the one after the session's last, which exists once something is entered. */
    game: number;
    ballId: string | null;
    /** A frame that is being entered again. */
    correcting: number | null;
    /** A first ball that left pins, until the frame's result is entered. */
    pending: Shot | null;
}

export interface Night {
    session: Session;
    cursor: Cursor;
}

export type Occasion = Pick<Session, 'venue' | 'league' | 'type' | 'patternLabel' | 'patternLengthFt'>;

export const NOTHING_PENDING: Pick<Cursor, 'correcting' | 'pending'> = { correcting: null, pending: null };

export function startNight(id: string, date: Day, occasion: Occasion, ballId: string | null, opening?: Move): Night {
    const { venue, league, type, patternLabel, patternLengthFt } = occasion;
    const moves = opening ? [{ ...opening, ballId, result: null }] : [];
    const blank = { lanePair: null, notes: null, ballIds: [], games: [], leaves: [] };
    return {
        session: settleSession({ id, date, venue, league, type, patternLabel, patternLengthFt, moves, ...blank }),
        cursor: { game: 1, ballId, ...NOTHING_PENDING },
    };
}

/** A new night that opens as an earlier one did, with its ball if that is among the `active` ones. */
export function repeatNight(id: string, date: Day, earlier: Session, active: readonly { id: string }[]): Night {
    const opening = earlier.moves.find(isOpening);
    const openedWith = [opening?.ballId, ...listedBalls(earlier, 1)].find((ballId) => active.some((ball) => ball.id === ballId));
    return startNight(id, date, earlier, openedWith ?? ballToStartWith([earlier], active), opening);
}

/** Picks a session up where it was left, or else at its next game. */
export function resumeNight(session: Session, saved: Cursor | null): Night {
    const played = session.games.length;
    if (saved && saved.game <= played + 1) return { session, cursor: { ...saved, ...(saved.correcting ? NOTHING_PENDING : {}) } };

    const game = played > 0 && takesPins(session, played) ? played : Math.min(played + 1, MAX_GAMES);
    const ballId = session.moves.findLast((move) => move.ballId)?.ballId ?? listedBalls(session, played).at(-1) ?? null;
    return { session, cursor: { game, ballId, ...NOTHING_PENDING } };
}

/** A game that is over takes no more pins, nor does one whose total or leaves were typed. */
function takesPins(session: Session, number: number): boolean {
    return gameAt(session, number).score === null && !session.leaves.some(({ game }) => game === number);
}

export function currentGame({ session, cursor }: Night): Game {
    return gameAt(session, cursor.game);
}

/** The ball that the pad is asking about, or null when this game takes none. */
export function currentTurn(night: Night): (Turn & { frame: number }) | null {
    const { frames } = currentGame(night);
    const { correcting, game } = night.cursor;
    const frame = correcting ?? (takesPins(night.session, game) ? frameInPlay(frames) : null);
    if (frame === null) return null;
    const turn = nextTurn(correcting ? [] : (frames[frame - 1] ?? []), frame);
    return turn && { ...turn, frame };
}

export function withCursor(night: Night, change: Partial<Cursor>): Night {
    return { session: night.session, cursor: { ...night.cursor, ...change } };
}

/** The session's balls become those that were thrown. A finished game that the change does not touch keeps its own. */
export function withSession(night: Night, change: Partial<Session>): Night {
    const before = night.session;
    const changed = { ...before, ...change };
    const lists = changed.games.map((game, index) => {
        const untouched = game.score !== null && game === before.games[index];
        return isBowled(game) ? listedBalls(untouched ? before : changed, index + 1).sort() : null;
    });

    const after = lists.some(Boolean) ? { ...changed, ballIds: distinct(lists.flat()) } : changed;
    const games = after.games.map((game, index) => {
        const ballIds = lists[index];
        return ballIds && String(ballIds) !== String(listedBalls(after, index + 1).sort()) ? { ...game, ballIds } : game;
    });
    return { session: settleSession({ ...after, games }), cursor: night.cursor };
}

export function withGame(night: Night, change: Partial<Game>): Night {
    const { session, cursor } = night;
    const games = countTo(Math.max(session.games.length, cursor.game)).map((number) => gameAt(session, number));
    return withSession(night, { games: games.with(cursor.game - 1, { ...currentGame(night), ...change }) });
}

export function turnToGame(night: Night, game: number): Night {
    return withCursor(night, { game, ...NOTHING_PENDING });
}

/** Whether anything was bowled or written, beyond what starting the night filled in. */
export function isUntouched({ games, leaves, moves, notes }: Session): boolean {
    return !games.some(isBowled) && moves.every(isOpening) && leaves.length === 0 && !notes;
}
