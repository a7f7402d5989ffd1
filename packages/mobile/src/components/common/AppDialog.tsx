import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Keyboard, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { layout, MAX_WIDTH, RADIUS, SPACE, useAppTheme } from '../../styles';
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
    // In points: on iOS, Paper would measure a percentage against the dialog's own content.
    const { width, height } = useWindowDimensions();
    const size = { width: Math.min(MAX_WIDTH.dialog, width * 0.88), maxHeight: height * 0.8 };
    useEffect(() => Keyboard.dismiss(), []);

    return (
        <Portal>
            <Modal
                visible
                dismissable={Boolean(onDismiss)}
                onDismiss={onDismiss}
                contentContainerStyle={[styles.dialog, size, { backgroundColor: ink.raised }]}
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
    dialog: { alignSelf: 'center', borderRadius: RADIUS.sheet },
    content: { padding: SPACE.xl },
    actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', columnGap: SPACE.xl, marginBottom: -SPACE.md },
});
