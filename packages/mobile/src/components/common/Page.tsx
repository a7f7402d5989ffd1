import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout, SPACE } from '../../styles';

interface PageProps {
    narrow?: boolean;
    /** Room to leave under the content. */
    clearance?: number;
    children: ReactNode;
}

/** The scrolling, padded body of a screen. */
export function Page({ narrow, clearance = SPACE.xl, children }: PageProps): ReactElement {
    const { bottom } = useSafeAreaInsets();
    return (
        <ScrollView
            contentContainerStyle={[
                layout.stack,
                narrow ? layout.narrow : layout.wide,
                styles.page,
                { paddingBottom: bottom + clearance },
            ]}
        >
            {children}
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    page: { flexGrow: 1, padding: SPACE.lg },
});
