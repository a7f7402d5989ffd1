import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout, SPACE, useAppTheme } from '../../styles';
import { AppText } from './AppText';
import { Glyph, type GlyphName } from './Glyph';

interface PromptProps {
    icon: GlyphName;
    text: string;
    detail?: string;
    /** What to do next. */
    children?: ReactNode;
}

/** What a screen shows in place of its content. */
export function Prompt({ icon, text, detail, children }: PromptProps): ReactElement {
    const { ink } = useAppTheme();
    return (
        <View style={[layout.center, layout.stack, styles.prompt]}>
            <View style={[layout.center, styles.disc, { backgroundColor: ink.tint }]}>
                <Glyph name={icon} size={44} ink="primary" />
            </View>
            <AppText variant="title" style={layout.centerText}>
                {text}
            </AppText>
            {detail && (
                <AppText ink="muted" style={[layout.centerText, layout.narrow]}>
                    {detail}
                </AppText>
            )}
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    prompt: { flexGrow: 1, padding: SPACE.xl },
    disc: { width: 88, height: 88, borderRadius: 44 },
});
