import { dotted, SESSION_TYPE_LABELS, sessionFormValues, type Session } from '@downlane/shared';
import type { ReactElement } from 'react';
import { entriesOf } from '../../utils/entriesOf';
import { Card, Choice, ChoiceStrip } from '../common';
import { DayField, FieldRow, fill, SelectField, TextField } from '../forms';
import { recentOccasions } from '../sessions';
import { LastVisitNote } from './LastVisitNote';
import type { SectionProps } from './sessionFields';

interface OccasionSectionProps extends SectionProps {
    recent: Session[];
}

export function OccasionSection({ form, recent }: OccasionSectionProps): ReactElement {
    const { control } = form;
    const occasions = recentOccasions(recent);

    const handlePick = (earlier: Session): void => {
        const { venue, league, type, patternLabel, patternLengthFt } = sessionFormValues(earlier, form.getValues('lengthUnit'));
        fill(form, { venue, league, type, patternLabel, patternLengthFt });
    };

    return (
        <Card title="Where and when">
            {occasions.length > 0 && (
                <ChoiceStrip>
                    {occasions.map((earlier) => (
                        <Choice
                            key={earlier.id}
                            icon="history"
                            text={dotted(earlier.venue, earlier.league ?? SESSION_TYPE_LABELS[earlier.type])}
                            onPress={() => handlePick(earlier)}
                        />
                    ))}
                </ChoiceStrip>
            )}
            <TextField control={control} name="venue" label="Venue" kind="name" />
            <TextField control={control} name="league" label="League or event" kind="name" />
            <FieldRow>
                <DayField control={control} name="date" label="Date" />
                <SelectField control={control} name="type" label="Type" options={entriesOf(SESSION_TYPE_LABELS)} />
            </FieldRow>
            <LastVisitNote form={form} />
        </Card>
    );
}
