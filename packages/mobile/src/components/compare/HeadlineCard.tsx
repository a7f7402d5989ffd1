import { formatAverage, formatSpareRate, formatStrikeRate, NO_FIGURE, plural, poolSpares, type Comparison } from '@downlane/shared';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Figure, TextAction } from '../common';
import { useOpenFigure } from './useOpenFigure';

interface HeadlineCardProps {
    comparison: Comparison;
}

export function HeadlineCard({ comparison: { filter, games, leaves } }: HeadlineCardProps): ReactElement {
    const openFigure = useOpenFigure();
    const spares = poolSpares(leaves);
    const count = plural(games.games, 'game');
    return (
        <Card
            title={count}
            action={
                <TextAction
                    text="See sessions"
                    onPress={() => openFigure('Matching sessions', count, { filter, counts: 'both' })}
                />
            }
        >
            <View style={styles.figures}>
                <Figure small value={formatAverage(games)} caption="average" style={styles.figure} />
                <Figure small value={games.high ?? NO_FIGURE} caption="high game" style={styles.figure} />
                <Figure
                    small
                    value={formatStrikeRate(games)}
                    caption="strikes"
                    sample={plural(games.strikeGames, 'game')}
                    style={styles.figure}
                />
                <Figure
                    small
                    value={formatSpareRate(spares)}
                    caption="spares"
                    sample={plural(spares.attempts, 'attempt')}
                    style={styles.figure}
                />
            </View>
        </Card>
    );
}

const styles = StyleSheet.create({
    figures: { flexDirection: 'row', flexWrap: 'wrap' },
    figure: { flexGrow: 1 },
});
