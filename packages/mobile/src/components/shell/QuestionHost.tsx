import { useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { QuestionContext, type Ask, type Question } from '../../hooks';
import { AppDialog, AppText, TextAction } from '../common';

interface QuestionHostProps {
    children: ReactNode;
}

export function QuestionHost({ children }: QuestionHostProps): ReactElement {
    const [asked, setAsked] = useState<(Question & { resolve: (proceed: boolean) => void }) | null>(null);

    const ask = useCallback<Ask>((question) => new Promise((resolve) => setAsked({ ...question, resolve })), []);

    const handleAnswer = (proceed: boolean): void => {
        asked?.resolve(proceed);
        setAsked(null);
    };

    return (
        <QuestionContext value={ask}>
            {children}
            {asked && (
                <AppDialog
                    title={asked.title}
                    onDismiss={() => handleAnswer(false)}
                    actions={
                        <>
                            <TextAction
                                text={asked.cancel ?? (asked.proceed ? 'Cancel' : 'OK')}
                                onPress={() => handleAnswer(false)}
                            />
                            {asked.proceed && <TextAction text={asked.proceed} ink="danger" onPress={() => handleAnswer(true)} />}
                        </>
                    }
                >
                    <AppText>{asked.message}</AppText>
                </AppDialog>
            )}
        </QuestionContext>
    );
}
