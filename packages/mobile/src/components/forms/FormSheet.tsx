import type { ReactElement } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import { DISCARD_CHANGES, useAction, useAsk, type RuledForm } from '../../hooks';
import { AppButton, Sheet, type SheetProps } from '../common';

interface FormSheetProps<Values extends FieldValues, Output> extends Pick<SheetProps, 'title' | 'onClose' | 'children'> {
    form: RuledForm<Values, Output>;
    saveText?: string;
    /** The sheet closes once this has succeeded. */
    onSave: (output: Output) => unknown;
}

export function FormSheet<Values extends FieldValues, Output>(props: FormSheetProps<Values, Output>): ReactElement {
    const { title, form, saveText = 'Save', onSave, onClose, children } = props;
    const ask = useAsk();
    const { isDirty } = useFormState({ control: form.control });

    const handleSave = useAction(
        form.handleSubmit(async (output) => {
            await onSave(output);
            onClose();
        })
    );
    const handleClose = useAction(async () => {
        if (!isDirty || (await ask(DISCARD_CHANGES))) onClose();
    });

    return (
        <Sheet title={title} guarded={isDirty} onClose={handleClose} action={<AppButton text={saveText} onPress={handleSave} />}>
            {children}
        </Sheet>
    );
}
