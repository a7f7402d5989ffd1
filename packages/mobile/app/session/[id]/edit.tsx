import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { AwaitedScreen } from '../../../src/components/common';
import { SessionEditor } from '../../../src/components/sessionEditor';
import { useLoaded } from '../../../src/hooks';
import { loadSessionEdit } from '../../../src/state';

export default function EditSessionRoute(): ReactElement {
    const { id } = useLocalSearchParams<{ id: string }>();
    return (
        <AwaitedScreen subject="Session" parent="/sessions" read={useLoaded(loadSessionEdit, id)}>
            {(edit) => <SessionEditor {...edit} />}
        </AwaitedScreen>
    );
}
