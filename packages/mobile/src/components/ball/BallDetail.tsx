import type { Ball } from '@downlane/shared';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useAction, useKept, useWhileFocused } from '../../hooks';
import { useHistoryQuery, useSetRetiredMutation } from '../../state';
import { Awaited, RecordActions, Screen } from '../common';
import { BallPage } from './BallPage';
import { useDeleteBall } from './useDeleteBall';

interface BallDetailProps {
    ball: Ball;
}

export function BallDetail({ ball }: BallDetailProps): ReactElement {
    const { id, retired } = ball;
    const history = useKept(useHistoryQuery(id, useWhileFocused()));
    const [setRetired] = useSetRetiredMutation();
    const handleRetire = useAction(() => setRetired({ id, retired: !retired }).unwrap());
    const handleDelete = useDeleteBall();

    const actions = (
        <RecordActions
            editLabel="Edit ball"
            onEdit={() => router.navigate({ pathname: '/ball/[id]/edit', params: { id } })}
            more={[
                { icon: 'archive-outline', text: retired ? 'Bring out of retirement' : 'Retire', onPress: handleRetire },
                { icon: 'delete-outline', text: 'Delete ball', destructive: true, onPress: () => handleDelete(ball) },
            ]}
        />
    );
    return (
        <Screen title={ball.name} parent="/" actions={actions}>
            <Awaited read={history}>{(data) => data && <BallPage ball={ball} history={data} />}</Awaited>
        </Screen>
    );
}
