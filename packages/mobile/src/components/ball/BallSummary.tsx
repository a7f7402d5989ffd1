import {
    CORE_LABELS,
    COVERSTOCK_LABELS,
    dotted,
    formatDay,
    newEvent,
    today,
    type Ball,
    type EventType,
    type SurfaceEvent,
} from '@downlane/shared';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { BallHistory } from '../../state';
import { layout, SPACE } from '../../styles';
import { newId } from '../../utils/newId';
import { AppButton, AppText, Card, Figure, Tag } from '../common';
import { EventSheet } from '../lineage';
import { BallPortrait, PhotoStrip } from '../photos';

interface BallSummaryProps {
    ball: Ball;
    history: BallHistory;
}

export function BallSummary({ ball, history }: BallSummaryProps): ReactElement {
    const [adding, setAdding] = useState<SurfaceEvent | null>(null);
    const { grit, polished, gamesSinceResurface, totalGames } = history.condition;
    const drilling = dotted(
        ball.layoutPinToPap && `Pin-to-PAP ${ball.layoutPinToPap}`,
        ball.drillDate && `Drilled ${formatDay(ball.drillDate)}`
    );
    const handleAdd = (type: EventType): void => setAdding(newEvent(newId(), ball.id, type, today()));

    return (
        <Card style={layout.stack}>
            <View style={layout.wideRow}>
                <BallPortrait ball={ball} size={66} />
                <View style={layout.fill}>
                    <View style={layout.wrap}>
                        <AppText variant="title">{dotted(`${ball.weightLb} lb`, COVERSTOCK_LABELS[ball.coverstock])}</AppText>
                        {ball.retired && <Tag text="Retired" />}
                    </View>
                    <AppText variant="caption">
                        {dotted(ball.brandModel, CORE_LABELS[ball.core], `Shape ${ball.shapeScore}`)}
                    </AppText>
                    {drilling !== '' && <AppText variant="caption">{drilling}</AppText>}
                </View>
            </View>
            {ball.layoutNotes && <AppText>{ball.layoutNotes}</AppText>}
            <PhotoStrip photos={ball.photos} />
            <View style={layout.topRow}>
                <Figure value={grit} caption={polished ? 'grit, polished' : 'current grit'} />
                <Figure value={gamesSinceResurface} caption="since resurface" />
                <Figure value={totalGames} caption="total games" />
            </View>
            <View style={[layout.wrap, styles.buttons]}>
                <AppButton grow text="Add surface event" onPress={() => handleAdd('sand')} />
                <AppButton grow outlined text="Add games" onPress={() => handleAdd('games-played')} />
            </View>
            {adding && <EventSheet event={adding} history={history} onClose={() => setAdding(null)} />}
        </Card>
    );
}

const styles = StyleSheet.create({
    buttons: { rowGap: SPACE.sm },
});
