import type { ReactElement, ReactNode } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout, SPACE, useAppTheme } from '../../styles';
import { AppText } from './AppText';
import { IconAction } from './IconAction';

interface LightboxProps {
    title: string;
    onClose: () => void;
    actions?: ReactNode;
    children: ReactNode;
}

/** Gives a picture the whole screen. */
export function Lightbox({ title, onClose, actions, children }: LightboxProps): ReactElement {
    const { ink } = useAppTheme();
    const { top, bottom } = useSafeAreaInsets();
    return (
        <Modal aria-label={title} statusBarTranslucent supportedOrientations={['portrait', 'landscape']} onRequestClose={onClose}>
            <View style={[layout.fill, { backgroundColor: ink.plate, paddingTop: top, paddingBottom: bottom }]}>
                <View style={[layout.row, styles.header]}>
                    <IconAction icon="close" label="Close" ink="onNavy" onPress={onClose} />
                    <AppText variant="title" ink="onNavy" numberOfLines={1} style={layout.fill}>
                        {title}
                    </AppText>
                </View>
                {children}
                <View style={styles.actions}>{actions}</View>
            </View>
        </Modal>
    );
}

const styles = StyleSheet.create({
    header: { padding: 6 },
    actions: { flexDirection: 'row', justifyContent: 'space-evenly', padding: SPACE.sm },
});
