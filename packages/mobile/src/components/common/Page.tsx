import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout, SPACE } from '../../styles';

interface PageProps {
    narrow?: boolean;
    /** Room to leave under the content. */
    clearance?: number;
    /** For a page that begins under a row of controls. */
    snug?: boolean;
    children: ReactNode;
}

/** The scrolling, padded body of a screen. */
export function Page({ narrow, snug, clearance = SPACE.xl, children }: PageProps): ReactElement {
    const { bottom } = useSafeAreaInsets();
    return (
        <ScrollView
            contentContainerStyle={[
                layout.stack,
                narrow ? layout.narrow : layout.wide,
                styles.page,
                snug && styles.snug,
                { paddingBottom: bottom + clearance },
            ]}
        >
            {children}
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    page: { flexGrow: 1, padding: SPACE.lg },
    snug: { paddingTop: SPACE.xs },
});
