import { useRef, type ReactElement } from 'react';
import { Pressable, StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { layout, RADIUS, useAppTheme } from '../../styles';
import { AppText } from '../common';

export interface PadButton {
    text: string;
    primary?: boolean;
    disabled?: boolean;
    /** Ignores the second half of a double tap on the button whose place it has just taken. */
    wary?: boolean;
    onPress: () => void;
}

interface PadButtonsProps {
    buttons: PadButton[];
}

export const PAD_BUTTON_HEIGHT = 56;

const DOUBLE_TAP = { ms: 350, points: 16 };

export function PadButtons({ buttons }: PadButtonsProps): ReactElement {
    const { ink, colors } = useAppTheme();
    const lastTap = useRef({ text: '', x: 0, time: 0 });

    const handlePress = (
        { text, wary, onPress }: PadButton,
        { nativeEvent: { pageX: x }, timeStamp: time }: GestureResponderEvent
    ): void => {
        const last = lastTap.current;
        const sameSpot = x > 0 && Math.abs(x - last.x) < DOUBLE_TAP.points;
        if (wary && text !== last.text && sameSpot && time - last.time < DOUBLE_TAP.ms) return;
        lastTap.current = { text, x, time };
        onPress();
    };

    return (
        <View style={layout.row}>
            {buttons.map((button) => {
                const { text, primary, disabled } = button;
                const look = primary
                    ? { flex: 1.35, backgroundColor: ink.primary, borderColor: ink.primary }
                    : { flex: 1, borderColor: colors.outline };
                return (
                    <Pressable
                        key={text}
                        role="button"
                        disabled={disabled}
                        onPress={(event) => handlePress(button, event)}
                        style={({ pressed }) => [layout.center, styles.button, look, (pressed || disabled) && layout.dimmed]}
                    >
                        <AppText
                            variant="title"
                            ink={primary ? 'onPrimary' : 'text'}
                            numberOfLines={1}
                            adjustsFontSizeToFit
                            selectable={false}
                        >
                            {text}
                        </AppText>
                    </Pressable>
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    button: { minHeight: PAD_BUTTON_HEIGHT, borderWidth: 1, borderRadius: RADIUS.card },
});
