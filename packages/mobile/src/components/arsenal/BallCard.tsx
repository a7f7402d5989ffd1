import { byUrgency, COVERSTOCK_LABELS } from '@downlane/shared';
import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useToday } from '../../hooks';
import { layout, SPACE, TYPE } from '../../styles';
import { ballHref } from '../../utils/navigation';
import { AppText, Card, Tag } from '../common';
import { BallPortrait } from '../photos';
import { SERVICE_TAGS } from '../service';
import type { ArsenalBall } from './arrangeBalls';

export const BallCard = memo(function BallCard({ ball, condition }: ArsenalBall): ReactElement {
    const status = byUrgency(condition.checkpoints, useToday())[0]?.status ?? 'ok';
    return (
        <Card onPress={() => router.navigate(ballHref(ball.id))} style={styles.card}>
            <BallPortrait ball={ball} size={62} />
            <View style={styles.names}>
                <AppText variant="title" numberOfLines={2}>
                    {ball.name}
                </AppText>
                <AppText variant="caption">{COVERSTOCK_LABELS[ball.coverstock]}</AppText>
            </View>
            <View style={layout.topRow}>
                <View style={styles.grit}>
                    <AppText variant="figureLarge">{condition.grit}</AppText>
                    <AppText variant="caption" style={styles.unit}>
                        {condition.polished ? 'polished' : 'grit'}
                    </AppText>
                </View>
                <View style={styles.since}>
                    <AppText variant="figureLarge">{condition.gamesSinceResurface}</AppText>
                    <AppText variant="caption" style={styles.unit}>
                        since resurface
                    </AppText>
                </View>
            </View>
            <View style={styles.badge}>
                {ball.retired ? <Tag text="Retired" /> : status !== 'ok' && <Tag {...SERVICE_TAGS[status]} />}
            </View>
        </Card>
    );
});

const styles = StyleSheet.create({
    card: { flexGrow: 1, paddingLeft: SPACE.md, paddingRight: SPACE.xs, paddingVertical: SPACE.md },
    names: { flexGrow: 1, paddingRight: SPACE.xs },
    grit: { flexGrow: 1, minWidth: 48 },
    since: { flexGrow: 1, flexShrink: 1 },
    unit: { fontSize: TYPE.tag.fontSize },
    badge: { position: 'absolute', top: SPACE.sm, right: SPACE.sm },
});
