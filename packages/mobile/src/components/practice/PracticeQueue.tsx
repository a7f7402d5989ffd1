import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import type { TrackedDrill } from '../../state';
import { FAB_CLEARANCE, layout, SPACE, TOUCH } from '../../styles';
import { AppText, Deferred, ShortList } from '../common';
import { DrillCard } from './DrillCard';
import { SortableQueue } from './SortableQueue';

interface PracticeQueueProps {
    drills: TrackedDrill[];
    onEdit: (drill: TrackedDrill) => void;
}

export function PracticeQueue({ drills, onEdit }: PracticeQueueProps): ReactElement {
    const page = useAnimatedRef<Animated.ScrollView>();
    const queue = drills.filter(({ status }) => status !== 'done');
    const done = drills.filter(({ status }) => status === 'done').sort((a, b) => (b.doneAt ?? '').localeCompare(a.doneAt ?? ''));

    return (
        <Animated.ScrollView ref={page} contentContainerStyle={[layout.narrow, layout.stack, styles.page]}>
            {queue.length === 0 && <AppText ink="muted">Nothing is queued.</AppText>}
            <Deferred
                meanwhile={queue.map((drill) => (
                    <DrillCard key={drill.id} drill={drill} handle={<View style={styles.handle} />} onEdit={onEdit} />
                ))}
            >
                <SortableQueue queue={queue} page={page} onEdit={onEdit} />
            </Deferred>
            {done.length > 0 && (
                <AppText role="heading" aria-level={2} variant="title" style={styles.heading}>
                    Done
                </AppText>
            )}
            <ShortList items={done} first={10}>
                {(drill) => <DrillCard key={drill.id} drill={drill} onEdit={onEdit} />}
            </ShortList>
        </Animated.ScrollView>
    );
}

const styles = StyleSheet.create({
    page: { padding: SPACE.lg, paddingBottom: FAB_CLEARANCE },
    handle: { width: TOUCH },
    heading: { marginTop: SPACE.md },
});
