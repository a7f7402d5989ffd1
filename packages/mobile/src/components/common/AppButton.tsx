import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from 'react-native-paper';
import { SPACE, TOUCH, TYPE } from '../../styles';
import type { GlyphName } from './Glyph';

interface AppButtonProps {
    text: string;
    onPress: () => void;
    icon?: GlyphName;
    outlined?: boolean;
    /** Takes its share of a row. */
    grow?: boolean;
    disabled?: boolean;
}

export function AppButton({ text, onPress, icon, outlined, grow, disabled }: AppButtonProps): ReactElement {
    return (
        <View style={grow && styles.grow}>
            <Button
                mode={outlined ? 'outlined' : 'contained'}
                icon={icon}
                disabled={disabled}
                onPress={() => onPress()}
                style={styles.button}
                contentStyle={styles.content}
                labelStyle={[styles.label, grow && !icon && styles.snug]}
            >
                {text}
            </Button>
        </View>
    );
}

const styles = StyleSheet.create({
    button: { borderRadius: TOUCH },
    // Not on the button itself, which on iOS would take the basis as its height.
    grow: { flexGrow: 1, flexBasis: 120 },
    content: { minHeight: TOUCH },
    label: { fontSize: TYPE.body.fontSize },
    snug: { marginHorizontal: SPACE.xs },
});
