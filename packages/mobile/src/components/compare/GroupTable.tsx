import {
    describePinfall,
    dotted,
    formatAttempts,
    formatAverage,
    formatLine,
    formatSpareRate,
    formatStrikeRate,
    NO_FIGURE,
    plural,
} from '@downlane/shared';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout, SPACE, useAppTheme } from '../../styles';
import { AppText, Card, Dot, Glyph, ShortList, Tappable } from '../common';
import type { GroupsProps } from './AverageBars';
import { GROUPING_LABELS, type NamedGroup } from './groupings';
import { useOpenFigure } from './useOpenFigure';

/** Each column gives a figure, and what stands behind it. */
const COLUMNS: Record<string, (group: NamedGroup) => [figure: string, sample: string]> = {
    Average: (group) => [formatAverage(group), group.games > 0 ? plural(group.games, 'game') : 'Spares only'],
    Strikes: (group) => [formatStrikeRate(group), plural(group.strikeGames, 'game')],
    Spares: (group) => [formatSpareRate(group), `${group.made} of ${group.attempts}`],
    'Feet / target': ({ line }) => (line ? [formatLine(line), plural(line.games, 'game')] : [NO_FIGURE, '']),
};

export function GroupTable({ comparison: { filter, by }, groups }: GroupsProps): ReactElement | null {
    const { ink } = useAppTheme();
    const openFigure = useOpenFigure();
    if (groups.length === 0) return null;

    const columns = Object.entries(COLUMNS).slice(0, by === 'ball' ? undefined : -1);
    const handleOpen = (group: NamedGroup): void =>
        openFigure(group.name, dotted(describePinfall(group), `spares ${formatAttempts(group)}`), {
            filter,
            counts: 'both',
            group: { by, value: group.value },
        });

    return (
        <Card title={`By ${GROUPING_LABELS[by].toLowerCase()}`}>
            <View aria-hidden style={styles.cells}>
                {columns.map(([heading]) => (
                    <AppText key={heading} variant="tag" ink="muted" style={layout.fill}>
                        {heading}
                    </AppText>
                ))}
            </View>
            <ShortList key={by} items={groups} first={4}>
                {(group) => {
                    const cells = columns.map(([heading, read]) => [heading, ...read(group)]);
                    return (
                        <Tappable
                            key={group.value}
                            aria-label={`${group.name}: ${cells.map((cell) => cell.join(' ').trim()).join(', ')}`}
                            onPress={() => handleOpen(group)}
                            style={[styles.row, { borderColor: ink.rule }]}
                        >
                            <View style={layout.row}>
                                {group.color && <Dot color={group.color} />}
                                <AppText variant="subtitle" style={layout.fill}>
                                    {group.name}
                                </AppText>
                                <Glyph name="chevron-right" size={18} />
                            </View>
                            <View style={styles.cells}>
                                {cells.map(([heading, figure, sample]) => (
                                    <View key={heading} style={layout.fill}>
                                        <AppText variant="figure">{figure}</AppText>
                                        <AppText variant="caption">{sample}</AppText>
                                    </View>
                                ))}
                            </View>
                        </Tappable>
                    );
                }}
            </ShortList>
        </Card>
    );
}

const styles = StyleSheet.create({
    row: { gap: 2, paddingTop: SPACE.sm, borderTopWidth: 1 },
    cells: { flexDirection: 'row', gap: 2 },
});
