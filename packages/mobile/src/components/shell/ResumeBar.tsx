import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAction, useFinishNight, useWhileFocused } from '../../hooks';
import { useOpenNightQuery } from '../../state';
import { layout, SPACE, useAppTheme } from '../../styles';
import { liveHref } from '../../utils/navigation';
import { AppText, Glyph, IconAction, Tappable } from '../common';

/** The way back to a night that is still being bowled. */
export function ResumeBar(): ReactElement | null {
    const { ink } = useAppTheme();
    const { data: night } = useOpenNightQuery(undefined, useWhileFocused());
    const handleFinish = useAction(useFinishNight());
    if (!night) return null;
    return (
        <View style={[layout.row, { backgroundColor: ink.accent }]}>
            <Tappable onPress={() => router.navigate(liveHref(night.id))} style={[layout.row, styles.resume]}>
                <Glyph name="play-circle" ink="onAccent" />
                <AppText variant="label" ink="onAccent" numberOfLines={1} style={layout.fill}>
                    Resume {night.league ?? night.venue}
                </AppText>
            </Tappable>
            <IconAction icon="close" label="Finish this session" ink="onAccent" onPress={() => handleFinish(night)} />
        </View>
    );
}

const styles = StyleSheet.create({
    resume: { flex: 1, paddingLeft: SPACE.lg },
});
