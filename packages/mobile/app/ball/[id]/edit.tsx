import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { BallEditor } from '../../../src/components/ball';
import { AwaitedScreen, MissingScreen } from '../../../src/components/common';
import { useBalls, useLoaded } from '../../../src/hooks';
import { loadDraft } from '../../../src/state';

export default function EditBallRoute(): ReactElement {
    const { id } = useLocalSearchParams<{ id: string }>();
    const ball = useBalls().find(id);
    const draft = useLoaded(loadDraft, `ball/${id}`);
    if (!ball) return <MissingScreen subject="Ball" parent="/" />;
    return (
        <AwaitedScreen subject="Edit ball" parent="/" read={draft}>
            {(data) => <BallEditor ball={ball} draft={data} />}
        </AwaitedScreen>
    );
}
