import { groupBy } from '../basics/collections';
import type { Day } from '../basics/days';
import { poolPinfall, type Pinfall } from './tally';

export interface DatedPinfall extends Pinfall {
    date: Day;
}

export type Period = 'day' | 'month' | 'quarter' | 'year';

const PERIOD_STARTS: Record<Period, (day: Day) => Day> = {
    day: (day) => day,
    month: (day) => `${day.slice(0, 7)}-01`,
    quarter: (day) => {
        const month = Number(day.slice(5, 7));
        return `${day.slice(0, 4)}-${String(month - ((month - 1) % 3)).padStart(2, '0')}-01`;
    },
    year: (day) => `${day.slice(0, 4)}-01-01`,
};

/** The finest period that needs no more than `maxPoints` along the time axis. */
export function readablePeriod(points: readonly DatedPinfall[], maxPoints: number): Period {
    const fits = (period: Period): boolean => new Set(points.map(({ date }) => PERIOD_STARTS[period](date))).size <= maxPoints;
    return (['day', 'month', 'quarter'] as const).find(fits) ?? 'year';
}

/** Oldest first, each dated by the start of its period. */
export function poolByPeriod(points: readonly DatedPinfall[], period: Period): DatedPinfall[] {
    return [...groupBy(points, ({ date }) => PERIOD_STARTS[period](date))]
        .map(([date, parts]) => ({ date, ...poolPinfall(parts) }))
        .sort((a, b) => (a.date < b.date ? -1 : 1));
}
