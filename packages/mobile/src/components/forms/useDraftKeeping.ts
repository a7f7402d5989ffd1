import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useRef } from 'react';
import { useFormState } from 'react-hook-form';
import { DISCARD_CHANGES, useAction, useAsk, type RuledForm } from '../../hooks';
import { dropUnusedPhotos, keepDraft, useAppDispatch, type Draft } from '../../state';
import { bestEffort } from '../../utils/bestEffort';

/** Runs the write that ends an edit, and then leaves the editor without asking. */
export type Conclude = (write: () => Promise<unknown>, leave: () => void) => Promise<void>;

/** Keeps a form's every change as a draft, so that it survives a kill, and asks before it is left unsaved. */
export function useDraftKeeping<Values extends { id: string }, Output>(form: RuledForm<Values, Output>, draft: Draft): Conclude {
    const dispatch = useAppDispatch();
    const navigation = useNavigation();
    const ask = useAsk();
    const { control, subscribe } = form;
    const { isDirty } = useFormState({ control });
    const concluding = useRef(false);
    const restored = draft.fields !== null;

    useEffect(() => {
        const untouched = restored ? null : JSON.stringify(form.formState.defaultValues);
        return subscribe({
            formState: { values: true },
            callback: ({ values }) => {
                const text = JSON.stringify(values);
                if (!concluding.current)
                    void bestEffort(dispatch(keepDraft({ form: draft.form, fields: text === untouched ? null : values })));
            },
        });
    }, [subscribe, dispatch, draft.form, restored, form]);

    const handleLeave = useAction(async (proceed: () => void) => {
        if (!concluding.current) {
            if (!(await ask(DISCARD_CHANGES))) return;
            concluding.current = true;
            await bestEffort(dispatch(keepDraft({ form: draft.form, fields: null })));
            await dispatch(dropUnusedPhotos());
        }
        proceed();
    });
    usePreventRemove(isDirty || restored, ({ data }) => handleLeave(() => navigation.dispatch(data.action)));

    return async (write, leave) => {
        concluding.current = true;
        try {
            await write();
        } catch (error) {
            concluding.current = false;
            throw error;
        }
        leave();
    };
}
