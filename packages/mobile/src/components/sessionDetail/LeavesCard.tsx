import {
    describeLeave,
    distinct,
    dotted,
    formatAttempts,
    formatSpareRate,
    leaveName,
    leavesOf,
    pinsOfLeave,
    sortLeaves,
} from '@downlane/shared';
import type { ReactElement } from 'react';
import { useWording } from '../../hooks';
import type { SessionReport } from '../../state';
import { AppText, Card, ListRow, ShortList } from '../common';
import { PinRack } from '../drawings';

interface LeavesCardProps {
    report: SessionReport;
}

export function LeavesCard({ report: { session, leaves, tally } }: LeavesCardProps): ReactElement | null {
    const { ballName } = useWording();
    if (leaves.length === 0) return null;

    const attempts = leavesOf(session);
    const thrownAt = (name: string): string[] =>
        distinct(attempts.filter(({ pins }) => leaveName(pins) === name).map(({ ballId }) => ballId));
    return (
        <Card
            title="Spare leaves"
            action={<AppText variant="caption">{dotted(formatAttempts(tally), formatSpareRate(tally))}</AppText>}
        >
            <ShortList items={sortLeaves(leaves, 'left')} first={6}>
                {(leave) => (
                    <ListRow
                        key={leave.leave}
                        picture={<PinRack pins={pinsOfLeave(leave.leave)} />}
                        title={describeLeave(pinsOfLeave(leave.leave))}
                        caption={thrownAt(leave.leave).map(ballName).join(', ')}
                    >
                        <AppText variant="figure">{`${leave.made} of ${leave.attempts}`}</AppText>
                    </ListRow>
                )}
            </ShortList>
        </Card>
    );
}
