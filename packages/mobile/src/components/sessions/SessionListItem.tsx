import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSessionSummariesQuery } from '../../state';
import { Card, TextAction } from '../common';
import { SessionCard } from './SessionCard';

interface SessionListItemProps {
    serial: number;
    page: number[];
    onOpen: (id: string) => void;
}

export const SessionListItem = memo(function SessionListItem({ serial, page, onOpen }: SessionListItemProps): ReactElement {
    const { session, isError, refetch } = useSessionSummariesQuery(page, {
        selectFromResult: (read) => ({ session: read.data?.find((summary) => summary.serial === serial), isError: read.isError }),
    });
    if (session) return <SessionCard session={session} onOpen={onOpen} />;
    return (
        <Card style={styles.unread}>
            {isError && <TextAction icon="refresh" text="This session couldn't be read. Try again" onPress={refetch} />}
        </Card>
    );
});

const styles = StyleSheet.create({
    unread: { height: 115, justifyContent: 'center' },
});
