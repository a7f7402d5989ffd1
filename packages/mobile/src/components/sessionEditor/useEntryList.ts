import type { SessionFormValues } from '@downlane/shared';
import { useWatch } from 'react-hook-form';
import { useNotify } from '../../hooks';
import { fill } from '../forms';
import type { SectionProps } from './sessionFields';

interface EntryList<Entry> {
    entries: Entry[];
    /** Replaces the entry at an index, or adds one at the index past the end. */
    put: (index: number, entry: Entry) => void;
    /** Offers Undo. */
    remove: (index: number) => void;
}

/** The moves or the leaves of the form. */
export function useEntryList<Name extends 'moves' | 'leaves'>(
    form: SectionProps['form'],
    name: Name
): EntryList<SessionFormValues[Name][number]> {
    type Entry = SessionFormValues[Name][number];
    const notify = useNotify();
    const entries = useWatch({ control: form.control, name }) as Entry[];
    const splice = (index: number, count: number, ...added: Entry[]): void =>
        fill(form, { [name]: (form.getValues(name) as Entry[]).toSpliced(index, count, ...added) });

    return {
        entries,
        put: (index, entry) => splice(index, 1, entry),
        remove(index) {
            const removed = entries.slice(index, index + 1);
            splice(index, 1);
            notify(name === 'moves' ? 'Move removed' : 'Leave removed', {
                label: 'Undo',
                onPress: () => splice(index, 0, ...removed),
            });
        },
    };
}
