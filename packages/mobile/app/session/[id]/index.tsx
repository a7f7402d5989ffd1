import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { AwaitedScreen } from '../../../src/components/common';
import { SessionDetail } from '../../../src/components/sessionDetail';
import { useKept, useWhileFocused } from '../../../src/hooks';
import { useAppSelector, useReportQuery } from '../../../src/state';

export default function SessionRoute(): ReactElement {
    const { id } = useLocalSearchParams<{ id: string }>();
    const picked = useAppSelector((state) => state.sessions.picked);
    const report = useKept(useReportQuery(picked?.id === id ? picked : { id }, useWhileFocused()));
    return (
        <AwaitedScreen subject="Session" parent="/sessions" read={report}>
            {(data) => <SessionDetail report={data} />}
        </AwaitedScreen>
    );
}
