import {
    capitalize,
    changeBall,
    currentGame,
    currentLine,
    describeShift,
    enterMove,
    firstLine,
    formatLanePair,
    nextMoment,
    nextMove,
    NO_FIGURE,
    recentShifts,
    shiftLine,
    type Move,
    type Night,
} from '@downlane/shared';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSettings } from '../../hooks';
import { layout, SPACE } from '../../styles';
import { ActionMenu, Card, Choice, Figure } from '../common';
import { MoveSheet } from '../sessions';
import { BallMenu } from './BallMenu';
import { LanePairSheet } from './LanePairSheet';
import { useEntries } from './useEntries';

interface LineCardProps {
    night: Night;
    lastMoves?: Move[];
}

export function LineCard({ night, lastMoves = [] }: LineCardProps): ReactElement {
    const { hand } = useSettings();
    const { enter } = useEntries();
    const [sheet, setSheet] = useState<'move' | 'lanes' | null>(null);
    const line = currentLine(night);
    const lanePair = currentGame(night).lanePair ?? night.session.lanePair;
    const shifts = recentShifts(night, lastMoves).map((shift) => ({
        text: capitalize(describeShift(shift, hand) ?? ''),
        onPress: () => enter((now) => shiftLine(now, shift)),
    }));

    return (
        <Card style={styles.card}>
            <View style={layout.row}>
                <View style={[layout.row, layout.fill]}>
                    <BallMenu
                        label="Ball"
                        ballId={night.cursor.ballId}
                        onPick={(ballId) => enter((now) => changeBall(now, ballId))}
                    />
                </View>
                {line && <ActionMenu entries={shifts}>{(open) => <Choice kind="menu" text="Move" onPress={open} />}</ActionMenu>}
                <Choice text={line ? 'Line…' : 'Set line'} onPress={() => setSheet('move')} />
            </View>
            <View style={layout.row}>
                <Figure small value={line?.feetBoard ?? NO_FIGURE} caption="feet" style={styles.figure} />
                <Figure small value={line?.targetBoard ?? NO_FIGURE} caption="target" style={styles.figure} />
                <Figure small value={line?.breakpointBoard ?? NO_FIGURE} caption="breakpoint" style={styles.figure} />
                <Choice text={lanePair ? formatLanePair(lanePair) : 'Lanes…'} onPress={() => setSheet('lanes')} />
            </View>
            {sheet === 'move' && (
                <MoveSheet
                    move={nextMove(night) ?? { ...firstLine(night.cursor.ballId), ...nextMoment(night) }}
                    onSave={(move) => enter((now) => enterMove(now, move))}
                    onClose={() => setSheet(null)}
                />
            )}
            {sheet === 'lanes' && <LanePairSheet game={night.cursor.game} lanePair={lanePair} onClose={() => setSheet(null)} />}
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { gap: 0, paddingHorizontal: SPACE.sm, paddingVertical: 2 },
    figure: { flexGrow: 1 },
});
