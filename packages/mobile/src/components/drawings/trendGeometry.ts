import {
    averageOf,
    circles,
    daysBetween,
    dayOf,
    distinctBy,
    formatDay,
    moveTo,
    noonOf,
    PERFECT_GAME,
    type DatedPinfall,
    type Day,
    type DayStyle,
    type Period,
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
    draw: (points: DatedPinfall[], index: number) => { line: string; dots: string };
}

export const TREND_HEIGHT = 160;
export const TREND_MARGIN = { top: 16, right: 16, bottom: 24, left: 34 };

const LABEL_WIDTH = 58;

/** Keeps the ticks that have room, from the right. */
export function withRoom(ticks: Tick[], width: number): Tick[] {
    return ticks.reduceRight<Tick[]>((kept, tick) => (kept[0] && kept[0].at - tick.at < width ? kept : [tick, ...kept]), []);
}

/** Circles, squares, diamonds or triangles, so that series differ by more than their color. */
export function markers(spots: Point[], series: number, r: number): string {
    const d = r * 1.4;
    const outline = [
        null,
        `m${-r} ${-r}h${2 * r}v${2 * r}h${-2 * r}Z`,
        `m0 ${-d}l${d} ${d}l${-d} ${d}l${-d} ${-d}Z`,
        `m0 ${-d}l${d} ${d + r}h${-2 * d}Z`,
    ][series];
    return outline ? spots.map((spot) => moveTo(spot) + outline).join('') : circles(spots, r);
}

function tickStyle(days: number, period: Period): DayStyle {
    if (days > 900) return 'year';
    return days > 150 || period !== 'day' ? 'shortMonth' : 'short';
}

/** Scales that hold every one of the points, of which there must be some. */
export function trendGeometry(points: DatedPinfall[], period: Period, width: number): TrendGeometry {
    const days = points.map(({ date }) => date).sort();
    const [first = '', last = first] = [days[0], days.at(-1)];
    const averages = points.map((point) => averageOf(point) ?? 0);

    const x = scaleTime([noonOf(first), noonOf(last)], [TREND_MARGIN.left + 12, width - TREND_MARGIN.right - 6]);
    const y = scaleLinear(
        [Math.max(0, Math.min(...averages) - 3), Math.min(PERFECT_GAME, Math.max(...averages) + 3)],
        [TREND_HEIGHT - TREND_MARGIN.bottom, TREND_MARGIN.top]
    ).nice(3);
    const xOf = (day: Day): number => x(noonOf(day));
    const style = tickStyle(daysBetween(first, last), period);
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
        draw(series, index) {
            const spots = series.map((point): Point => ({ x: xOf(point.date), y: y(averageOf(point) ?? 0) }));
            return {
                line:
                    line<Point>(
                        (spot) => spot.x,
                        (spot) => spot.y
                    )(spots) ?? '',
                dots: markers(spots, index, spots.length > 20 ? 2 : 3),
            };
        },
    };
}
