import { dotted, formatDay, NO_FIGURE, seriesOf } from '@downlane/shared';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBalls } from '../../hooks';
import type { SessionSummary } from '../../state';
import { layout, SPACE } from '../../styles';
import { AppText, Card, Dot } from '../common';
import { SessionTypeTag } from './SessionTypeTag';

interface SessionCardProps {
    session: SessionSummary;
    onOpen: (id: string) => void;
}

export const SessionCard = memo(function SessionCard({ session, onOpen }: SessionCardProps): ReactElement {
    const balls = session.ballIds.map(useBalls().tag);
    const scored = session.games.filter(({ score }) => score !== null).length;
    return (
        <Card onPress={() => onOpen(session.id)} style={styles.card}>
            <View style={layout.topRow}>
                <View style={layout.fill}>
                    <AppText variant="title" numberOfLines={1}>
                        {session.venue}
                    </AppText>
                    <AppText variant="caption" numberOfLines={1}>
                        {dotted(formatDay(session.date, 'weekday'), session.league)}
                    </AppText>
                </View>
                <SessionTypeTag type={session.type} />
            </View>
            <View style={layout.row}>
                <AppText variant={scored > 0 ? 'figureLarge' : 'body'} ink={scored > 0 ? 'text' : 'muted'} style={layout.fill}>
                    {scored > 0 ? session.games.map(({ score }) => score ?? NO_FIGURE).join('   ') : 'No scores'}
                </AppText>
                {scored > 1 && <AppText variant="caption">{seriesOf(session.games)} series</AppText>}
            </View>
            {balls.length > 0 && (
                <View style={styles.balls}>
                    {balls.slice(0, 8).map(({ color }, index) => (
                        <Dot key={index} color={color} />
                    ))}
                    <AppText variant="caption" numberOfLines={1} style={layout.fill}>
                        {balls.map(({ name }) => name).join(', ')}
                    </AppText>
                </View>
            )}
        </Card>
    );
});

const styles = StyleSheet.create({
    card: { gap: SPACE.xs, paddingVertical: SPACE.md },
    balls: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
});
