import { dotted, formatLanePair, isPinByPin, listedBalls, plural, type Session } from '@downlane/shared';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWording } from '../../hooks';
import { SPACE } from '../../styles';
import { AppText, Card } from '../common';
import { Scoreboard } from '../sessions';

interface GamesCardProps {
    session: Session;
}

/** Shown only when the games have more to tell than their scores. */
export function GamesCard({ session }: GamesCardProps): ReactElement | null {
    const { ballName } = useWording();
    const games = session.games.map((game, index) => ({
        ...game,
        balls: listedBalls(session, index + 1)
            .map(ballName)
            .join(', '),
    }));
    const plain = games.every(
        (game) => !isPinByPin(game) && game.strikes === null && game.lanePair === null && game.balls === games[0]?.balls
    );
    if (plain) return null;
    return (
        <Card title="Games">
            {games.map((game, index) => (
                <View key={index} style={styles.game}>
                    <AppText variant="caption">
                        <AppText variant="label">{`Game ${index + 1}  `}</AppText>
                        {dotted(
                            game.strikes !== null && plural(game.strikes, 'strike'),
                            game.lanePair && formatLanePair(game.lanePair),
                            game.balls
                        )}
                    </AppText>
                    {isPinByPin(game) && <Scoreboard frames={game.frames} />}
                </View>
            ))}
        </Card>
    );
}

const styles = StyleSheet.create({
    game: { gap: SPACE.xs },
});
