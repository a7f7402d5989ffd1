import { router } from 'expo-router';
import { useCallback } from 'react';
import { prefetchReport, useAppDispatch } from '../state';
import { sessionHref } from '../utils/navigation';

export function useOpenSession(): (id: string) => void {
    const dispatch = useAppDispatch();
    return useCallback((id) => void dispatch(prefetchReport(id)).then(() => router.navigate(sessionHref(id))), [dispatch]);
}
