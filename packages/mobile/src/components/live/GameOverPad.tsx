import { currentGame, isPinByPin, MAX_GAMES, NO_FIGURE, seriesOf, turnToGame } from '@downlane/shared';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LiveView } from '../../state';
import { layout } from '../../styles';
import { Figure } from '../common';
import { PadButtons } from './PadButtons';
import { PadHeader } from './PadHeader';
import { TotalAction } from './TotalAction';
import { useEntries } from './useEntries';

interface GameOverPadProps {
    timeline: LiveView['shown'];
}

/** For a game that takes no more pins: it is over, or it was entered by hand. */
export function GameOverPad({ timeline }: GameOverPadProps): ReactElement {
    const { enter } = useEntries();
    const { night } = timeline;
    const number = night.cursor.game;
    const game = currentGame(night);
    return (
        <>
            <PadHeader
                title={`Game ${number}`}
                caption={isPinByPin(game) ? 'Tap a frame to correct it' : 'Entered by hand'}
                timeline={timeline}
            >
                {!isPinByPin(game) && <TotalAction night={night} />}
            </PadHeader>
            {/* Away from where Strike was and will be, so that a double tap on either does not press the other. */}
            <View style={styles.next}>
                {number < MAX_GAMES && (
                    <PadButtons
                        buttons={[{ text: 'Next game', primary: true, onPress: () => enter((now) => turnToGame(now, number + 1)) }]}
                    />
                )}
            </View>
            <View style={layout.row}>
                <Figure value={game.score ?? NO_FIGURE} caption="score" />
                <Figure value={game.strikes ?? NO_FIGURE} caption="strikes" />
                <Figure value={seriesOf(night.session.games)} caption="series" />
            </View>
        </>
    );
}

const styles = StyleSheet.create({
    next: { flex: 1, maxHeight: 360, justifyContent: 'center' },
});
