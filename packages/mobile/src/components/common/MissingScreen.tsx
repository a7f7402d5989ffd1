import type { Href } from 'expo-router';
import type { ReactElement } from 'react';
import { goBack } from '../../utils/navigation';
import { AppButton } from './AppButton';
import { Prompt } from './Prompt';
import { Screen } from './Screen';

interface MissingScreenProps {
    subject: string;
    parent: Href;
}

export function MissingScreen({ subject, parent }: MissingScreenProps): ReactElement {
    return (
        <Screen title={subject} parent={parent}>
            <Prompt icon="help-circle-outline" text={`This ${subject.toLowerCase()} is not in your notebook.`}>
                <AppButton text="Go back" onPress={() => goBack(parent)} />
            </Prompt>
        </Screen>
    );
}
