import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import type { FieldProps } from './field';
import { Select, type Option } from './Select';

interface SelectFieldProps<Values extends FieldValues> extends FieldProps<Values> {
    options: readonly Option<unknown>[];
}

export function SelectField<Values extends FieldValues>({ control, name, label, options }: SelectFieldProps<Values>): ReactElement {
    const { field } = useController({ control, name });
    return <Select<unknown> label={label} options={options} value={field.value} onChange={field.onChange} />;
}
