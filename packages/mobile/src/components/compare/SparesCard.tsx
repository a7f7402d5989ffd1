import {
    formatAttempts,
    formatSpareRate,
    groupBy,
    kindOfTally,
    pinsOfLeave,
    poolSpares,
    sortLeaves,
    type Comparison,
    type LeaveKind,
    type LeaveOrder,
} from '@downlane/shared';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { compareViewChanged, useAppDispatch, useAppSelector } from '../../state';
import { layout } from '../../styles';
import { entriesOf } from '../../utils/entriesOf';
import { AppText, Card, Figure, OptionMenu, ShortList, Tappable } from '../common';
import { PinRack } from '../drawings';
import { ConversionRow } from './ConversionRow';
import { useOpenFigure } from './useOpenFigure';

interface SparesCardProps {
    comparison: Comparison;
}

const ORDER_LABELS: Record<LeaveOrder, string> = { missed: 'Most missed', left: 'Most left' };
const KIND_LABELS: Record<LeaveKind, string> = { single: 'Single pins', multiple: 'Other non-splits', split: 'Splits' };

export function SparesCard({ comparison: { filter, leaves } }: SparesCardProps): ReactElement {
    const dispatch = useAppDispatch();
    const openFigure = useOpenFigure();
    const order = useAppSelector((state) => state.compare.leaveOrder);

    if (leaves.length === 0) {
        return (
            <Card title="Spare conversion">
                <AppText variant="caption">No spare leaves were recorded in these sessions.</AppText>
            </Card>
        );
    }

    const byKind = groupBy(leaves, kindOfTally);
    return (
        <Card
            title="Spare conversion"
            action={
                <OptionMenu
                    label="Sort"
                    labels={ORDER_LABELS}
                    value={order}
                    onChange={(leaveOrder) => dispatch(compareViewChanged({ leaveOrder }))}
                />
            }
        >
            <View style={layout.topRow}>
                {entriesOf(KIND_LABELS).map(([kind, label]) => {
                    const ofKind = byKind.get(kind) ?? [];
                    const tally = poolSpares(ofKind);
                    return (
                        <Tappable
                            key={kind}
                            style={layout.fill}
                            onPress={() =>
                                openFigure(label, formatAttempts(tally), {
                                    filter,
                                    counts: 'leaves',
                                    leaves: ofKind.map(({ leave }) => leave),
                                })
                            }
                        >
                            <Figure
                                small
                                value={formatSpareRate(tally)}
                                caption={label.toLowerCase()}
                                sample={`${tally.made} of ${tally.attempts}`}
                                style={null}
                            />
                        </Tappable>
                    );
                })}
            </View>
            <ShortList items={sortLeaves(leaves, order)} first={5}>
                {(tally) => (
                    <ConversionRow
                        key={tally.leave}
                        picture={<PinRack pins={pinsOfLeave(tally.leave)} />}
                        title={tally.leave}
                        tally={tally}
                        onPress={() => router.navigate({ pathname: '/leave/[name]', params: { name: tally.leave } })}
                    />
                )}
            </ShortList>
        </Card>
    );
}
