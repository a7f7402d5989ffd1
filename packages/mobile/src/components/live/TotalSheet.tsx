import { asTyped, currentGame, enterTotal, isPinByPin, totalForm, type Night } from '@downlane/shared';
import type { ReactElement } from 'react';
import { useRuledForm } from '../../hooks';
import { AppText } from '../common';
import { FieldRow, FormSheet, TextField } from '../forms';
import { useEntries } from './useEntries';

interface TotalSheetProps {
    night: Night;
    onClose: () => void;
}

export function TotalSheet({ night, onClose }: TotalSheetProps): ReactElement {
    const { enter } = useEntries();
    const game = currentGame(night);
    const form = useRuledForm(totalForm, { score: asTyped(game.score), strikes: asTyped(game.strikes) });
    return (
        <FormSheet
            title={`Total for game ${night.cursor.game}`}
            form={form}
            onSave={(total) => enter((now) => enterTotal(now, total))}
            onClose={onClose}
        >
            {isPinByPin(game) && (
                <AppText variant="caption">
                    A typed total takes the place of the frames entered so far. Their leaves are kept.
                </AppText>
            )}
            <FieldRow>
                <TextField control={form.control} name="score" label="Score" kind="whole" affects="strikes" />
                <TextField control={form.control} name="strikes" label="Strikes (optional)" kind="whole" />
            </FieldRow>
        </FormSheet>
    );
}
