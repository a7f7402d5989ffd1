import { INK } from '../../kit';

/** A stretch of a bar or column, between two values of its axis. */
export interface Part {
    from: number;
    to: number;
    text?: string;
    color?: string;
    /** The share of its height that is filled, from the bottom. */
    fullness?: number;
}

/** Cuts a part into equal cells that can be counted. */
export function cells(part: Part, size = 1): Part[] {
    return Array.from({ length: (part.to - part.from) / size }, (_, index) => {
        const from = part.from + index * size;
        return { ...part, from, to: from + size };
    });
}

export function isDark(color?: string): boolean {
    return color === INK.rule || color === INK.cobalt;
}
