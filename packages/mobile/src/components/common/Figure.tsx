import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { layout } from '../../styles';
import { AppText } from './AppText';

interface FigureProps {
    value: string | number;
    caption: string;
    /** How many games or attempts stand behind it. */
    sample?: string;
    small?: boolean;
    onNavy?: boolean;
    style?: StyleProp<ViewStyle>;
}

export function Figure({ value, caption, sample, small, onNavy, style = layout.fill }: FigureProps): ReactElement {
    return (
        <View accessible role="group" aria-label={[value, caption, sample].join(' ').trim()} style={[styles.figure, style]}>
            <AppText
                variant={small ? 'figureLarge' : 'figureHero'}
                ink={onNavy ? 'accent' : 'text'}
                numberOfLines={1}
                adjustsFontSizeToFit
            >
                {value}
            </AppText>
            <AppText variant="caption" ink={onNavy ? 'onNavyMuted' : 'muted'} style={layout.centerText}>
                {caption}
                {sample && `\n${sample}`}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    figure: { alignItems: 'center' },
});
