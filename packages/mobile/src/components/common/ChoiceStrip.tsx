import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { layout, SPACE } from '../../styles';

interface ChoiceStripProps {
    children: ReactNode;
}

/** One line of chips that scrolls sideways, out to the edges of the padded page or card that it sits in. */
export function ChoiceStrip({ children }: ChoiceStripProps): ReactElement {
    return (
        <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            style={styles.strip}
            contentContainerStyle={[layout.row, styles.chips]}
        >
            {children}
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACE.lg },
    chips: { paddingHorizontal: SPACE.lg },
});
