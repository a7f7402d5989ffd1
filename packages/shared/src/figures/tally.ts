import { sumBy } from '../basics/collections';
import { plural } from '../basics/text';

/** Sums are kept whole and divided only for display, so figures pool over games. */
export interface Pinfall {
    games: number;
    pins: number;
}

export interface GameTally extends Pinfall {
    high: number | null;
    strikes: number;
    racks: number;
    /** Games with strikes logged, and those among them whose racks were not counted. */
    strikeGames: number;
    estimatedGames: number;
}

export interface SpareTally {
    attempts: number;
    made: number;
}

export interface LeaveTally extends SpareTally {
    leave: string;
}

export type Tally = GameTally & SpareTally;

export const NO_FIGURE = '–';
export const NO_GAMES: GameTally = { games: 0, pins: 0, high: null, strikes: 0, racks: 0, strikeGames: 0, estimatedGames: 0 };
export const NO_SPARES: SpareTally = { attempts: 0, made: 0 };

export function poolPinfall(parts: readonly Pinfall[]): Pinfall {
    return { games: sumBy(parts, ({ games }) => games), pins: sumBy(parts, ({ pins }) => pins) };
}

export function poolSpares(parts: readonly SpareTally[]): SpareTally {
    return { attempts: sumBy(parts, ({ attempts }) => attempts), made: sumBy(parts, ({ made }) => made) };
}

export function averageOf({ games, pins }: Pinfall): number | null {
    return games === 0 ? null : Math.round((pins * 10) / games) / 10;
}

export function formatAverage(pinfall: Pinfall): string {
    return averageOf(pinfall)?.toFixed(1) ?? NO_FIGURE;
}

export function describePinfall(pinfall: Pinfall): string {
    return pinfall.games === 0 ? 'no scored games' : `${formatAverage(pinfall)} over ${plural(pinfall.games, 'game')}`;
}

function formatPercent(part: number, whole: number): string {
    return whole === 0 ? NO_FIGURE : `${Math.round((part * 100) / whole)}%`;
}

/** "~55%" when it rests on typed games, whose racks are estimated. */
export function formatStrikeRate({ strikes, racks, estimatedGames }: GameTally): string {
    return `${estimatedGames > 0 ? '~' : ''}${formatPercent(strikes, racks)}`;
}

export function formatSpareRate({ made, attempts }: SpareTally): string {
    return formatPercent(made, attempts);
}

export function formatAttempts({ made, attempts }: SpareTally): string {
    return `${made} of ${plural(attempts, 'attempt')}`;
}
