import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAction, useNotify } from '../../hooks';
import { useDeleteEventMutation, useRestoreEventMutation, type BallHistory, type LineageEntry } from '../../state';
import { layout, RADIUS, SPACE, useAppTheme } from '../../styles';
import { AppText, LongList } from '../common';
import { EventSheet } from './EventSheet';
import { LineageRow } from './LineageRow';

interface LineageListProps {
    history: BallHistory;
    /** Scrolls with the list, above it. */
    children?: ReactNode;
}

/** A card whose rows are a windowed list, so it is drawn as a top, rows and a bottom. */
export function LineageList({ history, children }: LineageListProps): ReactElement {
    const { ink } = useAppTheme();
    const { bottom } = useSafeAreaInsets();
    const notify = useNotify();
    const [deleteEvent] = useDeleteEventMutation();
    const [restoreEvent] = useRestoreEventMutation();
    const [editing, setEditing] = useState<LineageEntry | null>(null);

    const entries = useMemo(() => history.lineage.toReversed(), [history]);
    const changes = useMemo(() => new Map(history.story.changes.map((change) => [change.eventId, change])), [history]);
    const card = { backgroundColor: ink.card, borderColor: ink.rule };

    const handleRestore = useAction(({ venue, league, ...event }: LineageEntry) => restoreEvent(event).unwrap());
    const handleDelete = useAction(async (entry: LineageEntry) => {
        await deleteEvent(entry.id).unwrap();
        setEditing(null);
        notify('Event deleted', { label: 'Undo', onPress: () => handleRestore(entry) });
    });

    return (
        <>
            <LongList
                data={entries}
                initialNumToRender={children ? 3 : 16}
                keyExtractor={({ id }) => id}
                contentContainerStyle={styles.list}
                ListHeaderComponent={
                    <View style={layout.stack}>
                        {children}
                        <View style={[styles.top, card]}>
                            <AppText role="heading" aria-level={2} variant="title">
                                Lineage
                            </AppText>
                            {entries.length === 0 && (
                                <AppText variant="caption">Surface work and games will be listed here, newest first.</AppText>
                            )}
                        </View>
                    </View>
                }
                renderItem={({ item, index }) => (
                    <View style={[styles.middle, card]}>
                        <LineageRow
                            entry={item}
                            change={changes.get(item.id)}
                            canMoveLater={entries[index - 1]?.date === item.date}
                            canMoveEarlier={entries[index + 1]?.date === item.date}
                            onEdit={setEditing}
                        />
                    </View>
                )}
                ListFooterComponent={<View style={[styles.bottom, card, { marginBottom: bottom }]} />}
            />
            {editing && (
                <EventSheet
                    event={editing}
                    history={history}
                    onDelete={() => handleDelete(editing)}
                    onClose={() => setEditing(null)}
                />
            )}
        </>
    );
}

const styles = StyleSheet.create({
    list: { padding: SPACE.lg },
    top: {
        gap: SPACE.sm,
        padding: SPACE.lg,
        paddingBottom: SPACE.xs,
        borderWidth: 1,
        borderBottomWidth: 0,
        borderTopLeftRadius: RADIUS.card,
        borderTopRightRadius: RADIUS.card,
    },
    middle: { paddingHorizontal: SPACE.lg, borderLeftWidth: 1, borderRightWidth: 1 },
    bottom: {
        height: SPACE.md,
        borderWidth: 1,
        borderTopWidth: 0,
        borderBottomLeftRadius: RADIUS.card,
        borderBottomRightRadius: RADIUS.card,
    },
});
