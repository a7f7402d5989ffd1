import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE, useAppTheme, type Status } from '../../styles';
import { AppText } from './AppText';

export interface TagProps {
    text: string;
    status?: Status;
}

export function Tag({ text, status = 'info' }: TagProps): ReactElement {
    const colors = useAppTheme().statuses[status];
    return (
        <View style={[styles.tag, { backgroundColor: colors.background }]}>
            <AppText variant="tag" style={{ color: colors.text }}>
                {text}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    tag: { paddingHorizontal: SPACE.sm, paddingVertical: 2, borderRadius: RADIUS.tag },
});
