import { serviceProgress, type Ball, type CountedCheckpoint } from '@downlane/shared';
import { useState, type ReactElement } from 'react';
import { useToday } from '../../hooks';
import type { BallHistory } from '../../state';
import { AppText, Card, IconAction } from '../common';
import { CheckpointProgress } from './CheckpointProgress';
import { CheckpointSheet } from './CheckpointSheet';

interface CheckpointsCardProps {
    ball: Ball;
    history: BallHistory;
}

export function CheckpointsCard({ ball, history }: CheckpointsCardProps): ReactElement {
    const today = useToday();
    const [editing, setEditing] = useState<{ saved?: CountedCheckpoint } | null>(null);
    const { checkpoints } = history.condition;
    return (
        <Card title="Service checkpoints" action={<IconAction icon="plus" label="Add checkpoint" onPress={() => setEditing({})} />}>
            {checkpoints.length === 0 && (
                <AppText variant="caption">Count the games or days between resurfaces, cleanings and the like.</AppText>
            )}
            {checkpoints.map((checkpoint) => (
                <CheckpointProgress
                    key={checkpoint.id}
                    progress={serviceProgress(checkpoint, today)}
                    onEdit={() => setEditing({ saved: checkpoint })}
                />
            ))}
            {editing && <CheckpointSheet ball={ball} history={history} saved={editing.saved} onClose={() => setEditing(null)} />}
        </Card>
    );
}
