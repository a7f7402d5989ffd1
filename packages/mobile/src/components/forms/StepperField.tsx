import { clamp, readNumber, type Range } from '@downlane/shared';
import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { layout, RADIUS, useAppTheme } from '../../styles';
import { Glyph, Tappable } from '../common';
import { FIELD_HEIGHT, LABEL_OVERHANG, type FieldProps } from './field';
import { TextField } from './TextField';

interface StepperFieldProps<Values extends FieldValues> extends FieldProps<Values> {
    range: Range;
    /** Where the first step lands when the field is blank. */
    start?: number;
}

/** A number that can be stepped by one, or typed. */
export function StepperField<Values extends FieldValues>({
    range,
    start = range.min,
    ...props
}: StepperFieldProps<Values>): ReactElement {
    const { ink } = useAppTheme();
    const { field } = useController({ control: props.control, name: props.name });

    const button = (step: number): ReactElement => {
        const value = readNumber(field.value);
        return (
            <Tappable
                aria-label={`${step > 0 ? 'Increase' : 'Decrease'} ${props.label.toLowerCase()}`}
                onPress={() =>
                    field.onChange(String(value === null ? start : clamp(Number((value + step).toFixed(2)), range.min, range.max)))
                }
                style={[layout.center, styles.step, { backgroundColor: ink.tint }]}
            >
                <Glyph name={step > 0 ? 'plus' : 'minus'} ink="text" />
            </Tappable>
        );
    };

    return (
        <View style={layout.topRow}>
            <TextField {...props} kind="decimal" style={layout.fill} />
            {button(-1)}
            {button(1)}
        </View>
    );
}

const styles = StyleSheet.create({
    step: { width: 56, height: FIELD_HEIGHT, marginTop: LABEL_OVERHANG, borderRadius: RADIUS.control },
});
