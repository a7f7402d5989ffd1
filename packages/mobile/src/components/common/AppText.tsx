import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { TYPE, useAppTheme, type Ink } from '../../styles';

interface AppTextProps extends TextProps {
    variant?: keyof typeof TYPE;
    /** Captions are muted unless this says otherwise. */
    ink?: Ink;
}

const MAX_TEXT_SCALE = 1.6;

export function AppText({ variant = 'body', ink, style, ...props }: AppTextProps): ReactElement {
    const color = useAppTheme().ink[ink ?? (variant === 'caption' ? 'muted' : 'text')];
    return <Text maxFontSizeMultiplier={MAX_TEXT_SCALE} {...props} style={[styles[variant], { color }, style]} />;
}

const styles = StyleSheet.create(TYPE);
