/** A session is one record in the app, and three lists in a file. */
import { countTo, distinct } from '../basics/collections';
import { EMPTY_GAME, type Game, type Session } from '../records/session';
import { findFrameFault } from '../scoring/frames';
import { gameAt, isPinByPin, leavesOf, settleSession } from '../sessions/games';
import type { FileRecord } from './format';
import { refuseRecord } from './refusal';

type BallLink = Pick<FileRecord<'moves'>, 'ballId' | 'deletedBallId'>;
type SessionPart = BallLink & { id: string; sessionId: string };

function toParts<T extends { ballId: string | null }>(
    session: Session,
    items: T[],
    kind: string,
    living: Set<string>
): (T & SessionPart)[] {
    return items.map((item, index) => {
        const deleted = item.ballId !== null && !living.has(item.ballId);
        const link = deleted ? { ballId: null, deletedBallId: item.ballId } : { deletedBallId: null };
        return { id: `${session.id}:${kind}${index + 1}`, sessionId: session.id, ...item, ...link };
    });
}

function fromPart<T extends SessionPart>({
    id,
    sessionId,
    deletedBallId,
    ...item
}: T): Omit<T, 'id' | 'sessionId' | 'deletedBallId'> {
    return { ...item, ballId: item.ballId ?? deletedBallId };
}

/** The balls that a session's games and shots name. Unlike moves and leaves, these keep a deleted ball's id in place. */
export function ballsNamedIn({ games }: { games: Pick<Game, 'ballIds' | 'frames'>[] }): string[] {
    return distinct(games.flatMap(({ ballIds, frames }) => [...(ballIds ?? []), ...frames.flat().map(({ ballId }) => ballId)]));
}

export function toFileMoves(session: Session, livingBallIds: Set<string>): FileRecord<'moves'>[] {
    return toParts(session, session.moves, 'm', livingBallIds);
}

export function toFileLeaves(session: Session, livingBallIds: Set<string>): FileRecord<'spareLeaves'>[] {
    return toParts(session, leavesOf(session), 'l', livingBallIds);
}

export function toFileSession(
    { games, moves, leaves, ballIds, ...header }: Session,
    livingBallIds: Set<string>
): FileRecord<'sessions'> {
    return {
        ...header,
        scores: games.map(({ score }) => score),
        strikes: games.map(({ strikes }) => strikes),
        ballIds: ballIds.filter((id) => livingBallIds.has(id)),
        deletedBallIds: ballIds.filter((id) => !livingBallIds.has(id)),
        games: games.map(({ score, strikes, ...details }) => details),
    };
}

export function fromFileSession(
    record: FileRecord<'sessions'>,
    moves: FileRecord<'moves'>[],
    leaves: FileRecord<'spareLeaves'>[]
): Session {
    const { scores, strikes, games: details, ballIds, deletedBallIds, ...header } = record;
    const games = countTo(Math.max(scores.length, details.length)).map((number): Game => {
        const game = {
            ...EMPTY_GAME,
            ...details[number - 1],
            score: scores[number - 1] ?? null,
            strikes: strikes[number - 1] ?? null,
        };
        const fault = findFrameFault(game.frames);
        return fault ? refuseRecord('sessions', record, `game ${number} ${fault}`) : game;
    });
    const session = settleSession({
        ...header,
        games,
        ballIds: [...ballIds, ...deletedBallIds],
        moves: moves.map(fromPart),
        leaves: leaves.map(fromPart),
    });
    const atOdds = games.findIndex((game, index) => isPinByPin(game) && game.score !== gameAt(session, index + 1).score);
    return atOdds < 0 ? session : refuseRecord('sessions', record, `the score of game ${atOdds + 1} does not match its pins`);
}
