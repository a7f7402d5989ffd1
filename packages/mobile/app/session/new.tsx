import type { ReactElement } from 'react';
import { AwaitedScreen } from '../../src/components/common';
import { SessionEditor } from '../../src/components/sessionEditor';
import { useLoaded } from '../../src/hooks';
import { loadSessionEdit, NEW_SESSION } from '../../src/state';

export default function NewSessionRoute(): ReactElement {
    return (
        <AwaitedScreen subject="New session" parent="/sessions" read={useLoaded(loadSessionEdit, NEW_SESSION)}>
            {(edit) => <SessionEditor {...edit} />}
        </AwaitedScreen>
    );
}
