import { dayOf, noonOf, today } from '@downlane/shared';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { Keyboard, Platform, StyleSheet } from 'react-native';
import { Button, Dialog, Portal, useTheme } from 'react-native-paper';
import { SPACE } from '../../styles/tokens';
import type { DayChooserProps } from '../types';

/** Android has a date dialog of its own. iOS gets its calendar in one of ours. */
export function DayChooser({ label, value, onChange, renderField }: DayChooserProps): ReactElement {
    const { dark, colors } = useTheme();
    const [shown, setShown] = useState<Date | null>(null);

    const handleOpen = (): void => {
        Keyboard.dismiss();
        const date = noonOf(value ?? today());
        if (Platform.OS === 'ios') setShown(date);
        else DateTimePickerAndroid.open({ mode: 'date', value: date, onValueChange: (_, picked) => onChange(dayOf(picked)) });
    };

    const handleDone = (picked: Date): void => {
        onChange(dayOf(picked));
        setShown(null);
    };

    return (
        <>
            {renderField(handleOpen)}
            {shown && (
                <Portal>
                    <Dialog visible onDismiss={() => setShown(null)} style={styles.dialog}>
                        <Dialog.Title>{label}</Dialog.Title>
                        <DateTimePicker
                            mode="date"
                            display="inline"
                            value={shown}
                            onValueChange={(_, picked) => setShown(picked)}
                            themeVariant={dark ? 'dark' : 'light'}
                            accentColor={colors.primary}
                        />
                        <Dialog.Actions>
                            <Button onPress={() => setShown(null)}>Cancel</Button>
                            <Button onPress={() => handleDone(shown)}>Done</Button>
                        </Dialog.Actions>
                    </Dialog>
                </Portal>
            )}
        </>
    );
}

const styles = StyleSheet.create({
    dialog: { alignSelf: 'center', marginHorizontal: SPACE.sm, paddingHorizontal: SPACE.sm },
});
