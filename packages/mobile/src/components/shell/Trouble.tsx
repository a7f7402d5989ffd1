import type { ReactElement } from 'react';
import { AppButton, Prompt, Screen } from '../common';
import { Themed } from './Themed';

interface TroubleProps {
    text: string;
    detail: string;
    onRetry?: () => void;
}

/** A whole screen that needs no notebook, for when the app cannot go on. */
export function Trouble({ text, detail, onRetry }: TroubleProps): ReactElement {
    return (
        <Themed choice="system">
            <Screen title="Downlane">
                <Prompt icon="book-alert-outline" text={text} detail={detail}>
                    {onRetry && <AppButton text="Try again" onPress={onRetry} />}
                </Prompt>
            </Screen>
        </Themed>
    );
}
