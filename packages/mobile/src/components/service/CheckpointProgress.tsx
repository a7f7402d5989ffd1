import { plural, type ServiceProgress } from '@downlane/shared';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAction } from '../../hooks';
import { useMarkCheckpointDoneMutation } from '../../state';
import { layout, SPACE, useAppTheme } from '../../styles';
import { AppText, IconAction, Meter, Tag, TextAction } from '../common';
import { SERVICE_TAGS } from './serviceTags';
import { useCheckpointUndo } from './useCheckpointUndo';

interface CheckpointProgressProps {
    progress: ServiceProgress;
    onEdit?: () => void;
}

export function CheckpointProgress({ progress: { checkpoint, used, status }, onEdit }: CheckpointProgressProps): ReactElement {
    const { ink } = useAppTheme();
    const { label, ruleType, threshold } = checkpoint;
    const [markDone] = useMarkCheckpointDoneMutation();
    const offerUndo = useCheckpointUndo();

    const handleDone = useAction(async () => {
        await markDone(checkpoint).unwrap();
        if (used > 0) offerUndo(`${label} marked done`, checkpoint);
    });

    return (
        <View style={styles.checkpoint}>
            <View style={layout.row}>
                <View style={layout.fill}>
                    <View style={layout.wrap}>
                        <AppText variant="label" style={layout.shrink}>
                            {label}
                        </AppText>
                        <Tag {...SERVICE_TAGS[status]} />
                    </View>
                    <AppText variant="caption">{`${used} of ${plural(threshold, ruleType === 'games' ? 'game' : 'day')}`}</AppText>
                </View>
                {onEdit && <IconAction icon="pencil-outline" label={`Edit ${label}`} ink="muted" onPress={onEdit} />}
                <TextAction text="Mark done" label={`Mark done: ${label}`} onPress={handleDone} />
            </View>
            <Meter share={used / threshold} color={{ ok: ink.primary, 'due-soon': ink.accent, overdue: ink.danger }[status]} />
        </View>
    );
}

const styles = StyleSheet.create({
    checkpoint: { gap: SPACE.xs },
});
