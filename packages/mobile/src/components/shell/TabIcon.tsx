import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout, useAppTheme } from '../../styles';
import { Glyph, type GlyphName } from '../common';

interface TabIconProps {
    name: GlyphName;
    focused: boolean;
}

export function TabIcon({ name, focused }: TabIconProps): ReactElement {
    const { ink } = useAppTheme();
    return (
        <View style={[layout.center, styles.pill, focused && { backgroundColor: ink.tint }]}>
            <Glyph name={name} ink={focused ? 'primary' : 'muted'} />
        </View>
    );
}

const styles = StyleSheet.create({
    pill: { width: 52, height: 28, borderRadius: 14 },
});
