import { FULL_RACK, type Pins } from '../pins/rack';

export const FRAMES_PER_GAME = 10;
export const PERFECT_GAME = 300;

/** One ball thrown. After a foul every pin it faced counts as standing. */
export interface Shot {
    standing: number[];
    foul: boolean;
    ballId: string | null;
}

export type Frame = Shot[];

/** What a ball is thrown at. */
export interface Turn {
    standing: Pins;
    /** The first ball at this rack. Ten pins standing after a gutter ball are a leave, not a fresh rack. */
    freshRack: boolean;
    /** The tenth frame's third ball: whatever it leaves gets no attempt. */
    fillBall: boolean;
}

export interface Delivery {
    turn: Turn;
    shot: Shot;
    felled: number;
}

const FIRST_TURN: Turn = { standing: FULL_RACK, freshRack: true, fillBall: false };

/** The next ball of a frame (numbered from 1), or null when the frame is over. */
export function nextTurn(frame: Frame, frameNumber: number): Turn | null {
    const shot = frame.at(-1);
    if (!shot) return FIRST_TURN;
    const turn = nextTurn(frame.slice(0, -1), frameNumber);
    if (!turn) return null;

    const marked = frame.some(({ standing }) => standing.length === 0);
    const ballsAfterMark = frameNumber === FRAMES_PER_GAME ? 3 : 1;
    if (frame.length >= (marked ? ballsAfterMark : 2)) return null;

    const cleared = shot.standing.length === 0;
    return { standing: cleared ? FULL_RACK : shot.standing, freshRack: cleared, fillBall: frame.length === 2 };
}

/** Each shot of a frame beside what it was thrown at. Shots past the end of the frame are left out. */
export function deliveriesOf(frame: Frame, frameNumber: number): Delivery[] {
    return frame.flatMap((shot, index) => {
        const turn = nextTurn(frame.slice(0, index), frameNumber);
        return turn ? [{ turn, shot, felled: turn.standing.length - shot.standing.length }] : [];
    });
}

export function deliveriesIn(frames: readonly Frame[]): Delivery[] {
    return frames.flatMap((frame, index) => deliveriesOf(frame, index + 1));
}

/** The frame that the next ball belongs to, or null when the game is over. */
export function frameInPlay(frames: readonly Frame[]): number | null {
    const last = frames.at(-1);
    if (last && nextTurn(last, frames.length)) return frames.length;
    return frames.length < FRAMES_PER_GAME ? frames.length + 1 : null;
}

/** Why these frames cannot have been bowled, or null when they can. */
export function findFrameFault(frames: readonly Frame[]): string | null {
    if (frames.length > FRAMES_PER_GAME) return 'has more than ten frames';
    for (const [index, frame] of frames.entries()) {
        const number = index + 1;
        const deliveries = deliveriesOf(frame, number);
        if (deliveries.length < frame.length) return `has too many balls in frame ${number}`;
        if (frame.length === 0 || (number < frames.length && nextTurn(frame, number))) return `lacks a ball in frame ${number}`;
        if (deliveries.some(({ turn, shot }) => shot.standing.some((pin) => !turn.standing.includes(pin)))) {
            return `has a fallen pin standing again in frame ${number}`;
        }
        if (deliveries.some(({ shot, felled }) => shot.foul && felled > 0)) return `counts pins on a foul in frame ${number}`;
    }
    return null;
}
