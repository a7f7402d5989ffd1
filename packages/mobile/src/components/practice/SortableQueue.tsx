import { useState, type ReactElement } from 'react';
import type Animated from 'react-native-reanimated';
import type { AnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import { useAction } from '../../hooks';
import { useReorderDrillsMutation, type TrackedDrill } from '../../state';
import { SPACE } from '../../styles';
import { DRAG_AFTER_MS, DragHandle } from './DragHandle';
import { DrillCard } from './DrillCard';

interface SortableQueueProps {
    queue: TrackedDrill[];
    /** Scrolls when a drill is dragged to its edge. */
    page: AnimatedRef<Animated.ScrollView>;
    onEdit: (drill: TrackedDrill) => void;
}

export function SortableQueue({ queue, page, onEdit }: SortableQueueProps): ReactElement {
    const [reorderDrills] = useReorderDrillsMutation();
    // The list holds a dragged order by itself, so after a failed save it is mounted afresh on the stored one.
    const [failedSaves, setFailedSaves] = useState(0);

    const handleMove = useAction(async (from: number, to: number) => {
        const ids = queue.map(({ id }) => id);
        const { error } = await reorderDrills(ids.toSpliced(from, 1).toSpliced(to, 0, ...ids.slice(from, from + 1)));
        if (!error) return;
        setFailedSaves(failedSaves + 1);
        throw error;
    });

    return (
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
    );
}
