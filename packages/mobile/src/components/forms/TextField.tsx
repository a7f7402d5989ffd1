import { useCallback, useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import type { FieldProps } from './field';
import { FieldError } from './FieldError';
import { OutlinedInput, type InputKind } from './OutlinedInput';

interface TextFieldProps<Values extends FieldValues> extends FieldProps<Values> {
    kind?: InputKind;
    placeholder?: string;
    /** For screen readers, where the label alone would not tell this field from its neighbors. */
    spokenLabel?: string;
    /** Another field whose rule depends on this one. */
    affects?: FieldProps<Values>['name'];
    style?: StyleProp<ViewStyle>;
}

export function TextField<Values extends FieldValues>(props: TextFieldProps<Values>): ReactElement {
    const { control, name, label, kind = 'sentence', placeholder, spokenLabel, affects, style } = props;
    const { field, fieldState, formState } = useController({ control, name, rules: { deps: affects } });
    const { ref, value, onChange, onBlur } = field;
    const [typing, setTyping] = useState(false);

    const handleFocus = useCallback(() => setTyping(true), []);
    const handleBlur = useCallback(() => {
        setTyping(false);
        onBlur();
    }, [onBlur]);

    // "2" on its way to "2000" is not yet a mistake, but more digits cannot mend a number that is too big.
    const unfinished = typing && !formState.isSubmitted && fieldState.error?.type !== 'too_big';
    const error = unfinished ? undefined : fieldState.error?.message;
    return (
        <View style={style}>
            <OutlinedInput
                ref={ref}
                kind={kind}
                label={label}
                accessibilityLabel={spokenLabel ?? label}
                placeholder={placeholder}
                value={value ?? ''}
                error={error !== undefined}
                onChangeText={onChange}
                onFocus={handleFocus}
                onBlur={handleBlur}
            />
            <FieldError message={error} />
        </View>
    );
}
