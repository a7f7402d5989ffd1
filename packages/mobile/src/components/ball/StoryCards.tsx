import {
    averageOf,
    describePinfall,
    FINISHING_TYPES,
    formatAverage,
    PERFECT_GAME,
    plural,
    poolByPeriod,
    poolPinfall,
    readablePeriod,
} from '@downlane/shared';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { BallHistory } from '../../state';
import { layout } from '../../styles';
import { AppText, Card, Meter } from '../common';
import { TrendChart } from '../drawings';

interface StoryCardsProps {
    color: string;
    history: BallHistory;
}

const MAX_POINTS = 40;

export function StoryCards({ color, history: { story, lineage } }: StoryCardsProps): ReactElement {
    const { scores, byAge } = story;
    if (scores.length === 0) {
        return (
            <Card title="Scores">
                <AppText variant="caption">No session lists this ball in a scored game yet.</AppText>
            </Card>
        );
    }

    const period = readablePeriod(scores, MAX_POINTS);
    const summary = describePinfall(poolPinfall(scores));
    const marks = lineage
        .filter(({ type }) => FINISHING_TYPES.includes(type))
        .map(({ date, grit }) => ({ date, text: String(grit ?? 'polish') }));
    return (
        <>
            <Card title={`Scores by ${period}`}>
                <AppText variant="caption">
                    {summary}.{marks.length > 0 && ' Upright marks are surface changes.'}
                </AppText>
                <TrendChart
                    period={period}
                    label={`Average by ${period}: ${summary}`}
                    series={[{ color, points: poolByPeriod(scores, period) }]}
                    marks={marks}
                />
            </Card>
            <Card title="Average by surface age">
                {byAge.map((band) => (
                    <View key={band.label} style={layout.row}>
                        <AppText variant="caption" style={styles.band}>
                            {band.label}
                        </AppText>
                        <View style={layout.fill}>
                            <Meter share={(averageOf(band) ?? 0) / PERFECT_GAME} color={color} />
                        </View>
                        <AppText variant="figure" style={styles.average}>
                            {formatAverage(band)}
                        </AppText>
                        <AppText variant="caption" style={styles.sample}>
                            {plural(band.games, 'game')}
                        </AppText>
                    </View>
                ))}
            </Card>
        </>
    );
}

const styles = StyleSheet.create({
    band: { minWidth: 94 },
    average: { minWidth: 42, textAlign: 'right' },
    sample: { minWidth: 62 },
});
