/** Seeded, made-up bowling, for the sample season and the benchmark. */
import {
    byFrame,
    frameInPlay,
    isSplit,
    nextTurn,
    pinsOfLeave,
    wearOf,
    withShot,
    newEvent,
    type Frame,
    type Move,
    type Session,
    type Shot,
    type SurfaceEvent,
    type Turn,
} from '@downlane/shared';
import { randomLcg } from 'd3-random';

export interface Dice {
    chance: (probability: number) => boolean;
    /** Both ends included. */
    between: (min: number, max: number) => number;
    pick: <T>(items: readonly T[]) => T;
}

export interface Bowler {
    strikeRate: number;
    spareBallId: string;
}

const LEAVE_WEIGHTS: Record<string, number> = {
    ...{ '10': 30, '7': 7, '4': 8, '2': 4, '6': 3, '9': 3, '8': 2, '5': 2, '3': 1 },
    ...{ '3-6-10': 7, '6-10': 5, '2-8': 4, '4-7': 3, '2-4-5': 3, '3-6': 2, '2-4-5-8': 2, '1-2-4': 2, '3-6-9-10': 1, '1-2-4-10': 1 },
    ...{ '3-10': 3, '4-9': 1, '7-10': 1, '2-10': 1, '6-7-10': 1, '4-6-7-10': 1, '2-8-10': 1, '5-7': 1 },
};
const LEAVES = Object.entries(LEAVE_WEIGHTS).flatMap(([leave, weight]) => Array<string>(weight).fill(leave));

export function seededDice(seed: number): Dice {
    const random = randomLcg(seed);
    const between: Dice['between'] = (min, max) => min + Math.floor(random() * (max - min + 1));
    return { between, chance: (probability) => random() < probability, pick: (items) => items[between(0, items.length - 1)]! };
}

export function anyLanePair(dice: Dice): string {
    const right = 2 * dice.between(3, 9);
    return `${right - 1}-${right}`;
}

function spareShot(dice: Dice, { standing }: Turn, ballId: string | null): Shot {
    const made = dice.chance(isSplit(standing) ? 0.15 : 0.98 - 0.11 * standing.length);
    return { standing: made ? [] : standing.slice(-1), foul: false, ballId };
}

/** A whole game, each first ball thrown with the ball of the move in force. */
export function bowlGame(dice: Dice, { strikeRate, spareBallId }: Bowler, game: number, moves: Move[]): Frame[] {
    let frames: Frame[] = [];
    for (let frame = frameInPlay(frames); frame !== null; frame = frameInPlay(frames)) {
        const moment = { game, frame };
        const ballId = moves.findLast((move) => byFrame(move, moment) <= 0)?.ballId ?? null;
        const turn = nextTurn(frames[frame - 1] ?? [], frame);
        const shot =
            turn && !turn.freshRack
                ? spareShot(dice, turn, turn.standing.includes(10) ? spareBallId : ballId)
                : { standing: dice.chance(strikeRate) ? [] : pinsOfLeave(dice.pick(LEAVES)), foul: false, ballId };
        frames = withShot(frames, shot);
    }
    return frames;
}

/** The opening line, and then moves inside spread over the games. With a second ball, the last move changes to it. */
export function followTransition(dice: Dice, opening: Move, count: number, games: number, secondBallId?: string): Move[] {
    const moves = [opening];
    const stretch = Math.floor((games * 10) / count);
    for (let index = 1, last = opening; index < count; index++) {
        const shot = index * stretch + dice.between(-2, Math.min(stretch - 3, 4));
        const [feet, target] = dice.pick([
            [2, 1],
            [2, 1],
            [1, 1],
            [3, 2],
        ] as const);
        const changesBall = secondBallId !== undefined && index === count - 1;
        last = {
            ...last,
            game: Math.floor(shot / 10) + 1,
            frame: (shot % 10) + 1,
            ballId: changesBall ? secondBallId : last.ballId,
            feetBoard: last.feetBoard + feet,
            targetBoard: last.targetBoard + target,
            breakpointBoard: (last.breakpointBoard ?? 8) + target - 1,
            reason: changesBall ? 'carry' : 'transition',
            result: dice.pick([null, null, 'Flush again', 'Still a touch high', 'Carried the corners']),
        };
        moves.push(last);
    }
    return moves;
}

export function wearEvents(session: Session): SurfaceEvent[] {
    return [...wearOf(session)].map(([ballId, games]) => ({
        ...newEvent(`${session.id}-${ballId}`, ballId, 'games-played', session.date),
        games,
        sessionId: session.id,
    }));
}
