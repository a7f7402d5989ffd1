import type { DatedPinfall, Day, Period } from '@downlane/shared';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { useMeasured } from '../../hooks';
import { useAppTheme } from '../../styles';
import { AxisLabel } from './AxisLabel';
import { TREND_HEIGHT, TREND_MARGIN, trendGeometry, withRoom } from './trendGeometry';

export interface TrendSeries {
    color: string;
    points: DatedPinfall[];
}

interface TrendChartProps {
    label: string;
    period: Period;
    series: TrendSeries[];
    /** Dated events to flag on the time axis, oldest first. */
    marks?: { date: Day; text: string }[];
}

/** More marks than this become short ticks, so that they do not hide the line. */
const MAX_FULL_MARKS = 12;
const MARK_LABEL_WIDTH = 34;

export function TrendChart({ label, period, series, marks = [] }: TrendChartProps): ReactElement {
    const { ink } = useAppTheme();
    const [size, handleLayout] = useMeasured();
    const width = size?.width ?? 0;
    const { rows, columns, xOf, draw } = trendGeometry(
        series.flatMap(({ points }) => points),
        period,
        width
    );

    const floor = TREND_HEIGHT - TREND_MARGIN.bottom;
    const flags = marks
        .map(({ date, text }) => ({ at: Math.min(xOf(date), width - TREND_MARGIN.right), text }))
        .filter(({ at }) => at >= TREND_MARGIN.left);
    const crowded = flags.length > MAX_FULL_MARKS;
    return (
        <View accessible role="img" aria-label={label} onLayout={handleLayout} style={{ height: TREND_HEIGHT }}>
            {size && (
                <Svg width={width} height={TREND_HEIGHT}>
                    <Path d={rows.map(({ at }) => `M${TREND_MARGIN.left} ${at}H${width}`).join('')} stroke={ink.rule} />
                    <Path
                        d={flags.map(({ at }) => `M${at} ${floor}V${crowded ? floor - 7 : TREND_MARGIN.top}`).join('')}
                        stroke={ink.accent}
                        strokeWidth={1.5}
                        strokeDasharray={crowded ? undefined : '3 3'}
                    />
                    {rows.map(({ at, text }) => (
                        <AxisLabel key={text} x={TREND_MARGIN.left - 8} y={at} anchor="end" text={text} />
                    ))}
                    {columns.map(({ at, text }) => (
                        <AxisLabel key={text} x={at} y={floor + 14} text={text} />
                    ))}
                    {!crowded &&
                        withRoom(flags, MARK_LABEL_WIDTH).map(({ at, text }) => <AxisLabel key={at} x={at} y={6} text={text} />)}
                    {series.map(({ color, points }, index) => {
                        const { line, dots } = draw(points, index);
                        return (
                            <G key={index}>
                                <Path d={line} fill="none" stroke={color} strokeWidth={2} strokeLinejoin="round" />
                                <Path d={dots} fill={color} />
                            </G>
                        );
                    })}
                </Svg>
            )}
        </View>
    );
}
