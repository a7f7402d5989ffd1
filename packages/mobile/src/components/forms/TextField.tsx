import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useContext, useState, type ComponentProps, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { TextInput } from 'react-native-paper';
import { RADIUS } from '../../styles';
import { InSheetContext } from '../common';
import { FIELD_HEIGHT, type FieldProps } from './field';
import { FieldError } from './FieldError';

type InputProps = ComponentProps<typeof TextInput>;

interface TextFieldProps<Values extends FieldValues> extends FieldProps<Values> {
    kind?: keyof typeof KINDS;
    placeholder?: string;
    /** For screen readers, where the label alone would not tell this field from its neighbors. */
    spokenLabel?: string;
    /** Another field whose rule depends on this one. */
    affects?: FieldProps<Values>['name'];
    style?: StyleProp<ViewStyle>;
}

const KINDS = {
    name: { autoCapitalize: 'words' },
    sentence: {},
    notes: { multiline: true, style: { minHeight: 2 * FIELD_HEIGHT } },
    whole: { inputMode: 'numeric', selectTextOnFocus: true },
    decimal: { inputMode: 'decimal', selectTextOnFocus: true },
    figures: { keyboardType: 'numbers-and-punctuation', autoCorrect: false },
} satisfies Record<string, InputProps>;

const renderInSheet: InputProps['render'] = ({ ref, ...props }) => <BottomSheetTextInput {...props} ref={(input) => ref(input)} />;

export function TextField<Values extends FieldValues>(props: TextFieldProps<Values>): ReactElement {
    const { control, name, label, kind = 'sentence', placeholder, spokenLabel, affects, style } = props;
    const { field, fieldState, formState } = useController({ control, name, rules: { deps: affects } });
    const { ref, value, onChange, onBlur } = field;
    const inSheet = useContext(InSheetContext);
    const [typing, setTyping] = useState(false);

    const handleBlur = (): void => {
        setTyping(false);
        onBlur();
    };

    // "2" on its way to "2000" is not yet a mistake, but more digits cannot mend a number that is too big.
    const unfinished = typing && !formState.isSubmitted && fieldState.error?.type !== 'too_big';
    const error = unfinished ? undefined : fieldState.error?.message;
    return (
        <View style={style}>
            <TextInput
                mode="outlined"
                ref={ref}
                label={label}
                accessibilityLabel={spokenLabel ?? label}
                placeholder={placeholder}
                value={value ?? ''}
                error={error !== undefined}
                onChangeText={onChange}
                onFocus={() => setTyping(true)}
                onBlur={handleBlur}
                render={inSheet ? renderInSheet : undefined}
                outlineStyle={styles.outline}
                style={styles.input}
                {...KINDS[kind]}
            />
            <FieldError message={error} />
        </View>
    );
}

const styles = StyleSheet.create({
    input: { height: FIELD_HEIGHT },
    outline: { borderRadius: RADIUS.control },
});
