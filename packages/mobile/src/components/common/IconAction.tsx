import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout, SPACE, TOUCH, useAppTheme, type Ink } from '../../styles';
import { AppText } from './AppText';
import { Glyph, type GlyphName } from './Glyph';
import { Tappable } from './Tappable';

interface IconActionProps {
    icon: GlyphName;
    label: string;
    onPress: () => void;
    ink?: Ink;
    count?: number;
    disabled?: boolean;
}

export function IconAction({ icon, label, onPress, ink = 'primary', count = 0, disabled }: IconActionProps): ReactElement {
    const theme = useAppTheme();
    return (
        <Tappable aria-label={label} onPress={onPress} disabled={disabled} style={[layout.center, styles.button]}>
            <Glyph name={icon} size={24} ink={ink} />
            {count > 0 && (
                <View style={[layout.center, styles.badge, { backgroundColor: theme.ink.accent }]}>
                    <AppText variant="tag" ink="onAccent" maxFontSizeMultiplier={1}>
                        {count}
                    </AppText>
                </View>
            )}
        </Tappable>
    );
}

const styles = StyleSheet.create({
    button: { width: TOUCH },
    badge: { position: 'absolute', top: 2, right: 0, minWidth: 18, height: 18, borderRadius: 9, paddingHorizontal: SPACE.xs },
});
