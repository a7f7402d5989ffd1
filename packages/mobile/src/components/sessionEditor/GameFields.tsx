import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout, SPACE, useAppTheme } from '../../styles';
import { AppText, IconAction } from '../common';
import { FieldRow, TextField } from '../forms';
import { Scoreboard } from '../sessions';
import { GameBalls } from './GameBalls';
import { ScoreField } from './ScoreField';
import type { SectionProps } from './sessionFields';

interface GameFieldsProps extends SectionProps {
    index: number;
    onRemove: () => void;
}

/** A pin-by-pin game shows its sheet in place of the score and strikes, which come from its pins. */
export function GameFields({ form, index, onRemove }: GameFieldsProps): ReactElement {
    const { ink } = useAppTheme();
    const { control } = form;
    const title = `Game ${index + 1}`;
    const frames = form.getValues(`games.${index}.frames`);
    const typed = frames.length === 0;
    return (
        <View role="group" aria-label={title} style={[styles.game, { borderColor: ink.rule }]}>
            <View style={[layout.row, styles.heading]}>
                <AppText variant="label" style={layout.fill}>
                    {typed ? title : `${title} · scored pin by pin`}
                </AppText>
                <IconAction icon="delete-outline" label={`Remove game ${index + 1}`} ink="muted" onPress={onRemove} />
            </View>
            {!typed && <Scoreboard frames={frames} />}
            <FieldRow>
                {typed && <ScoreField form={form} index={index} label="Score" />}
                {typed && (
                    <TextField
                        control={control}
                        name={`games.${index}.strikes`}
                        label="Strikes"
                        spokenLabel={`${title} strikes`}
                        kind="whole"
                    />
                )}
                <TextField
                    control={control}
                    name={`games.${index}.lanePair`}
                    label="Lanes"
                    spokenLabel={`${title} lanes`}
                    kind="figures"
                />
            </FieldRow>
            <GameBalls form={form} index={index} />
        </View>
    );
}

const styles = StyleSheet.create({
    game: { gap: SPACE.xs, borderTopWidth: 1 },
    heading: { marginRight: -SPACE.sm, marginBottom: -SPACE.sm },
});
