import { useMemo } from 'react';
import { useNotify, useServices } from '../../hooks';
import { enter, undoEntry, useAppDispatch, type AppThunk, type NightChange } from '../../state';

export interface Entries {
    enter: (change: NightChange) => void;
    undo: () => void;
}

/** Unlike other writes, these never ignore a quick second tap: two fast strikes are two strikes. */
export function useEntries(): Entries {
    const dispatch = useAppDispatch();
    const notify = useNotify();
    const { tick } = useServices();
    return useMemo(() => {
        const run = (thunk: AppThunk): void => {
            tick();
            dispatch(thunk).catch(() =>
                notify("That entry couldn't be saved, so it was taken back. Check the phone's free space.")
            );
        };
        return { enter: (change) => run(enter(change)), undo: () => run(undoEntry()) };
    }, [dispatch, notify, tick]);
}
