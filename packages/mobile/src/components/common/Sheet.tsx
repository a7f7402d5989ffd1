import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { createContext, useEffect, type ReactElement, type ReactNode } from 'react';
import { Keyboard, Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAndroidBack } from '../../hooks';
import { layout, MAX_WIDTH, RADIUS, SPACE, useAppTheme } from '../../styles';
import { AppText } from './AppText';
import { IconAction } from './IconAction';

export interface SheetProps {
    title: string;
    onClose: () => void;
    /** Sits beside the title, where the keyboard cannot cover it. */
    action?: ReactNode;
    /** Turns off swiping the sheet away, for when closing must ask first. */
    guarded?: boolean;
    children: ReactNode;
}

/** Leaves sideways swipes to the chips inside. */
const SLOP: [number, number] = [-10, 10];
const SLIDE = { duration: 180 };

/** Text fields in a sheet must be the sheet's own kind, for it to rise with the keyboard. */
export const InSheetContext = createContext(false);

/** A bottom sheet that is open for as long as it is mounted. */
export function Sheet({ title, onClose, action, guarded, children }: SheetProps): ReactElement {
    const { ink } = useAppTheme();
    const { top, bottom } = useSafeAreaInsets();
    const margin = Math.max(0, useWindowDimensions().width - MAX_WIDTH.form) / 2;

    useAndroidBack(onClose);
    // A sheet rises only for its own fields, and would open behind a keyboard that is already up.
    useEffect(() => Keyboard.dismiss(), []);

    return (
        <Portal>
            <View
                role="dialog"
                aria-modal
                accessibilityViewIsModal
                onAccessibilityEscape={onClose}
                aria-label={title}
                style={styles.overlay}
            >
                <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={[layout.fill, { backgroundColor: ink.backdrop }]} />
                <BottomSheet
                    accessible={false}
                    accessibilityRole={null}
                    accessibilityLabel={null}
                    handleComponent={null}
                    backgroundComponent={null}
                    animationConfigs={SLIDE}
                    topInset={top + SPACE.lg}
                    enablePanDownToClose={!guarded}
                    activeOffsetY={SLOP}
                    failOffsetX={SLOP}
                    keyboardBlurBehavior="restore"
                    onClose={onClose}
                    containerStyle={{ marginHorizontal: margin }}
                    style={[styles.sheet, { backgroundColor: ink.card }]}
                >
                    <BottomSheetScrollView stickyHeaderIndices={[0]} keyboardShouldPersistTaps="handled">
                        <View style={{ backgroundColor: ink.card }}>
                            <View style={styles.header}>
                                <IconAction icon="close" label="Close" ink="muted" onPress={onClose} />
                                <AppText role="heading" aria-level={2} variant="title" style={layout.fill}>
                                    {title}
                                </AppText>
                                {action}
                            </View>
                        </View>
                        <View style={[styles.body, { paddingBottom: bottom + SPACE.lg }]}>
                            <InSheetContext value>{children}</InSheetContext>
                        </View>
                    </BottomSheetScrollView>
                </BottomSheet>
            </View>
        </Portal>
    );
}

const styles = StyleSheet.create({
    overlay: { flex: 1, overflow: 'hidden' },
    sheet: { borderTopLeftRadius: RADIUS.sheet, borderTopRightRadius: RADIUS.sheet, overflow: 'hidden' },
    header: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACE.xs,
        paddingVertical: SPACE.md,
        paddingLeft: 6,
        paddingRight: SPACE.lg,
    },
    body: { gap: SPACE.sm, paddingHorizontal: SPACE.lg },
});
