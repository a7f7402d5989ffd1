import {
    BOARD_RANGE,
    countTo,
    FRAMES_PER_GAME,
    isOpening,
    MOVE_REASON_LABELS,
    moveForm,
    moveFormValues,
    type Move,
} from '@downlane/shared';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useBalls, useRuledForm, useSettings } from '../../hooks';
import { entriesOf } from '../../utils/entriesOf';
import { ballOptions, FieldRow, FormSheet, numberOptions, SelectField, StepperField, TextField } from '../forms';

interface MoveSheetProps {
    move: Move;
    /** How many games there are to choose from. Without it, the move's game is settled already. */
    games?: number;
    asksFrame?: boolean;
    onSave: (move: Move) => unknown;
    onClose: () => void;
}

const USUAL_BREAKPOINT = 8;

export function MoveSheet({ move, games, asksFrame = true, onSave, onClose }: MoveSheetProps): ReactElement {
    const { lengthUnit } = useSettings();
    const { offer } = useBalls();
    const form = useRuledForm(moveForm(lengthUnit), moveFormValues(move, lengthUnit));
    const { control } = form;
    const [game, frame] = useWatch({ control, name: ['game', 'frame'] });
    const opening = isOpening({ game, frame });

    return (
        <FormSheet
            title={opening ? 'Opening line' : `Move in game ${game}, frame ${frame}`}
            form={form}
            saveText="Done"
            onSave={onSave}
            onClose={onClose}
        >
            {asksFrame && (
                <FieldRow>
                    {games !== undefined && (
                        <SelectField
                            control={control}
                            name="game"
                            label="Game"
                            options={numberOptions('Game', countTo(Math.max(games, move.game)))}
                        />
                    )}
                    <SelectField
                        control={control}
                        name="frame"
                        label="Frame"
                        options={numberOptions('Frame', countTo(FRAMES_PER_GAME))}
                    />
                </FieldRow>
            )}
            <StepperField control={control} name="feetBoard" label="Feet board" range={BOARD_RANGE} />
            <StepperField control={control} name="targetBoard" label="Target board" range={BOARD_RANGE} />
            <StepperField
                control={control}
                name="breakpointBoard"
                label="Breakpoint board"
                range={BOARD_RANGE}
                start={USUAL_BREAKPOINT}
            />
            <FieldRow>
                <SelectField control={control} name="ballId" label="Ball" options={ballOptions(offer([move.ballId]))} />
                <TextField
                    control={control}
                    name="targetDistance"
                    label="Target distance"
                    placeholder={`arrows, dots or ${lengthUnit}`}
                />
            </FieldRow>
            <FieldRow>
                {!opening && <SelectField control={control} name="reason" label="Reason" options={entriesOf(MOVE_REASON_LABELS)} />}
                <TextField control={control} name="result" label="Result" />
            </FieldRow>
        </FormSheet>
    );
}
