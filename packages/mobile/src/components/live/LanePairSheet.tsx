import { asTyped, enterLanePair, lanePairForm } from '@downlane/shared';
import type { ReactElement } from 'react';
import { useRuledForm } from '../../hooks';
import { FormSheet, TextField } from '../forms';
import { useEntries } from './useEntries';

interface LanePairSheetProps {
    game: number;
    lanePair: string | null;
    onClose: () => void;
}

export function LanePairSheet({ game, lanePair, onClose }: LanePairSheetProps): ReactElement {
    const { enter } = useEntries();
    const form = useRuledForm(lanePairForm, { lanePair: asTyped(lanePair) });
    return (
        <FormSheet
            title={`Lanes for game ${game}`}
            form={form}
            onSave={(entered) => enter((night) => enterLanePair(night, entered.lanePair))}
            onClose={onClose}
        >
            <TextField control={form.control} name="lanePair" label="Lane pair" placeholder="23-24" kind="figures" />
        </FormSheet>
    );
}
