import { LEAVE_RULES, pinsOfLeave } from '@downlane/shared';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { Awaited, MissingScreen, Screen } from '../../src/components/common';
import { LeaveDetail } from '../../src/components/compare';
import { useKept, useWhileFocused } from '../../src/hooks';
import { useAppSelector, useLeaveByBallQuery } from '../../src/state';

export default function LeaveRoute(): ReactElement {
    const { name: leave } = useLocalSearchParams<{ name: string }>();
    const filter = useAppSelector((state) => state.compare.filter);
    const byBall = useKept(useLeaveByBallQuery({ filter, leave }, useWhileFocused()));
    if (!LEAVE_RULES.pins.safeParse(pinsOfLeave(leave)).success) return <MissingScreen subject="Leave" parent="/compare" />;
    return (
        <Screen title="Spare leave" parent="/compare">
            <Awaited read={byBall}>{(data) => <LeaveDetail leave={leave} filter={filter} byBall={data} />}</Awaited>
        </Screen>
    );
}
