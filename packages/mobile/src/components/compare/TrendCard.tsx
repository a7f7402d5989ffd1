import { describePinfall, groupBy, poolByPeriod, poolPinfall, readablePeriod, type Comparison } from '@downlane/shared';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBalls } from '../../hooks';
import { layout, SPACE, useAppTheme } from '../../styles';
import { AppText, Card } from '../common';
import { SeriesKey, TrendChart } from '../drawings';

interface TrendCardProps {
    comparison: Comparison;
}

const MAX_POINTS = 18;

export function TrendCard({ comparison: { trend } }: TrendCardProps): ReactElement | null {
    const { ink } = useAppTheme();
    const { tag } = useBalls();
    if (trend.length === 0) return null;

    const period = readablePeriod(trend, MAX_POINTS);
    const series = [...groupBy(trend, ({ ballId }) => ballId)].map(([ballId, days]) => {
        const { name, color } = ballId ? tag(ballId) : { name: 'All games', color: ink.primary };
        const points = poolByPeriod(days, period);
        return { name, color, points };
    });
    const summary = series.map(({ name, points }) => `${name}, ${describePinfall(poolPinfall(points))}`).join('; ');
    return (
        <Card title={`Average by ${period}`}>
            <TrendChart period={period} label={`Line chart: ${summary}`} series={series} />
            <View style={[layout.wrap, styles.legend]}>
                {series.map(({ name, color }, index) => (
                    <View key={index} style={styles.entry}>
                        <SeriesKey index={index} color={color} />
                        <AppText variant="caption">{name}</AppText>
                    </View>
                ))}
            </View>
        </Card>
    );
}

const styles = StyleSheet.create({
    legend: { columnGap: SPACE.md },
    entry: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
});
