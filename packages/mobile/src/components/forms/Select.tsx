import { Picker } from '@react-native-picker/picker';
import { useState, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { FONT, RADIUS, SPACE, TYPE, useAppTheme } from '../../styles';
import { AppDialog, TextAction } from '../common';
import { FieldFrame } from './FieldFrame';
import { PickedValue } from './PickedValue';

export type Option<Value> = readonly [value: Value, text: string];

interface SelectProps<Value> {
    label: string;
    options: readonly Option<Value>[];
    value: Value;
    onChange: (value: Value) => void;
}

/** On iOS the picker is a tall wheel, so it opens in a dialog. The picker deals in indexes, since it loses null values. */
export function Select<Value>({ label, options, value, onChange }: SelectProps<Value>): ReactElement {
    const { ink } = useAppTheme();
    const [open, setOpen] = useState(false);
    const chosen = options.findIndex(([option]) => option === value);
    const wheel = Platform.OS === 'ios';

    const picker = (
        <Picker
            accessibilityLabel={label}
            mode="dropdown"
            selectedValue={String(chosen)}
            onValueChange={(_, index) => options[index] && onChange(options[index][0])}
            dropdownIconColor={ink.muted}
            itemStyle={{ color: ink.text }}
            style={!wheel && [styles.dropdown, { color: ink.text, backgroundColor: ink.card }]}
        >
            {options.map(([, text], index) => (
                <Picker.Item key={index} value={String(index)} label={text} />
            ))}
        </Picker>
    );

    if (!wheel) return <FieldFrame label={label}>{picker}</FieldFrame>;
    return (
        <FieldFrame label={label}>
            <PickedValue label={label} text={options[chosen]?.[1] ?? ''} icon="menu-down" onPress={() => setOpen(true)} />
            {open && (
                <AppDialog
                    title={label}
                    onDismiss={() => setOpen(false)}
                    actions={<TextAction text="Done" onPress={() => setOpen(false)} />}
                >
                    {picker}
                </AppDialog>
            )}
        </FieldFrame>
    );
}

const styles = StyleSheet.create({
    dropdown: {
        flex: 1,
        minWidth: 0,
        marginHorizontal: SPACE.sm,
        paddingLeft: SPACE.xs,
        borderWidth: 0,
        borderRadius: RADIUS.control,
        fontFamily: FONT.regular,
        fontSize: TYPE.figure.fontSize,
    },
});
