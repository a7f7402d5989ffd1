import { useEffect, useState } from 'react';
import { useAppDispatch, type AppThunk } from '../state';
import type { Read } from './useRead';

/** Runs a thunk once for a key, outside the cache. `load` must keep its identity between renders. */
export function useLoaded<Data>(load: (key: string) => AppThunk<Data>, key: string): Read<Data> {
    const dispatch = useAppDispatch();
    const [attempt, setAttempt] = useState(0);
    const [outcome, setOutcome] = useState<Omit<Read<Data>, 'refetch'>>({ isError: false });
    useEffect(() => {
        dispatch(load(key)).then(
            (data) => setOutcome({ data, isError: false }),
            () => setOutcome({ isError: true })
        );
    }, [dispatch, load, key, attempt]);
    return { ...outcome, refetch: () => setAttempt(attempt + 1) };
}
