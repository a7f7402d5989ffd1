import {
    averageOf,
    describePinfall,
    dotted,
    formatAverage,
    formatStrikeRate,
    PERFECT_GAME,
    plural,
    type Comparison,
} from '@downlane/shared';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { compareViewChanged, useAppDispatch } from '../../state';
import { layout, SPACE } from '../../styles';
import { AppText, Card, Meter, OptionMenu, ShortList, Tappable } from '../common';
import { GROUPING_LABELS, type NamedGroup } from './groupings';
import { useOpenFigure } from './useOpenFigure';

export interface GroupsProps {
    comparison: Comparison;
    groups: NamedGroup[];
}

export function AverageBars({ comparison: { filter, by, chartedBallIds }, groups }: GroupsProps): ReactElement {
    const dispatch = useAppDispatch();
    const openFigure = useOpenFigure();
    const charted = [...chartedBallIds, ...filter.ballIds];
    const bars = groups.filter(({ value, games }) => (by === 'ball' ? charted.includes(String(value)) : games > 0));

    return (
        <Card
            title={`Average by ${GROUPING_LABELS[by].toLowerCase()}`}
            action={
                <OptionMenu
                    label="Group by"
                    text="Group by"
                    labels={GROUPING_LABELS}
                    value={by}
                    onChange={(chosen) => dispatch(compareViewChanged({ by: chosen }))}
                />
            }
        >
            {bars.length === 0 && (
                <AppText variant="caption">{by === 'ball' ? 'No scored game lists a ball.' : 'No game has a score.'}</AppText>
            )}
            <ShortList key={by} items={bars} first={6}>
                {(group) => (
                    <Tappable
                        key={group.value}
                        style={styles.bar}
                        onPress={() =>
                            openFigure(group.name, describePinfall(group), {
                                filter,
                                counts: group.games > 0 ? 'games' : 'leaves',
                                group: { by, value: group.value },
                            })
                        }
                    >
                        <View style={layout.row}>
                            <View style={[layout.wrap, layout.fill]}>
                                <AppText variant="subtitle" style={layout.shrink}>
                                    {group.name}
                                </AppText>
                                <AppText variant="caption">
                                    {group.games === 0
                                        ? 'Spares only'
                                        : dotted(
                                              plural(group.games, 'game'),
                                              group.racks > 0 && `${formatStrikeRate(group)} strikes`
                                          )}
                                </AppText>
                            </View>
                            <AppText variant="figureLarge">{formatAverage(group)}</AppText>
                        </View>
                        <Meter share={(averageOf(group) ?? 0) / PERFECT_GAME} color={group.color} />
                    </Tappable>
                )}
            </ShortList>
        </Card>
    );
}

const styles = StyleSheet.create({
    bar: { gap: SPACE.xs, justifyContent: 'center', marginTop: -SPACE.xs },
});
