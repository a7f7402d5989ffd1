import { leaveForm, type SpareLeave } from '@downlane/shared';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAction, useBalls, useRuledForm } from '../../hooks';
import { layout } from '../../styles';
import { AppButton, Sheet } from '../common';
import { ballOptions, FieldRow, numberOptions, PinsField, SelectField } from '../forms';

interface LeaveSheetProps {
    leave: SpareLeave;
    /** The games that a leave can be entered for. */
    games: number[];
    onSave: (leave: SpareLeave) => void;
    onClose: () => void;
}

/** Tap the pins, and then the result, which adds the leave. */
export function LeaveSheet({ leave, games, onSave, onClose }: LeaveSheetProps): ReactElement {
    const { offer } = useBalls();
    const { control, handleSubmit } = useRuledForm(leaveForm, leave);

    const handleResult = useAction((converted: boolean) =>
        handleSubmit((entered) => {
            onSave({ ...entered, converted });
            onClose();
        })()
    );

    return (
        <Sheet title="Spare leave" onClose={onClose}>
            <FieldRow>
                <SelectField
                    control={control}
                    name="game"
                    label="Game"
                    options={[[null, 'No game'], ...numberOptions('Game', games)]}
                />
                <SelectField control={control} name="ballId" label="Ball thrown" options={ballOptions(offer([leave.ballId]))} />
            </FieldRow>
            <PinsField control={control} name="pins" label="Tap the pins left standing" />
            <View style={layout.row}>
                <AppButton grow outlined text="Missed" onPress={() => handleResult(false)} />
                <AppButton grow text="Converted" onPress={() => handleResult(true)} />
            </View>
        </Sheet>
    );
}
