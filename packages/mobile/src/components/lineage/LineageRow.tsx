import { describeEvent, describePinfall, dotted, formatDayNear, today, type EventType, type FinishChange } from '@downlane/shared';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOpenSession } from '../../hooks';
import type { LineageEntry } from '../../state';
import { layout, SPACE, useAppTheme } from '../../styles';
import { AppText, Glyph, Tappable, type GlyphName } from '../common';
import { NudgeMenu, type NudgeMenuProps } from './NudgeMenu';

interface LineageRowProps extends NudgeMenuProps {
    change?: FinishChange;
    onEdit: (entry: LineageEntry) => void;
}

const EVENT_ICONS: Record<EventType, GlyphName> = {
    resurface: 'autorenew',
    sand: 'texture',
    polish: 'shimmer',
    clean: 'spray-bottle',
    'oil-extract': 'water-minus',
    'games-played': 'bowling',
};

const DISC = 30;

/** An event that a session generated opens that session. Any other opens its form. */
export const LineageRow = memo(function LineageRow({ change, onEdit, ...nudging }: LineageRowProps): ReactElement {
    const { ink } = useAppTheme();
    const openSession = useOpenSession();
    const { entry } = nudging;
    const details = dotted(entry.league, entry.venue, entry.padNote, entry.note);
    const handlePress = (): void => (entry.sessionId ? openSession(entry.sessionId) : onEdit(entry));

    return (
        <View style={styles.row}>
            <View style={[styles.thread, { backgroundColor: ink.rule }]} />
            <Tappable onPress={handlePress} style={[layout.wideRow, styles.event]}>
                <View style={[layout.center, styles.disc, { backgroundColor: change ? ink.accent : ink.tint }]}>
                    <Glyph name={EVENT_ICONS[entry.type]} size={17} ink={change ? 'onAccent' : 'primary'} />
                </View>
                <View style={layout.fill}>
                    <View style={layout.row}>
                        <AppText variant="label" style={layout.fill}>
                            {describeEvent(entry)}
                        </AppText>
                        <AppText variant="caption">{formatDayNear(entry.date, today())}</AppText>
                    </View>
                    {details !== '' && (
                        <AppText variant="caption" numberOfLines={3}>
                            {details}
                        </AppText>
                    )}
                    {change && change.before.games + change.after.games > 0 && (
                        <AppText
                            variant="caption"
                            ink="text"
                        >{`Before: ${describePinfall(change.before)}\nAfter: ${describePinfall(change.after)}`}</AppText>
                    )}
                </View>
            </Tappable>
            {entry.sessionId === null && (nudging.canMoveEarlier || nudging.canMoveLater) && <NudgeMenu {...nudging} />}
        </View>
    );
});

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center' },
    thread: { position: 'absolute', top: 0, bottom: 0, left: DISC / 2 - 1, width: 2 },
    event: { flex: 1, paddingVertical: SPACE.sm - 2 },
    disc: { width: DISC, height: DISC, borderRadius: DISC / 2 },
});
