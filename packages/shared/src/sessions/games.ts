import { countTo, distinct, sumBy } from '../basics/collections';
import { EMPTY_GAME, type Game, type Session, type SpareLeave } from '../records/session';
import { scoreSheet } from '../scoring/sheet';

export function isPinByPin(game: Pick<Game, 'frames'>): boolean {
    return game.frames.length > 0;
}

export function isBowled(game: Game): boolean {
    return game.score !== null || isPinByPin(game);
}

/** 0 when there is none. */
export function lastBowledGame({ games }: Session): number {
    return games.findLastIndex(isBowled) + 1;
}

/** Games are numbered from 1. One that has not been reached is empty. */
export function gameAt({ games }: Pick<Session, 'games'>, number: number): Game {
    return games[number - 1] ?? EMPTY_GAME;
}

/** Fresh racks behind a game's strikes: counted when it was scored pin by pin, and otherwise the usual number. */
export function racksThrown(game: Game): number | null {
    if (game.strikes === null) return null;
    if (isPinByPin(game)) return scoreSheet(game.frames).racks;
    return game.strikes >= 11 ? 12 : 11;
}

export function seriesOf(games: readonly Pick<Game, 'score'>[]): number {
    return sumBy(games, ({ score }) => score);
}

/** Every spare attempt of a session: those entered by hand, then those in its pins. */
export function leavesOf({ games, leaves }: Pick<Session, 'games' | 'leaves'>): SpareLeave[] {
    const fromPins = games.flatMap((game, index) =>
        isPinByPin(game) ? scoreSheet(game.frames).attempts.map((attempt) => ({ ...attempt, game: index + 1 })) : []
    );
    return [...leaves, ...fromPins];
}

/** The reverse of `leavesOf`. */
export function leavesByHand(session: Pick<Session, 'games' | 'leaves'>): SpareLeave[] {
    return session.leaves.filter(({ game }) => game === null || !isPinByPin(gameAt(session, game)));
}

function scoredFromPins(game: Game): Game {
    if (!isPinByPin(game)) return game;
    const { score, strikes } = scoreSheet(game.frames);
    return { ...game, score, strikes: score === null ? null : strikes };
}

/** The form in which a session is kept: pins decide their game's score, moves are in order, and no empty game trails. */
export function settleSession(session: Session): Session {
    const lastGame = Math.max(
        session.games.findLastIndex((game) => game.score !== null || game.lanePair !== null || isPinByPin(game)) + 1,
        ...distinct([...session.moves, ...session.leaves].map(({ game }) => game))
    );
    return {
        ...session,
        ballIds: distinct(session.ballIds).sort(),
        games: countTo(lastGame).map((number) => scoredFromPins(gameAt(session, number))),
        moves: [...session.moves].sort(byFrame),
        leaves: leavesByHand(session),
    };
}

export function byFrame(a: { game: number; frame: number }, b: { game: number; frame: number }): number {
    return a.game - b.game || a.frame - b.frame;
}

/** What is left of moves or leaves when a game is removed: its own go, and the later ones are renumbered. */
export function withoutGame<T extends { game: number | null }>(items: readonly T[], removed: number): T[] {
    return items
        .filter(({ game }) => game !== removed)
        .map((item) => (item.game !== null && item.game > removed ? { ...item, game: item.game - 1 } : item));
}
