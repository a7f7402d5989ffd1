import { correctFrame, currentTurn, framesOnSheet } from '@downlane/shared';
import { router } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAction, useFinishNight, useIsTablet, useServices } from '../../hooks';
import type { LiveView } from '../../state';
import { layout, RADIUS, SPACE, useAppTheme } from '../../styles';
import { sessionHref } from '../../utils/navigation';
import { Card, Screen, TextAction } from '../common';
import { LastVisit, MovesCard, Scoreboard } from '../sessions';
import { FramePad } from './FramePad';
import { GameOverPad } from './GameOverPad';
import { GameTabs } from './GameTabs';
import { LineCard } from './LineCard';
import { useEntries } from './useEntries';

interface LiveNightProps {
    live: LiveView;
}

export function LiveNight({ live }: LiveNightProps): ReactElement {
    const { ink } = useAppTheme();
    const { bottom } = useSafeAreaInsets();
    const { stayAwake } = useServices();
    const { enter } = useEntries();
    const tablet = useIsTablet();
    const finishNight = useFinishNight();
    useEffect(stayAwake, [stayAwake]);

    const { night } = live.shown;
    const { session } = night;
    const turn = currentTurn(night);

    const handleFinish = useAction(async () => {
        router.dismissTo((await finishNight(session)) ? sessionHref(session.id) : '/sessions');
    });

    return (
        <Screen
            title={session.league ?? session.venue}
            parent="/sessions"
            actions={
                <View style={styles.finish}>
                    <TextAction text="Finish" ink="onNavy" onPress={handleFinish} />
                </View>
            }
        >
            <View style={[layout.fill, tablet && styles.sideBySide]}>
                <ScrollView style={tablet ? layout.fill : styles.sheet} contentContainerStyle={styles.context}>
                    <GameTabs night={night} />
                    <Scoreboard
                        frames={framesOnSheet(night)}
                        current={turn?.frame}
                        onFramePress={(frame) => enter((now) => correctFrame(now, frame))}
                    />
                    <LineCard night={night} lastMoves={live.lastVisit?.moves} />
                    {live.lastVisit && (
                        <Card>
                            <LastVisit session={live.lastVisit} />
                        </Card>
                    )}
                    {tablet && <MovesCard session={session} earlier={live.lastVisit} />}
                </ScrollView>
                <View
                    style={[
                        styles.pad,
                        tablet ? styles.rail : styles.tray,
                        { paddingBottom: bottom + SPACE.md, backgroundColor: ink.card, borderColor: ink.rule },
                    ]}
                >
                    {turn ? <FramePad live={live} turn={turn} /> : <GameOverPad timeline={live.shown} />}
                </View>
            </View>
        </Screen>
    );
}

const styles = StyleSheet.create({
    finish: { marginRight: SPACE.sm },
    sideBySide: { flexDirection: 'row' },
    sheet: { flexBasis: 222, flexShrink: 0 },
    context: { gap: SPACE.sm - 2, paddingHorizontal: SPACE.md, paddingVertical: SPACE.xs },
    pad: { gap: SPACE.xs, paddingHorizontal: SPACE.md, justifyContent: 'flex-end' },
    tray: {
        flex: 100,
        maxHeight: 440,
        borderWidth: 1,
        borderBottomWidth: 0,
        borderTopLeftRadius: RADIUS.sheet,
        borderTopRightRadius: RADIUS.sheet,
    },
    rail: { width: '46%', maxWidth: 440, borderLeftWidth: 1 },
});
