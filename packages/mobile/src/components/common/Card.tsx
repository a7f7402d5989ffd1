import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { layout, RADIUS, SPACE, useAppTheme } from '../../styles';
import { AppText } from './AppText';
import { Tappable } from './Tappable';

interface CardProps {
    title?: string;
    /** Sits to the right of the title. */
    action?: ReactNode;
    highlighted?: boolean;
    onPress?: () => void;
    style?: StyleProp<ViewStyle>;
    children?: ReactNode;
}

export function Card({ title, action, highlighted, onPress, style, children }: CardProps): ReactElement {
    const { ink, statuses } = useAppTheme();
    const colors = highlighted
        ? { backgroundColor: ink.highlight, borderColor: statuses.warning.border }
        : { backgroundColor: ink.card, borderColor: ink.rule };

    if (onPress) {
        return (
            <Tappable onPress={onPress} style={[styles.card, colors, style]}>
                {children}
            </Tappable>
        );
    }
    return (
        <View role={title ? 'region' : undefined} aria-label={title} style={[styles.card, colors, style]}>
            {title && (
                <View style={layout.row}>
                    <AppText role="heading" aria-level={2} variant="title" style={layout.fill}>
                        {title}
                    </AppText>
                    {action && <View style={styles.action}>{action}</View>}
                </View>
            )}
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    card: { gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md + 2, borderWidth: 1, borderRadius: RADIUS.card },
    action: { marginVertical: -SPACE.md },
});
