import { dotted, DRILL_STATUS_LABELS, formatDayNear, leaveName, today, type DrillStatus } from '@downlane/shared';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAction, useWording } from '../../hooks';
import { useSaveDrillMutation, type TrackedDrill } from '../../state';
import { layout, SPACE } from '../../styles';
import { AppText, Card, Glyph, IconAction, Tag, Tappable } from '../common';
import { PinRack } from '../drawings';

interface DrillCardProps {
    drill: TrackedDrill;
    handle?: ReactNode;
    onEdit: (drill: TrackedDrill) => void;
}

function describeRecord({ status, leavePins, before, since }: TrackedDrill): string {
    if (status === 'done') return `Before ${before.made} of ${before.attempts} · since ${since.made} of ${since.attempts}`;
    return before.attempts === 0 ? `No attempts at the ${leaveName(leavePins)} yet` : `Made ${before.made} of ${before.attempts}`;
}

export function DrillCard({ drill, handle, onEdit }: DrillCardProps): ReactElement {
    const { title, focus, leavePins, ballId, status, doneOn } = drill;
    const { ballName } = useWording();
    const [saveDrill] = useSaveDrillMutation();
    const handleStatus = useAction((changed: DrillStatus) => saveDrill({ ...drill, status: changed }).unwrap());
    const done = status === 'done';
    const details = dotted(done && doneOn && `Done ${formatDayNear(doneOn, today())}`, ballId && ballName(ballId), focus);

    return (
        <Card style={[styles.card, !handle && styles.handleless]}>
            {handle}
            <Tappable onPress={() => onEdit(drill)} style={[layout.wideRow, layout.fill]}>
                <View style={[layout.center, styles.picture]}>
                    {leavePins.length > 0 ? <PinRack pins={leavePins} /> : <Glyph name="bullseye-arrow" size={30} ink="primary" />}
                </View>
                <View style={styles.text}>
                    <AppText variant="title">{title}</AppText>
                    {details !== '' && <AppText variant="caption">{details}</AppText>}
                    <View style={layout.wrap}>
                        {!done && <Tag text={DRILL_STATUS_LABELS[status]} status={status === 'queued' ? 'info' : 'warning'} />}
                        {leavePins.length > 0 && (
                            <AppText variant={done ? 'label' : 'caption'} style={layout.shrink}>
                                {describeRecord(drill)}
                            </AppText>
                        )}
                    </View>
                </View>
            </Tappable>
            <IconAction
                icon={done ? 'check-circle' : 'circle-outline'}
                label={`${done ? 'Reopen' : 'Mark done'}: ${title}`}
                ink={done ? 'success' : 'muted'}
                onPress={() => handleStatus(done ? 'queued' : 'done')}
            />
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { flexDirection: 'row', alignItems: 'center', gap: 0, paddingLeft: 0, paddingRight: SPACE.xs, paddingVertical: SPACE.md },
    handleless: { paddingLeft: SPACE.lg },
    picture: { width: 42 },
    text: { flex: 1, gap: 2 },
});
