import { dotted } from '../basics/text';
import { RACK, sortPins, type Pins } from './rack';

const NICKNAMES: Record<string, readonly string[]> = {
    Sleeper: ['2-8', '3-9'],
    Bucket: ['2-4-5-8', '3-5-6-9'],
    'Picket fence': ['1-2-4-7', '1-3-6-10'],
    Washout: ['1-2-4-10', '1-2-10', '1-3-6-7', '1-3-7'],
    'Baby split': ['3-10', '2-7'],
    'Baby split with company': ['3-9-10', '2-7-8'],
    'Fit split': ['4-5', '9-10', '5-6', '7-8'],
    'Dime store': ['5-10', '5-7'],
    'Sour apple': ['5-7-10'],
    Cincinnati: ['8-10', '7-9'],
    'Christmas tree': ['3-7-10', '2-7-10'],
    Bedposts: ['7-10'],
    'Big four': ['4-6-7-10'],
    'Greek church': ['4-6-7-9-10', '4-6-7-8-10'],
    'Full rack': ['1-2-3-4-5-6-7-8-9-10'],
};

/** A leave is known by its pins in numeric order: "3-6-10". */
export function leaveName(pins: Pins): string {
    return sortPins(pins).join('-');
}

export function pinsOfLeave(name: string): number[] {
    return name.split('-').map(Number);
}

function leaveNickname(pins: Pins): string | null {
    const name = leaveName(pins);
    return Object.entries(NICKNAMES).find(([, leaves]) => leaves.includes(name))?.[0] ?? null;
}

/** The head pin is down, and so is a pin between the standing ones or just ahead of two that stand side by side. */
export function isSplit(pins: Pins): boolean {
    if (pins.length < 2 || pins.includes(1)) return false;
    const standing = RACK.filter(({ pin }) => pins.includes(pin));
    const stands = (row: number, column: number): boolean => standing.some((place) => place.row === row && place.column === column);

    const columns = new Set(standing.map(({ column }) => column));
    const hasGap = Math.max(...columns) - Math.min(...columns) + 1 > columns.size;
    return hasGap || standing.some(({ row, column }) => stands(row, column + 2) && !stands(row - 1, column + 1));
}

/** "10 pin", or "3-10 · Baby split". */
export function describeLeave(pins: Pins): string {
    if (pins.length === 1) return `${leaveName(pins)} pin`;
    return dotted(leaveName(pins), leaveNickname(pins) ?? (isSplit(pins) && 'Split'));
}

export type LeaveKind = 'single' | 'multiple' | 'split';

export function leaveKind(pins: Pins): LeaveKind {
    if (pins.length === 1) return 'single';
    return isSplit(pins) ? 'split' : 'multiple';
}
