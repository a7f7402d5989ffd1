import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout, RADIUS, SPACE, TOUCH, useAppTheme } from '../../styles';
import { AppText } from './AppText';
import { Dot } from './Dot';
import { Glyph, type GlyphName } from './Glyph';
import { Tappable } from './Tappable';

interface ChoiceProps {
    text: string;
    onPress: () => void;
    label?: string;
    /** One of several, any of several, or a plain button. A menu is a button with a caret. */
    kind?: 'radio' | 'checkbox' | 'button' | 'menu';
    selected?: boolean;
    icon?: GlyphName;
    color?: string;
}

/** A chip. It is drawn smaller than the area that takes its tap. */
export function Choice({ text, onPress, label, kind = 'button', selected = false, icon, color }: ChoiceProps): ReactElement {
    const { ink } = useAppTheme();
    const checkable = kind === 'radio' || kind === 'checkbox';
    const textInk = selected ? 'onPrimary' : 'text';
    const colors = selected
        ? { backgroundColor: ink.primary, borderColor: ink.primary }
        : { backgroundColor: ink.card, borderColor: ink.faint };
    return (
        <Tappable
            role={checkable ? kind : 'button'}
            aria-checked={checkable ? selected : undefined}
            aria-label={label}
            onPress={onPress}
            style={styles.target}
        >
            <View style={[styles.chip, colors]}>
                {color && <Dot color={color} ringed={selected} />}
                {icon && <Glyph name={icon} size={16} ink={textInk} />}
                <AppText variant="label" ink={textInk} numberOfLines={1} style={layout.shrink}>
                    {text}
                </AppText>
                {kind === 'menu' && <Glyph name="menu-down" size={16} ink={textInk} />}
            </View>
        </Tappable>
    );
}

const styles = StyleSheet.create({
    target: { justifyContent: 'center', maxWidth: '100%', flexShrink: 1 },
    chip: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: 6,
        minWidth: TOUCH,
        minHeight: 36,
        paddingHorizontal: SPACE.md - 2,
        borderWidth: 1,
        borderRadius: RADIUS.control,
    },
});
