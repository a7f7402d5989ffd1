import type { Href } from 'expo-router';
import { useRef, type ComponentRef, type ReactElement, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView, useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAction, type RuledForm } from '../../hooks';
import type { Draft } from '../../state';
import { layout, SPACE, useAppTheme } from '../../styles';
import { AppButton, AppText, Card, IconAction, Screen } from '../common';

interface EditorScreenProps<Values extends FieldValues, Output> {
    title: string;
    parent: Href;
    form: RuledForm<Values, Output>;
    draft: Draft;
    onSave: (output: Output) => Promise<void>;
    saveDisabled?: boolean;
    children: ReactNode;
}

/** The Save bar, and a line for the focused field's error. */
const ABOVE_KEYBOARD = 110;

export function EditorScreen<Values extends FieldValues, Output>(props: EditorScreenProps<Values, Output>): ReactElement {
    const { title, parent, form, draft, onSave, saveDisabled, children } = props;
    const { ink } = useAppTheme();
    const { bottom } = useSafeAreaInsets();
    const keyboardShown = useKeyboardState(({ isVisible }) => isVisible);
    const page = useRef<ComponentRef<typeof KeyboardAwareScrollView>>(null);

    // The form focuses the first text field in error, which scrolls to it. Any other field that can be wrong is at the top.
    const handleSave = useAction(() => {
        Keyboard.dismiss();
        return form.handleSubmit(onSave, () => page.current?.scrollTo({ y: 0, animated: false }))();
    });

    return (
        <Screen title={title} parent={parent}>
            <KeyboardAwareScrollView ref={page} bottomOffset={ABOVE_KEYBOARD} keyboardShouldPersistTaps="handled">
                <View style={[layout.narrow, layout.stack, styles.page]}>
                    {draft.fields && (
                        <Card highlighted>
                            <AppText>Your unsaved changes were restored. Go back to discard them.</AppText>
                        </Card>
                    )}
                    {children}
                </View>
            </KeyboardAwareScrollView>
            <KeyboardStickyView offset={{ opened: bottom }}>
                <View style={[styles.bar, { paddingBottom: bottom + SPACE.sm, backgroundColor: ink.card, borderColor: ink.rule }]}>
                    <View style={[layout.narrow, layout.row, styles.buttons]}>
                        {keyboardShown && <IconAction icon="keyboard-close" label="Hide keyboard" onPress={Keyboard.dismiss} />}
                        <AppButton grow text="Save" disabled={saveDisabled} onPress={handleSave} />
                    </View>
                </View>
            </KeyboardStickyView>
        </Screen>
    );
}

const styles = StyleSheet.create({
    page: { padding: SPACE.lg },
    bar: { paddingTop: SPACE.sm, borderTopWidth: 1 },
    buttons: { paddingHorizontal: SPACE.lg },
});
