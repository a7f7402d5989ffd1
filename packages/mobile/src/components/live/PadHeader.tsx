import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { stepBack, type LiveView } from '../../state';
import { layout, SPACE } from '../../styles';
import { AppText, IconAction } from '../common';
import { useEntries } from './useEntries';

interface PadHeaderProps {
    title: string;
    caption: string;
    timeline: LiveView['shown'];
    children: ReactNode;
}

export function PadHeader({ title, caption, timeline, children }: PadHeaderProps): ReactElement {
    const { undo } = useEntries();
    return (
        <View style={[layout.row, styles.header]}>
            <View aria-live="polite" style={styles.titles}>
                <AppText role="heading" aria-level={2} variant="title" numberOfLines={1}>
                    {title}
                </AppText>
                <AppText variant="caption" numberOfLines={1}>
                    {caption}
                </AppText>
            </View>
            {children}
            <IconAction icon="undo" label="Undo" disabled={stepBack(timeline).night === timeline.night} onPress={undo} />
        </View>
    );
}

const styles = StyleSheet.create({
    header: { paddingTop: SPACE.xs, paddingLeft: SPACE.xs },
    titles: { flex: 1, minWidth: 130 },
});
