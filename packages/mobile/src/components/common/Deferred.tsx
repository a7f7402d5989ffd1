import { useDeferredValue, type ReactNode } from 'react';

interface DeferredProps {
    meanwhile?: ReactNode;
    children: ReactNode;
}

/** Drawn a moment after the rest of its screen, which then does not have to wait for it. */
export function Deferred({ meanwhile, children }: DeferredProps): ReactNode {
    return useDeferredValue(true, false) ? children : meanwhile;
}
