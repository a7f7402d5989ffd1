import { formatDay, type Day } from '@downlane/shared';
import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useServices } from '../../hooks';
import { IconAction } from '../common';
import type { FieldProps } from './field';
import { FieldFrame } from './FieldFrame';
import { PickedValue } from './PickedValue';

interface DayFieldProps<Values extends FieldValues> extends FieldProps<Values> {
    optional?: boolean;
}

export function DayField<Values extends FieldValues>({ control, name, label, optional }: DayFieldProps<Values>): ReactElement {
    const { DayChooser } = useServices();
    const { field, fieldState } = useController({ control, name });
    const day: Day | null = field.value;

    const handleChange = (picked: Day | null): void => {
        field.onChange(picked);
        field.onBlur();
    };

    return (
        <FieldFrame label={label} error={fieldState.error?.message}>
            <DayChooser
                label={label}
                value={day}
                onChange={handleChange}
                renderField={(open) => (
                    <PickedValue label={label} text={day ? formatDay(day) : 'Not set'} icon="calendar" onPress={open} />
                )}
            />
            {optional && day && (
                <IconAction icon="close" label={`Clear ${label.toLowerCase()}`} ink="muted" onPress={() => handleChange(null)} />
            )}
        </FieldFrame>
    );
}
