import { EMPTY_GAME, gameFormValues, isPinByPin, listedBalls, MAX_GAMES, plural, withoutGame } from '@downlane/shared';
import { useState, type ReactElement } from 'react';
import { useFieldArray } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useAction, useAsk } from '../../hooks';
import { layout, SPACE } from '../../styles';
import { Card, TextAction } from '../common';
import { fill } from '../forms';
import { GameFields } from './GameFields';
import { ScoreField } from './ScoreField';
import type { SectionProps } from './sessionFields';

/** Starts as a row of scores, and unfolds into every field of every game. */
export function GamesSection({ form }: SectionProps): ReactElement {
    const ask = useAsk();
    const { fields, append, replace } = useFieldArray({ control: form.control, name: 'games' });
    const [unfolded, setUnfolded] = useState(() =>
        fields.some((game) => game.strikes || game.lanePair || game.ballIds || isPinByPin(game))
    );

    const handleRemove = useAction(async (index: number) => {
        const number = index + 1;
        const before = form.getValues();
        const { games, moves, leaves } = before;
        const kept = { moves: withoutGame(moves, number), leaves: withoutGame(leaves, number) };
        const losses = [
            games[index]?.frames.length ? 'its pins' : games[index]?.score && 'its score',
            kept.moves.length < moves.length && plural(moves.length - kept.moves.length, 'move'),
            kept.leaves.length < leaves.length && plural(leaves.length - kept.leaves.length, 'leave'),
        ].filter(Boolean);
        const message = `It takes ${losses.join(', ')} with it. Later games are renumbered.`;
        if (losses.length > 0 && !(await ask({ title: `Remove game ${number}?`, message, proceed: 'Remove' }))) return;

        // The moves that go may have decided the other games' balls, which stay as they were.
        const settled = games.map((game, at) =>
            kept.moves.length < moves.length ? { ...game, ballIds: listedBalls(before, at + 1) } : game
        );
        replace(settled.toSpliced(index, 1));
        fill(form, kept);
    });

    return (
        <Card title="Games">
            <View style={unfolded ? layout.stack : styles.scores}>
                {fields.map(({ id }, index) =>
                    unfolded ? (
                        <GameFields key={id} form={form} index={index} onRemove={() => handleRemove(index)} />
                    ) : (
                        <ScoreField key={id} form={form} index={index} label={`Game ${index + 1}`} style={styles.score} />
                    )
                )}
            </View>
            <View style={[layout.wrap, styles.actions]}>
                {fields.length < MAX_GAMES && (
                    <TextAction icon="plus" text="Add game" onPress={() => append(gameFormValues(EMPTY_GAME))} />
                )}
                {!unfolded && <TextAction icon="tune-variant" text="Strikes, balls and lanes" onPress={() => setUnfolded(true)} />}
            </View>
        </Card>
    );
}

const styles = StyleSheet.create({
    scores: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACE.sm, marginHorizontal: -SPACE.xs },
    score: { width: '33.3%', paddingHorizontal: SPACE.xs },
    actions: { justifyContent: 'space-between', marginBottom: -SPACE.sm },
});
