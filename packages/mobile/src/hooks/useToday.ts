import { today, type Day } from '@downlane/shared';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

const CHECK_EVERY_MS = 60_000;

function subscribe(check: () => void): () => void {
    const timer = setInterval(check, CHECK_EVERY_MS);
    const waking = AppState.addEventListener('change', check);
    return () => {
        clearInterval(timer);
        waking.remove();
    };
}

/** Follows midnight, and the app waking on a later day. */
export function useToday(): Day {
    return useSyncExternalStore(subscribe, today);
}
