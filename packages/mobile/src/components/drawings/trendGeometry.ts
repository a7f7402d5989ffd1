import {
    averageOf,
    circles,
    daysBetween,
    dayOf,
    distinctBy,
    formatDay,
    noonOf,
    type DatedPinfall,
    type Day,
    type Point,
} from '@downlane/shared';
import { scaleLinear, scaleTime } from 'd3-scale';
import { line } from 'd3-shape';

export interface Tick {
    at: number;
    text: string;
}

export interface TrendGeometry {
    rows: Tick[];
    columns: Tick[];
    xOf: (day: Day) => number;
    draw: (points: DatedPinfall[]) => { line: string; dots: string };
}

export const TREND_HEIGHT = 160;
export const TREND_MARGIN = { top: 16, right: 16, bottom: 24, left: 34 };

const LABEL_WIDTH = 58;

/** Keeps the ticks that have room, from the right. */
export function withRoom(ticks: Tick[], width: number): Tick[] {
    return ticks.reduceRight<Tick[]>((kept, tick) => (kept[0] && kept[0].at - tick.at < width ? kept : [tick, ...kept]), []);
}

function tickStyle(days: number): Parameters<typeof formatDay>[1] {
    if (days > 900) return 'year';
    return days > 120 ? 'shortMonth' : 'short';
}

/** Scales that hold every one of the points, of which there must be some. */
export function trendGeometry(points: DatedPinfall[], width: number): TrendGeometry {
    const days = points.map(({ date }) => date).sort();
    const [first = '', last = first] = [days[0], days.at(-1)];
    const averages = points.map((point) => averageOf(point) ?? 0);

    const x = scaleTime([noonOf(first), noonOf(last)], [TREND_MARGIN.left + 12, width - TREND_MARGIN.right - 6]);
    const y = scaleLinear(
        [Math.max(0, Math.min(...averages) - 3), Math.min(300, Math.max(...averages) + 3)],
        [TREND_HEIGHT - TREND_MARGIN.bottom, TREND_MARGIN.top]
    ).nice(3);
    const xOf = (day: Day): number => x(noonOf(day));
    const style = tickStyle(daysBetween(first, last));
    const columnDays = [first, ...x.ticks(5).map(dayOf)];

    return {
        xOf,
        rows: y.ticks(3).map((score) => ({ at: y(score), text: String(score) })),
        columns: withRoom(
            distinctBy(
                columnDays.map((day) => ({ at: xOf(day), text: formatDay(day, style) })),
                ({ text }) => text
            ),
            LABEL_WIDTH
        ),
        draw(series) {
            const spots = series.map((point): Point => ({ x: xOf(point.date), y: y(averageOf(point) ?? 0) }));
            return {
                line:
                    line<Point>(
                        (spot) => spot.x,
                        (spot) => spot.y
                    )(spots) ?? '',
                dots: circles(spots, spots.length > 20 ? 2 : 3),
            };
        },
    };
}
