import { describeLeave, type Pins } from '@downlane/shared';
import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { layout } from '../../styles';
import { AppText } from '../common';
import { PinPicker } from '../drawings';
import type { FieldProps } from './field';
import { FieldError } from './FieldError';

export function PinsField<Values extends FieldValues>({ control, name, label }: FieldProps<Values>): ReactElement {
    const { field, fieldState } = useController({ control, name });
    const pins: Pins = field.value;
    return (
        <View style={layout.center}>
            <AppText variant="label" ink={pins.length > 0 ? 'text' : 'muted'}>
                {pins.length > 0 ? describeLeave(pins) : label}
            </AppText>
            <PinPicker pins={pins} onChange={(change) => field.onChange(change(pins))} />
            <FieldError message={fieldState.error?.message} />
        </View>
    );
}
