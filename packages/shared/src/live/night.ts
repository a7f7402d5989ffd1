/** A session being bowled, and where the bowler stands in it. */
import type { Day } from '../basics/days';
import { MAX_GAMES, type Game, type Move, type Session } from '../records/session';
import { frameInPlay, nextTurn, type Turn } from '../scoring/frames';
import { listedBalls } from '../sessions/ballUse';
import { gameAt, isPinByPin, settleSession } from '../sessions/games';
import { isOpening } from '../sessions/lines';
import { countTo } from '../basics/collections';

export interface Cursor {
    /** The game on screen. It may be the one after the session's last, which exists once something is entered. */
    game: number;
    ballId: string | null;
    /** A frame that is being entered again. */
    correcting: number | null;
    /** What a first ball left, until the frame's result is entered. */
    left: number[];
    foul: boolean;
}

export interface Night {
    session: Session;
    cursor: Cursor;
}

export type Occasion = Pick<Session, 'venue' | 'league' | 'type' | 'patternLabel' | 'patternLengthFt'>;

export const NOTHING_PENDING: Pick<Cursor, 'correcting' | 'left' | 'foul'> = { correcting: null, left: [], foul: false };

export function startNight(id: string, date: Day, occasion: Occasion, ballId: string | null, opening?: Move): Night {
    const { venue, league, type, patternLabel, patternLengthFt } = occasion;
    const moves = opening ? [{ ...opening, ballId, result: null }] : [];
    const blank = { lanePair: null, notes: null, ballIds: [], games: [], leaves: [] };
    return {
        session: settleSession({ id, date, venue, league, type, patternLabel, patternLengthFt, moves, ...blank }),
        cursor: { game: 1, ballId, ...NOTHING_PENDING },
    };
}

/** A new night set up like an earlier one. `activeBallIds` are the balls that may still be picked. */
export function repeatNight(id: string, date: Day, earlier: Session, activeBallIds: readonly string[]): Night {
    const opening = earlier.moves.find(isOpening);
    const candidates = [opening?.ballId, ...listedBalls(earlier, 1), ...(activeBallIds.length === 1 ? activeBallIds : [])];
    return startNight(id, date, earlier, candidates.find((ballId) => ballId && activeBallIds.includes(ballId)) ?? null, opening);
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

export function withSession(night: Night, change: Partial<Session>): Night {
    return { session: settleSession({ ...night.session, ...change }), cursor: night.cursor };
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
    return (
        games.every((game) => game.score === null && !isPinByPin(game)) && moves.every(isOpening) && leaves.length === 0 && !notes
    );
}
