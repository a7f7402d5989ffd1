import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import { useAction } from '../../hooks';
import { useReorderDrillsMutation, type TrackedDrill } from '../../state';
import { FAB_CLEARANCE, layout, SPACE } from '../../styles';
import { AppText, ShortList } from '../common';
import { DRAG_AFTER_MS, DragHandle } from './DragHandle';
import { DrillCard } from './DrillCard';

interface PracticeQueueProps {
    drills: TrackedDrill[];
    onEdit: (drill: TrackedDrill) => void;
}

export function PracticeQueue({ drills, onEdit }: PracticeQueueProps): ReactElement {
    const page = useAnimatedRef<Animated.ScrollView>();
    const [reorderDrills] = useReorderDrillsMutation();
    // The list holds a dragged order by itself, so after a failed save it is mounted afresh on the stored one.
    const [failedSaves, setFailedSaves] = useState(0);

    const queue = drills.filter(({ status }) => status !== 'done');
    const done = drills.filter(({ status }) => status === 'done').sort((a, b) => (b.doneAt ?? '').localeCompare(a.doneAt ?? ''));

    const handleMove = useAction(async (from: number, to: number) => {
        const ids = queue.map(({ id }) => id);
        const { error } = await reorderDrills(ids.toSpliced(from, 1).toSpliced(to, 0, ...ids.slice(from, from + 1)));
        if (!error) return;
        setFailedSaves(failedSaves + 1);
        throw error;
    });

    return (
        <Animated.ScrollView ref={page} contentContainerStyle={[layout.narrow, layout.stack, styles.page]}>
            {queue.length === 0 && <AppText ink="muted">Nothing is queued.</AppText>}
            <Sortable.Grid
                key={failedSaves}
                customHandle
                data={queue}
                rowGap={SPACE.md}
                activeItemScale={1.02}
                dragActivationDelay={DRAG_AFTER_MS}
                dragActivationFailOffset={200}
                itemEntering={null}
                itemExiting={null}
                overDrag="vertical"
                scrollableRef={page}
                onDragEnd={({ fromIndex, toIndex }) => fromIndex !== toIndex && handleMove(fromIndex, toIndex)}
                renderItem={({ item, index }) => (
                    <DrillCard
                        drill={item}
                        onEdit={onEdit}
                        handle={
                            <DragHandle
                                title={item.title}
                                onMoveUp={index > 0 ? () => handleMove(index, index - 1) : undefined}
                                onMoveDown={index < queue.length - 1 ? () => handleMove(index, index + 1) : undefined}
                            />
                        }
                    />
                )}
            />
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
    heading: { marginTop: SPACE.md },
});
