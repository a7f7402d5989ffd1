import type { Point, Tone } from '../../kit';

export interface DeckPath {
    points: readonly Point[];
    tone?: Tone;
    dashed?: boolean;
}

export interface DeckBall {
    at: Point;
    /** Where it goes after the hit. */
    onward?: readonly Point[];
    /** The direction it arrives from, in degrees to the right of straight. Without it no approach is drawn. */
    entry?: number;
    /** An outline, for a position that is only considered. */
    ghost?: boolean;
    tone?: Tone;
}

export interface DeckTag {
    at: Point;
    text: string;
    /** What its leader points at. */
    to?: Point;
    tone?: Tone;
}

export interface DeckBand {
    boards: readonly [number, number];
    tone?: Tone;
}

export interface DeckNote {
    text: string;
    note: string;
    tone?: Tone;
}
