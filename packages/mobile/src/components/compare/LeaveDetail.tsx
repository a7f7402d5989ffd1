import {
    describeLeave,
    dotted,
    formatAttempts,
    formatSpareRate,
    isFiltered,
    newDrill,
    pinsOfLeave,
    poolSpares,
    type CompareFilter,
} from '@downlane/shared';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useBalls, useNotify } from '../../hooks';
import type { ThrownTally } from '../../state';
import { newId } from '../../utils/newId';
import { AppButton, AppText, Card, ListRow, Page } from '../common';
import { BallIcon, PinRack } from '../drawings';
import { DrillSheet } from '../practice';
import { plateAboutLeave, PlateRow } from '../reference';
import { ConversionRow } from './ConversionRow';
import { useOpenFigure } from './useOpenFigure';

interface LeaveDetailProps {
    leave: string;
    filter: CompareFilter;
    byBall: ThrownTally[];
}

export function LeaveDetail({ leave, filter, byBall }: LeaveDetailProps): ReactElement {
    const { tag, active } = useBalls();
    const notify = useNotify();
    const openFigure = useOpenFigure();
    const [drillId, setDrillId] = useState<string | null>(null);

    const pins = pinsOfLeave(leave);
    const overall = poolSpares(byBall);
    const plate = plateAboutLeave(leave);
    const scope = { filter, counts: 'leaves' as const, leaves: [leave] };
    const usualBallId = byBall.find(({ ballId }) => active.some(({ id }) => id === ballId))?.ballId ?? null;

    return (
        <Page narrow>
            <Card>
                <ListRow
                    picture={<PinRack pins={pins} width={96} />}
                    title={describeLeave(pins)}
                    caption={dotted(
                        formatSpareRate(overall),
                        formatAttempts(overall),
                        isFiltered(filter) && "within Compare's filters"
                    )}
                    onPress={() => openFigure(describeLeave(pins), formatAttempts(overall), scope)}
                />
            </Card>
            <Card title="By the ball thrown">
                {byBall.length === 0 && <AppText variant="caption">There are no attempts at this leave.</AppText>}
                {byBall.map((tally) => {
                    const ball = tally.ballId === null ? null : tag(tally.ballId);
                    const name = ball?.name ?? 'No ball named';
                    return (
                        <ConversionRow
                            key={tally.ballId}
                            picture={ball && <BallIcon color={ball.color} size={32} />}
                            title={name}
                            tally={tally}
                            onPress={() =>
                                openFigure(dotted(leave, name), formatAttempts(tally), { ...scope, thrownBallId: tally.ballId })
                            }
                        />
                    );
                })}
            </Card>
            {plate && <PlateRow plate={plate} />}
            <AppButton icon="bullseye-arrow" text="Add to practice" onPress={() => setDrillId(newId())} />
            {drillId && (
                <DrillSheet
                    drill={{ ...newDrill(drillId), title: describeLeave(pins), leavePins: pins, ballId: usualBallId }}
                    onSaved={() =>
                        notify('Added to your practice queue', { label: 'View', onPress: () => router.dismissTo('/practice') })
                    }
                    onClose={() => setDrillId(null)}
                />
            )}
        </Page>
    );
}
