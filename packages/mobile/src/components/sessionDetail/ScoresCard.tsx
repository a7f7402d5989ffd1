import { describeSetting, dotted, formatAverage, formatStrikeRate, NO_FIGURE, plural } from '@downlane/shared';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWording } from '../../hooks';
import type { SessionReport } from '../../state';
import { layout, RADIUS, SPACE, useAppTheme } from '../../styles';
import { AppText, Card, Figure } from '../common';
import { SessionTypeTag } from '../sessions';

interface ScoresCardProps {
    report: SessionReport;
}

export function ScoresCard({ report: { session, tally } }: ScoresCardProps): ReactElement {
    const { ink } = useAppTheme();
    const setting = describeSetting(session, useWording());
    const rates = dotted(
        tally.games > 0 ? `${formatAverage(tally)} average` : 'No scores recorded.',
        tally.strikeGames > 0 && `${formatStrikeRate(tally)} strikes over ${plural(tally.strikeGames, 'game')}`
    );
    return (
        <Card>
            <View>
                <View style={layout.topRow}>
                    <AppText variant="title" style={layout.fill}>
                        {session.venue}
                    </AppText>
                    <SessionTypeTag type={session.type} />
                </View>
                {setting !== '' && <AppText variant="caption">{setting}</AppText>}
            </View>
            {tally.games > 0 && (
                <View style={styles.scores}>
                    {session.games.map(({ score }, index) => (
                        <Figure key={index} value={score ?? NO_FIGURE} caption={`game ${index + 1}`} style={styles.score} />
                    ))}
                    <Figure onNavy value={tally.pins} caption="series" style={[styles.score, { backgroundColor: ink.plate }]} />
                </View>
            )}
            <AppText variant="caption">{rates}</AppText>
        </Card>
    );
}

const styles = StyleSheet.create({
    scores: { flexDirection: 'row', flexWrap: 'wrap' },
    score: { width: '25%', paddingVertical: SPACE.xs, borderRadius: RADIUS.card },
});
