import { router } from 'expo-router';
import type { ReactElement } from 'react';
import type { BallCondition } from '../../state';
import { IconAction } from '../common';
import { useServiceQueue } from './useServiceQueue';

interface ServiceButtonProps {
    conditions: BallCondition[];
}

export function ServiceButton({ conditions }: ServiceButtonProps): ReactElement {
    const due = useServiceQueue(conditions).filter(({ status }) => status !== 'ok').length;
    return (
        <IconAction
            icon="wrench-outline"
            label={`Service checkpoints, ${due} due`}
            ink="onNavy"
            count={due}
            onPress={() => router.navigate('/service')}
        />
    );
}
