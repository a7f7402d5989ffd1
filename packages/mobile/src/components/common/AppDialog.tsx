import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { layout, RADIUS, SPACE, useAppTheme } from '../../styles';
import { AppText } from './AppText';

interface AppDialogProps {
    title: string;
    /** Without it the dialog stays until it is unmounted. */
    onDismiss?: () => void;
    actions?: ReactNode;
    children: ReactNode;
}

export function AppDialog({ title, onDismiss, actions, children }: AppDialogProps): ReactElement {
    const { ink } = useAppTheme();
    return (
        <Portal>
            <Modal
                visible
                dismissable={Boolean(onDismiss)}
                onDismiss={onDismiss}
                contentContainerStyle={[styles.dialog, { backgroundColor: ink.raised }]}
            >
                <ScrollView
                    role="alertdialog"
                    aria-label={title}
                    alwaysBounceVertical={false}
                    contentContainerStyle={[layout.stack, styles.content]}
                >
                    <AppText role="heading" aria-level={2} variant="headline">
                        {title}
                    </AppText>
                    {children}
                    {actions && <View style={styles.actions}>{actions}</View>}
                </ScrollView>
            </Modal>
        </Portal>
    );
}

const styles = StyleSheet.create({
    dialog: { alignSelf: 'center', width: '88%', maxWidth: 420, maxHeight: '90%', borderRadius: RADIUS.sheet },
    content: { padding: SPACE.xl },
    actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', columnGap: SPACE.xl, marginBottom: -SPACE.md },
});
