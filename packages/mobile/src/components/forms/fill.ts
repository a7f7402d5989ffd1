import type { FieldPath, FieldValues } from 'react-hook-form';
import type { RuledForm } from '../../hooks';

/** Sets fields as if the bowler had typed them, as a chip or a preset does. */
export function fill<Values extends FieldValues, Output>(form: RuledForm<Values, Output>, values: Partial<Values>): void {
    for (const [name, value] of Object.entries(values)) {
        form.setValue(name as FieldPath<Values>, value, { shouldDirty: true, shouldValidate: true });
    }
}
