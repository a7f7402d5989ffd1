import type { Control, FieldPath, FieldValues } from 'react-hook-form';

export interface FieldProps<Values extends FieldValues> {
    control: Control<Values, unknown, any>;
    name: FieldPath<Values>;
    label: string;
}

export const FIELD_HEIGHT = 48;
/** Paper leaves this much above an outlined field, for its floating label. */
export const LABEL_OVERHANG = 6;
