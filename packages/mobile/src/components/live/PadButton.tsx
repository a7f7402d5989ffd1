import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { layout, RADIUS, useAppTheme } from '../../styles';
import { AppText, Tappable } from '../common';

interface PadButtonProps {
    text: string;
    primary?: boolean;
    disabled?: boolean;
    onPress: () => void;
}

export function PadButton({ text, primary, disabled, onPress }: PadButtonProps): ReactElement {
    const { ink, colors } = useAppTheme();
    const look = primary
        ? { flex: 1.35, backgroundColor: ink.primary, borderColor: ink.primary }
        : { flex: 1, borderColor: colors.outline };
    return (
        <Tappable disabled={disabled} onPress={onPress} style={[layout.center, styles.button, look]}>
            <AppText variant="title" ink={primary ? 'onPrimary' : 'text'} numberOfLines={1} adjustsFontSizeToFit selectable={false}>
                {text}
            </AppText>
        </Tappable>
    );
}

const styles = StyleSheet.create({
    button: { minHeight: 56, borderWidth: 1, borderRadius: RADIUS.card },
});
