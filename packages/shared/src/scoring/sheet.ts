import { isSplit } from '../pins/leaves';
import { deliveriesOf, FRAMES_PER_GAME, frameInPlay, nextTurn, type Delivery, type Frame, type Shot } from './frames';

export interface Mark {
    /** X, /, -, F or a digit. */
    symbol: string;
    split: boolean;
}

export interface SheetFrame {
    marks: Mark[];
    /** The running score, once the frame and its bonus balls are known. */
    total: number | null;
}

export interface SpareAttempt {
    pins: number[];
    ballId: string | null;
    converted: boolean;
}

export interface Sheet {
    /** Always ten. */
    frames: SheetFrame[];
    /** Null until the game is over. */
    score: number | null;
    strikes: number;
    /** Fresh racks thrown at: 10 to 12 in a whole game. */
    racks: number;
    attempts: SpareAttempt[];
}

function markOf({ turn, shot, felled }: Delivery): Mark {
    if (shot.foul) return { symbol: 'F', split: false };
    if (shot.standing.length === 0) return { symbol: turn.freshRack ? 'X' : '/', split: false };
    return { symbol: felled === 0 ? '-' : String(felled), split: turn.freshRack && isSplit(shot.standing) };
}

/** A frame with a strike or spare is worth three balls counted from its first, and any other frame two. */
function frameValue(ballsFromFrame: readonly Delivery[]): number | null {
    const marked = ballsFromFrame.slice(0, 2).some(({ shot }) => shot.standing.length === 0);
    const count = marked ? 3 : 2;
    return ballsFromFrame.length < count ? null : ballsFromFrame.slice(0, count).reduce((sum, { felled }) => sum + felled, 0);
}

export function scoreSheet(frames: readonly Frame[]): Sheet {
    const byFrame = Array.from({ length: FRAMES_PER_GAME }, (_, index) => deliveriesOf(frames[index] ?? [], index + 1));
    const deliveries = byFrame.flat();
    const firstBalls = deliveries.filter(({ turn }) => turn.freshRack);

    let total: number | null = 0;
    const sheetFrames = byFrame.map((balls, index): SheetFrame => {
        const value = frameValue(byFrame.slice(index).flat());
        total = total === null || value === null ? null : total + value;
        return { marks: balls.map(markOf), total };
    });

    return {
        frames: sheetFrames,
        score: total,
        strikes: firstBalls.filter(({ shot }) => shot.standing.length === 0).length,
        racks: firstBalls.length,
        attempts: deliveries
            .filter(({ turn }) => !turn.freshRack)
            .map(({ turn, shot }) => ({ pins: [...turn.standing], ballId: shot.ballId, converted: shot.standing.length === 0 })),
    };
}

/** The frames with one more ball. A finished game takes none. */
export function withShot(frames: readonly Frame[], shot: Shot): Frame[] {
    const last = frames.at(-1);
    if (last && nextTurn(last, frames.length)) return [...frames.slice(0, -1), [...last, shot]];
    return frames.length < FRAMES_PER_GAME ? [...frames, [shot]] : [...frames];
}

/** The score if every ball from here on clears the deck. */
export function bestPossibleScore(frames: readonly Frame[]): number {
    if (frameInPlay(frames) === null) return scoreSheet(frames).score ?? 0;
    return bestPossibleScore(withShot(frames, { standing: [], foul: false, ballId: null }));
}
