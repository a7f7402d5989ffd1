import { currentGame, isPinByPin, MAX_GAMES, NO_FIGURE, seriesOf, turnToGame } from '@downlane/shared';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LiveView } from '../../state';
import { layout } from '../../styles';
import { AppText, Figure } from '../common';
import { PAD_BUTTON_HEIGHT, PadButtons } from './PadButtons';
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
    const handleNext = (): void => enter((now) => turnToGame(now, number + 1));
    return (
        <>
            <PadHeader
                title={`Game ${number}`}
                caption={isPinByPin(game) ? 'Tap a frame to correct it' : 'Entered by hand'}
                timeline={timeline}
            >
                {!isPinByPin(game) && <TotalAction night={night} />}
            </PadHeader>
            <View style={[layout.row, styles.figures]}>
                <Figure value={game.score ?? NO_FIGURE} caption="score" />
                <Figure value={game.strikes ?? NO_FIGURE} caption="strikes" />
                <Figure value={seriesOf(night.session.games)} caption="series" />
            </View>
            {number < MAX_GAMES && <PadButtons buttons={[{ text: 'Next game', primary: true, onPress: handleNext }]} />}
            {/* Where Strike was and will be, so that a double tap on it or on "Next game" does not press the other. */}
            <View style={[layout.center, styles.hint]}>
                <AppText variant="caption">Done for the night? Finish is at the top.</AppText>
            </View>
        </>
    );
}

const styles = StyleSheet.create({
    figures: { flex: 1, maxHeight: 300 },
    hint: { minHeight: PAD_BUTTON_HEIGHT },
});
