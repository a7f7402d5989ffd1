import {
    CHECKPOINT_PRESETS,
    checkpointForm,
    markWithGamesUsed,
    suggestStart,
    today,
    type Ball,
    type CheckpointEntry,
    type CheckpointFormValues,
    type CheckpointRule,
    type CountedCheckpoint,
    type RuleType,
    type ServiceStart,
} from '@downlane/shared';
import { useEffect, useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { useAction, useRuledForm } from '../../hooks';
import { useDeleteCheckpointMutation, useSaveCheckpointMutation, type BallHistory } from '../../state';
import { layout } from '../../styles';
import { entriesOf } from '../../utils/entriesOf';
import { newId } from '../../utils/newId';
import { Choice, TextAction } from '../common';
import { DayField, FieldRow, fill, FormSheet, SelectField, TextField } from '../forms';
import { useCheckpointUndo } from './useCheckpointUndo';

interface CheckpointSheetProps {
    ball: Ball;
    history: BallHistory;
    saved?: CountedCheckpoint;
    onClose: () => void;
}

const RULE_LABELS: Record<RuleType, string> = { games: 'Games', days: 'Days' };

export function CheckpointSheet({ ball, history: { lineage, condition }, saved, onClose }: CheckpointSheetProps): ReactElement {
    const [id] = useState(() => saved?.id ?? newId());
    const [saveCheckpoint] = useSaveCheckpointMutation();
    const [deleteCheckpoint] = useDeleteCheckpointMutation();
    const offerUndo = useCheckpointUndo();

    const startFor = (label: string): ServiceStart =>
        saved
            ? { mark: saved, gamesUsed: Math.max(0, saved.totalGames - saved.gamesAtLastDone) }
            : suggestStart(label, ball, lineage);
    const valuesFor = ({ label, ruleType, threshold }: CheckpointRule): CheckpointFormValues => {
        const { gamesUsed, mark } = startFor(label);
        return { label, ruleType, threshold: String(threshold), gamesUsed: String(gamesUsed), lastDoneOn: mark.lastDoneOn };
    };

    const form = useRuledForm(checkpointForm(condition.totalGames, today()), valuesFor(saved ?? CHECKPOINT_PRESETS[0]));
    const { control } = form;
    const [label, ruleType] = useWatch({ control, name: ['label', 'ruleType'] });
    const { gamesUsed, mark } = startFor(label);

    // The start follows the label until the bowler sets it.
    useEffect(() => {
        const { getFieldState, setValue } = form;
        if (!getFieldState('gamesUsed').isTouched) setValue('gamesUsed', String(gamesUsed));
        if (!getFieldState('lastDoneOn').isTouched) setValue('lastDoneOn', mark.lastDoneOn);
    }, [form, gamesUsed, mark.lastDoneOn]);

    const handleSave = ({ gamesUsed: typedGames, lastDoneOn, ...rule }: CheckpointEntry): Promise<unknown> => {
        const byGames = typedGames === gamesUsed ? mark : markWithGamesUsed(typedGames, ball, lineage);
        const byDays = lastDoneOn === mark.lastDoneOn ? mark : lastDoneOn;
        return saveCheckpoint({ ...rule, id, ballId: ball.id, start: rule.ruleType === 'games' ? byGames : byDays }).unwrap();
    };

    const handleDelete = useAction(async (checkpoint: CountedCheckpoint) => {
        await deleteCheckpoint(id).unwrap();
        offerUndo('Checkpoint deleted', checkpoint);
        onClose();
    });

    return (
        <FormSheet title={saved ? 'Edit checkpoint' : 'New checkpoint'} form={form} onSave={handleSave} onClose={onClose}>
            {!saved && (
                <View style={layout.wrap}>
                    {CHECKPOINT_PRESETS.map((preset) => (
                        <Choice
                            key={preset.label}
                            text={preset.label}
                            selected={preset.label === label}
                            onPress={() => fill(form, valuesFor(preset))}
                        />
                    ))}
                </View>
            )}
            <TextField control={control} name="label" label="Label" />
            <FieldRow>
                <TextField control={control} name="threshold" label="Every" kind="whole" />
                <SelectField control={control} name="ruleType" label="Counted in" options={entriesOf(RULE_LABELS)} />
            </FieldRow>
            {ruleType === 'games' ? (
                <TextField control={control} name="gamesUsed" label="Games already used" kind="whole" />
            ) : (
                <DayField control={control} name="lastDoneOn" label="Last done" />
            )}
            {saved && (
                <TextAction icon="delete-outline" text="Delete checkpoint" ink="danger" onPress={() => handleDelete(saved)} />
            )}
        </FormSheet>
    );
}
