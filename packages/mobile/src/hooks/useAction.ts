import { useRef } from 'react';
import { useNotify } from './useNotify';

export const NOT_SAVED = "That couldn't be saved. Check the phone's free space and try again.";

/** A handler that ignores taps while it runs, and tells the bowler when it fails. */
export function useAction<Args extends unknown[]>(
    action: (...args: Args) => Promise<unknown>,
    failure = NOT_SAVED
): (...args: Args) => void {
    const notify = useNotify();
    const running = useRef(false);
    return (...args) => {
        if (running.current) return;
        running.current = true;
        action(...args)
            .catch(() => notify(failure))
            .finally(() => (running.current = false));
    };
}
