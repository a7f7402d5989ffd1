import type { ReactElement } from 'react';
import { BallEditor } from '../../src/components/ball';
import { AwaitedScreen } from '../../src/components/common';
import { useLoaded } from '../../src/hooks';
import { loadDraft } from '../../src/state';

export default function NewBallRoute(): ReactElement {
    return (
        <AwaitedScreen subject="New ball" parent="/" read={useLoaded(loadDraft, 'ball/new')}>
            {(draft) => <BallEditor draft={draft} />}
        </AwaitedScreen>
    );
}
