import {
    capitalize,
    changeBall,
    currentGame,
    currentLine,
    describeShift,
    enterMove,
    firstLine,
    formatLanePair,
    isBowled,
    nextMoment,
    nextMove,
    NO_FIGURE,
    recentShifts,
    shiftLine,
    withSession,
    type Move,
    type Night,
} from '@downlane/shared';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNotify, useSettings } from '../../hooks';
import type { NightChange } from '../../state';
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
    const notify = useNotify();
    // The move in the sheet, and the moves that it joins.
    const [editing, setEditing] = useState<{ move: Move; moves: Move[] } | null>(null);
    const [askingLanes, setAskingLanes] = useState(false);

    const { moves } = night.session;
    const unscored = !isBowled(currentGame(night));
    const line = currentLine(night);
    const lanePair = currentGame(night).lanePair ?? night.session.lanePair;

    // Without pins there is no telling a warm-up change from one made in a game whose total will be typed.
    const handleQuick = (change: NightChange): void => {
        enter(change);
        const move = unscored && nextMove(change(night));
        if (move) notify(`Set from frame ${move.frame}.`, { label: 'Pick frame', onPress: () => setEditing({ move, moves }) });
    };
    const handleEdit = (): void =>
        setEditing({ move: nextMove(night) ?? { ...firstLine(night.cursor.ballId), ...nextMoment(night) }, moves });
    const handleSave = (move: Move, others: Move[]): void => enter((now) => enterMove(withSession(now, { moves: others }), move));

    const shifts = recentShifts(night, lastMoves).map((shift) => ({
        text: capitalize(describeShift(shift, hand) ?? ''),
        onPress: () => handleQuick((now) => shiftLine(now, shift)),
    }));

    return (
        <Card style={styles.card}>
            <View style={layout.row}>
                <View style={[layout.row, layout.fill]}>
                    <BallMenu
                        label="Ball"
                        ballId={night.cursor.ballId}
                        onPick={(ballId) => handleQuick((now) => changeBall(now, ballId))}
                    />
                </View>
                {line && <ActionMenu entries={shifts}>{(open) => <Choice kind="menu" text="Move" onPress={open} />}</ActionMenu>}
                <Choice text={line ? 'Line…' : 'Set line'} onPress={handleEdit} />
            </View>
            <View style={layout.row}>
                <Figure small value={line?.feetBoard ?? NO_FIGURE} caption="feet" style={styles.figure} />
                <Figure small value={line?.targetBoard ?? NO_FIGURE} caption="target" style={styles.figure} />
                <Figure small value={line?.breakpointBoard ?? NO_FIGURE} caption="breakpoint" style={styles.figure} />
                <Choice text={lanePair ? formatLanePair(lanePair) : 'Lanes…'} onPress={() => setAskingLanes(true)} />
            </View>
            {editing && (
                <MoveSheet
                    move={editing.move}
                    asksFrame={unscored}
                    onSave={(move) => handleSave(move, editing.moves)}
                    onClose={() => setEditing(null)}
                />
            )}
            {askingLanes && <LanePairSheet game={night.cursor.game} lanePair={lanePair} onClose={() => setAskingLanes(false)} />}
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { gap: 0, paddingHorizontal: SPACE.sm, paddingVertical: 2 },
    figure: { flexGrow: 1 },
});
