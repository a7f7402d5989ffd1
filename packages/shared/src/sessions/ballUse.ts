/** Which ball gets which game. */
import { countTo, distinct } from '../basics/collections';
import type { Game, Session } from '../records/session';
import { deliveriesIn, type Frame } from '../scoring/frames';
import { gameAt, leavesOf } from './games';
import { isOpening, linesInGame } from './lines';

export interface BallUse {
    /** Null for the session as a whole. */
    game: number | null;
    ballId: string;
    /** A listed ball gets the game's score in its average. One that is not was only thrown at a leave. */
    listed: boolean;
}

export interface LineUse {
    ballId: string;
    feetBoard: number;
    targetBoard: number;
    games: number;
}

/** As much of a session as decides which balls are listed. The editor's fields are one too. */
type Listing = Pick<Session, 'ballIds' | 'moves'> & { games: Pick<Game, 'ballIds' | 'frames'>[] };

function firstBallsOf(frames: Frame[]): string[] {
    const deliveries = deliveriesIn(frames);
    return distinct(deliveries.filter(({ turn }) => turn.freshRack).map(({ shot }) => shot.ballId));
}

function ballsByDefault({ games, moves, ballIds }: Listing, number: number): string[] {
    const thrown = firstBallsOf(games[number - 1]?.frames ?? []);
    if (thrown.length > 0) return thrown;

    if (!moves.find(isOpening)?.ballId) return ballIds;
    const inNoMove = ballIds.filter((id) => !moves.some(({ ballId }) => ballId === id));
    return distinct([...inNoMove, ...linesInGame(moves, number).map(({ ballId }) => ballId)]);
}

export function listedBalls(session: Listing, number: number): string[] {
    const chosen = session.games[number - 1]?.ballIds ?? ballsByDefault(session, number);
    return distinct([...chosen, ...session.moves.filter(({ game }) => game === number).map(({ ballId }) => ballId)]);
}

/** Whether a move or a first ball names it. It is then listed whatever the session's own list says. */
export function isBallOnRecord({ moves, games }: Listing, ballId: string): boolean {
    return moves.some((move) => move.ballId === ballId) || games.some(({ frames }) => firstBallsOf(frames).includes(ballId));
}

/** For a new session: the only ball, or else the last one used. `recent` is newest first. */
export function ballToStartWith(recent: readonly Session[], active: readonly { id: string }[]): string | null {
    if (active.length === 1) return active[0]?.id ?? null;
    const lastUsed = recent.flatMap((session) => listedBalls(session, session.games.length).reverse());
    return lastUsed.find((ballId) => active.some(({ id }) => id === ballId)) ?? null;
}

export function ballUses(session: Session): BallUse[] {
    const leaves = leavesOf(session);
    const usesIn = (game: number | null, listed: string[]): BallUse[] => {
        const atLeaves = leaves.filter((leave) => game === null || leave.game === game).map(({ ballId }) => ballId);
        return distinct([...listed, ...atLeaves]).map((ballId) => ({ game, ballId, listed: listed.includes(ballId) }));
    };
    const byGame = countTo(session.games.length).map((number) => listedBalls(session, number));
    return [
        ...usesIn(null, [...byGame.flat(), ...session.ballIds]),
        ...byGame.flatMap((listed, index) => usesIn(index + 1, listed)),
    ];
}

/** The games that each ball gains: the scored ones it was used in, or else one for its leaves with no game number. */
export function wearOf(session: Session): Map<string, number> {
    const wear = new Map<string, number>();
    for (const { game, ballId } of ballUses(session)) {
        if (game !== null && gameAt(session, game).score !== null) wear.set(ballId, (wear.get(ballId) ?? 0) + 1);
    }
    for (const { game, ballId } of session.leaves) {
        if (game === null && ballId !== null && !wear.has(ballId)) wear.set(ballId, 1);
    }
    return wear;
}

/** In how many games each ball was on each feet/target pair, the latest used last. */
export function lineUses(session: Session): LineUse[] {
    const uses = new Map<string, Omit<LineUse, 'games'> & { games: Set<number> }>();
    for (const game of countTo(session.games.length)) {
        const listed = listedBalls(session, game);
        for (const { feetBoard, targetBoard, ballId: named } of linesInGame(session.moves, game)) {
            const ballId = named ?? (listed.length === 1 ? listed[0] : undefined);
            if (ballId === undefined || !listed.includes(ballId)) continue;
            const key = `${feetBoard} ${targetBoard} ${ballId}`;
            const games = (uses.get(key)?.games ?? new Set<number>()).add(game);
            uses.delete(key);
            uses.set(key, { ballId, feetBoard, targetBoard, games });
        }
    }
    return [...uses.values()].map((use) => ({ ...use, games: use.games.size }));
}
