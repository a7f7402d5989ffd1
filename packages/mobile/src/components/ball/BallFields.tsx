import { CORE_LABELS, COVERSTOCK_LABELS, SHAPE_RANGE, WEIGHT_RANGE, type BallDetails, type BallFormValues } from '@downlane/shared';
import { memo, type ReactElement } from 'react';
import type { RuledForm } from '../../hooks';
import { entriesOf } from '../../utils/entriesOf';
import { AppText, Card } from '../common';
import { DayField, SelectField, StepperField, TextField } from '../forms';
import { GritField } from '../lineage';
import { ColorField } from './ColorField';

interface BallFieldsProps {
    form: RuledForm<BallFormValues, BallDetails>;
}

export const BallFields = memo(function BallFields({ form: { control } }: BallFieldsProps): ReactElement {
    return (
        <>
            <Card title="Ball">
                <TextField control={control} name="name" label="Name" kind="name" />
                <TextField control={control} name="brandModel" label="Brand and model" kind="name" />
                <StepperField control={control} name="weightLb" label="Weight (lb)" range={WEIGHT_RANGE} />
                <SelectField control={control} name="coverstock" label="Coverstock" options={entriesOf(COVERSTOCK_LABELS)} />
                <SelectField control={control} name="core" label="Core" options={entriesOf(CORE_LABELS)} />
                <ColorField control={control} name="color" label="Color" />
            </Card>
            <Card title="Surface and shape">
                <GritField control={control} name="startingGrit" label="Starting grit" />
                <StepperField control={control} name="shapeScore" label="Shape" range={SHAPE_RANGE} />
                <AppText variant="caption">As you see it on the lane: 0 is all length, 10 is the most hook.</AppText>
            </Card>
            <Card title="Layout">
                <TextField control={control} name="layoutPinToPap" label="Pin-to-PAP" placeholder="4 1/2" kind="figures" />
                <TextField control={control} name="layoutNotes" label="CG, mass bias and span notes" kind="notes" />
                <DayField control={control} name="drillDate" label="Drill date" optional />
            </Card>
        </>
    );
});
