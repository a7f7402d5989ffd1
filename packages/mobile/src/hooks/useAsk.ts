import { createContext, useContext } from 'react';

export interface Question {
    title: string;
    message: string;
    /** The button that goes ahead, at some loss. Without one the dialog only informs. */
    proceed?: string;
    cancel?: string;
}

export type Ask = (question: Question) => Promise<boolean>;

export const DISCARD_CHANGES: Question = {
    title: 'Discard changes?',
    message: 'What you entered has not been saved.',
    proceed: 'Discard',
    cancel: 'Keep editing',
};

export const QuestionContext = createContext<Ask>(async () => false);

/** Shows a dialog, and resolves to whether the bowler went ahead. */
export function useAsk(): Ask {
    return useContext(QuestionContext);
}
