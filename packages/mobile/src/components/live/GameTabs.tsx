import {
    bestPossibleScore,
    countTo,
    currentGame,
    dotted,
    framesOnSheet,
    gameAt,
    MAX_GAMES,
    seriesSoFar,
    turnToGame,
    type Night,
} from '@downlane/shared';
import { useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { layout } from '../../styles';
import { AppText, Choice, IconAction } from '../common';
import { useEntries } from './useEntries';

interface GameTabsProps {
    night: Night;
}

export function GameTabs({ night }: GameTabsProps): ReactElement {
    const { session, cursor } = night;
    const { enter } = useEntries();
    const strip = useRef<ScrollView>(null);
    const played = session.games.length;
    const handleTurn = (game: number): void => enter((now) => turnToGame(now, game));

    return (
        <View style={layout.row}>
            <ScrollView
                ref={strip}
                horizontal
                showsHorizontalScrollIndicator={false}
                contentContainerStyle={layout.row}
                onContentSizeChange={() => strip.current?.scrollToEnd({ animated: false })}
            >
                {countTo(Math.max(played, cursor.game)).map((game) => (
                    <Choice
                        key={game}
                        kind="radio"
                        text={dotted(`Game ${game}`, gameAt(session, game).score?.toString())}
                        selected={game === cursor.game}
                        onPress={() => handleTurn(game)}
                    />
                ))}
                {cursor.game <= played && played < MAX_GAMES && (
                    <IconAction icon="plus" label="Add game" onPress={() => handleTurn(played + 1)} />
                )}
            </ScrollView>
            <View style={styles.totals}>
                {currentGame(night).score === null && (
                    <AppText variant="caption">Max {bestPossibleScore(framesOnSheet(night))}</AppText>
                )}
                <AppText variant="caption">Series {seriesSoFar(night)}</AppText>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    totals: { alignItems: 'flex-end' },
});
