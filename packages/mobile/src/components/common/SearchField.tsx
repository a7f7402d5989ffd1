import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { layout, SPACE, TOUCH, TYPE, useAppTheme } from '../../styles';
import { Glyph } from './Glyph';
import { IconAction } from './IconAction';

interface SearchFieldProps {
    label: string;
    value: string;
    onChange: (text: string) => void;
}

export function SearchField({ label, value, onChange }: SearchFieldProps): ReactElement {
    const { ink } = useAppTheme();
    return (
        <View style={[layout.row, styles.field, { backgroundColor: ink.card, borderColor: ink.faint }]}>
            <Glyph name="magnify" />
            <TextInput
                role="searchbox"
                aria-label={label}
                placeholder={label}
                placeholderTextColor={ink.muted}
                enterKeyHint="search"
                autoCorrect={false}
                value={value}
                onChangeText={onChange}
                style={[styles.input, { color: ink.text }]}
            />
            {value !== '' && <IconAction icon="close" label="Clear" ink="muted" onPress={() => onChange('')} />}
        </View>
    );
}

const styles = StyleSheet.create({
    field: { flexGrow: 1, flexShrink: 1, paddingLeft: SPACE.md, borderWidth: 1, borderRadius: TOUCH },
    input: {
        flex: 1,
        minWidth: 0,
        minHeight: TOUCH,
        fontFamily: TYPE.reading.fontFamily,
        fontSize: TYPE.figure.fontSize,
        outlineWidth: 0,
        outlineStyle: 'solid',
    },
});
