import { CENTER_BOARD, clamp } from '@downlane/shared';
import type { Range } from '../lanePlan';

/** The relative height of the oil on each board, with 100 in the middle of a sample pattern. */
export type Profile = (board: number) => number;

/** From the heights on boards 1-2, 3-7, 8-12, 13-17 and 18-22, mirrored about the centre. */
export function banded(heights: readonly number[]): Profile {
    return (board) => heights.at(-1 - Math.round(Math.abs(board - CENTER_BOARD) / 5)) ?? 0;
}

export function scaled(profile: Profile, factor: number): Profile {
    return (board) => profile(board) * factor;
}

/** Wears a rounded trough into the boards, taking `share` of the oil at its deepest. */
export function worn(profile: Profile, [first, last]: Range, share: number): Profile {
    return (board) => {
        const offCentre = (2 * board - first - last) / (last - first + 2);
        return profile(board) * (1 - share * Math.max(0, 1 - offCentre ** 2));
    };
}

/** Climbs evenly from nearly dry to full height between two boards. */
export function ramp([dry, wet]: Range): Profile {
    return (board) => 10 + 90 * clamp((board - dry) / (wet - dry), 0, 1);
}

export const HOUSE = banded([5, 10, 45, 90, 100]);
export const CHALLENGE = banded([10, 20, 55, 90, 100]);
export const SPORT = banded([20, 40, 70, 95, 100]);
