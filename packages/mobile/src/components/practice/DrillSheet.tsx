import { DRILL_STATUS_LABELS, drillForm, type DrillDetails } from '@downlane/shared';
import type { ReactElement } from 'react';
import { useAction, useAsk, useBalls, useRuledForm } from '../../hooks';
import { useDeleteDrillMutation, useSaveDrillMutation } from '../../state';
import { entriesOf } from '../../utils/entriesOf';
import { TextAction } from '../common';
import { ballOptions, FieldRow, FormSheet, PinsField, SelectField, TextField } from '../forms';

interface DrillSheetProps {
    drill: DrillDetails;
    saved?: boolean;
    onSaved?: () => void;
    onClose: () => void;
}

export function DrillSheet({ drill, saved, onSaved, onClose }: DrillSheetProps): ReactElement {
    const ask = useAsk();
    const { offer } = useBalls();
    const [saveDrill] = useSaveDrillMutation();
    const [deleteDrill] = useDeleteDrillMutation();
    const form = useRuledForm(drillForm, drill);
    const { control } = form;

    const handleDelete = useAction(async () => {
        if (
            !(await ask({
                title: 'Delete this drill?',
                message: 'The attempts at its leave stay in your sessions.',
                proceed: 'Delete',
            }))
        )
            return;
        await deleteDrill(drill.id).unwrap();
        onClose();
    });

    return (
        <FormSheet
            title={saved ? 'Edit drill' : 'New drill'}
            form={form}
            onSave={(details) => saveDrill(details).unwrap().then(onSaved)}
            onClose={onClose}
        >
            <TextField control={control} name="title" label="Title" />
            <TextField control={control} name="focus" label="Focus" />
            <FieldRow>
                <SelectField control={control} name="ballId" label="Ball" options={ballOptions(offer([drill.ballId]))} />
                <SelectField control={control} name="status" label="Status" options={entriesOf(DRILL_STATUS_LABELS)} />
            </FieldRow>
            <PinsField control={control} name="leavePins" label="Target leave (optional)" />
            {saved && <TextAction icon="delete-outline" text="Delete drill" ink="danger" onPress={handleDelete} />}
        </FormSheet>
    );
}
