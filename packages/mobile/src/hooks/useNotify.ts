import { createContext, useContext } from 'react';

export interface NoticeAction {
    label: string;
    onPress: () => void;
}

export type Notify = (message: string, action?: NoticeAction) => void;

export const NoticeContext = createContext<Notify>(() => {});

/** Shows a snackbar. */
export function useNotify(): Notify {
    return useContext(NoticeContext);
}
