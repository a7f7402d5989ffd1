import { chunk, formatDay, plural } from '@downlane/shared';
import { memo, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SessionMonth } from '../../state';
import { FAB_CLEARANCE, layout, SPACE } from '../../styles';
import { AppText, LongList } from '../common';
import { SessionListItem } from './SessionListItem';

interface SessionListProps {
    months: SessionMonth[];
    onOpen: (id: string) => void;
}

type Row = SessionMonth | { serial: number; page: number[] };

const PAGE_SIZE = 25;

/** Each row knows the page that it is read with, and a page is dropped once none of its rows is on screen. */
function toRows(months: SessionMonth[]): Row[] {
    const pages = chunk(
        months.flatMap(({ serials }) => serials),
        PAGE_SIZE
    );
    let count = 0;
    return months.flatMap((month): Row[] => [
        month,
        ...month.serials.map((serial) => ({ serial, page: pages[Math.floor(count++ / PAGE_SIZE)] ?? [] })),
    ]);
}

export const SessionList = memo(function SessionList({ months, onOpen }: SessionListProps): ReactElement {
    const rows = useMemo(() => toRows(months), [months]);
    return (
        <LongList
            data={rows}
            keyExtractor={(row) => ('month' in row ? row.month : String(row.serial))}
            contentContainerStyle={styles.list}
            renderItem={({ item }) => (
                <View style={[layout.narrow, styles.row]}>
                    {'month' in item ? (
                        <View style={[layout.row, styles.month]}>
                            <AppText role="heading" aria-level={2} variant="title" style={layout.fill}>
                                {formatDay(item.month, 'month')}
                            </AppText>
                            <AppText variant="caption">{plural(item.serials.length, 'session')}</AppText>
                        </View>
                    ) : (
                        <SessionListItem {...item} onOpen={onOpen} />
                    )}
                </View>
            )}
        />
    );
});

const styles = StyleSheet.create({
    list: { paddingBottom: FAB_CLEARANCE },
    row: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.sm },
    month: { paddingTop: SPACE.sm },
});
