import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

/** A local calendar day, `YYYY-MM-DD`. It has no time zone, and sorts as text. */
export type Day = string;

const DAY_STYLES = {
    short: 'MMM d',
    long: 'MMM d, yyyy',
    weekday: 'EEE, MMM d',
    full: 'EEE, MMM d, yyyy',
    month: 'MMMM yyyy',
    shortMonth: 'MMM ’yy',
    year: 'yyyy',
    record: 'd MMM yyyy',
} as const;

export type DayStyle = keyof typeof DAY_STYLES;

export function dayOf(instant: Date): Day {
    return format(instant, 'yyyy-MM-dd');
}

export function today(): Day {
    return dayOf(new Date());
}

/** Noon, which no clock change moves to another day. */
export function noonOf(day: Day): Date {
    return parseISO(`${day}T12:00`);
}

export function daysBetween(earlier: Day, later: Day): number {
    return differenceInCalendarDays(noonOf(later), noonOf(earlier));
}

export function formatDay(day: Day, style: DayStyle = 'long'): string {
    return format(noonOf(day), DAY_STYLES[style]);
}

/** Leaves out the year while the day is near enough to `from` to be unmistakable. */
export function formatDayNear(day: Day, from: Day): string {
    return formatDay(day, Math.abs(daysBetween(day, from)) < 180 ? 'short' : 'long');
}
