import type { ReactElement } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { layout, TOUCH } from '../../styles';

interface TappableProps extends Omit<PressableProps, 'style' | 'onPress'> {
    onPress: () => void;
    style?: StyleProp<ViewStyle>;
}

/** A button of any shape that is tall enough for a thumb and shows that it is pressed. */
export function Tappable({ style, onPress, ...props }: TappableProps): ReactElement {
    return (
        <Pressable
            role="button"
            {...props}
            onPress={() => onPress()}
            style={({ pressed }) => [styles.target, style, (pressed || props.disabled) && layout.dimmed]}
        />
    );
}

const styles = StyleSheet.create({
    target: { minHeight: TOUCH },
});
