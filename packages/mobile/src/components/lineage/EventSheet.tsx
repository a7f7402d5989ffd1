import {
    describeEvent,
    distinctBy,
    EVENT_TYPE_LABELS,
    eventForm,
    eventFormValues,
    FINISHING_TYPES,
    toggle,
    workNamedBy,
    type SurfaceEvent,
} from '@downlane/shared';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { useRuledForm } from '../../hooks';
import { useSaveEventMutation, type BallHistory } from '../../state';
import { layout } from '../../styles';
import { entriesOf } from '../../utils/entriesOf';
import { Choice, ChoiceStrip, TextAction } from '../common';
import { DayField, FieldRow, fill, FormSheet, SelectField, TextField } from '../forms';
import { GritField } from './GritField';

interface EventSheetProps {
    event: SurfaceEvent;
    history: BallHistory;
    /** Given for an event that is already saved. */
    onDelete?: () => void;
    onClose: () => void;
}

const JOBS_OFFERED = 4;

export function EventSheet({ event, history: { lineage, condition }, onDelete, onClose }: EventSheetProps): ReactElement {
    const [saveEvent] = useSaveEventMutation();
    const form = useRuledForm(eventForm, eventFormValues(event));
    const { control } = form;
    const [type, date] = useWatch({ control, name: ['type', 'date'] });
    const [beforeGames, setBeforeGames] = useState(false);
    const [declined, setDeclined] = useState<string[]>([]);

    const isNew = !onDelete;
    const isWork = type !== 'games-played';
    const pastJobs = distinctBy(lineage.filter(({ games }) => games === null).reverse(), describeEvent).slice(0, JOBS_OFFERED);
    const joinsDayWithGames =
        isWork && (isNew || date !== event.date) && lineage.some((other) => other.date === date && other.games !== null);
    const matching = condition.checkpoints.filter(
        ({ label, lastDoneOn, position }) => isNew && workNamedBy(label) === type && (position === null || lastDoneOn <= date)
    );

    const handleRepeat = (job: SurfaceEvent): void => {
        const { grit, padNote } = eventFormValues(job);
        fill(form, { type: job.type, grit, padNote });
    };

    const handleSave = (fields: Omit<SurfaceEvent, 'id' | 'ballId' | 'sessionId'>): Promise<unknown> =>
        saveEvent({
            event: { ...fields, id: event.id, ballId: event.ballId, sessionId: null },
            beforeGames: joinsDayWithGames && beforeGames,
            checkpointIds: matching.map(({ id }) => id).filter((id) => !declined.includes(id)),
        }).unwrap();

    return (
        <FormSheet
            title={`${isNew ? 'Add' : 'Edit'} ${isWork ? 'surface event' : 'games'}`}
            form={form}
            onSave={handleSave}
            onClose={onClose}
        >
            {isNew && isWork && pastJobs.length > 0 && (
                <ChoiceStrip>
                    {pastJobs.map((job) => (
                        <Choice
                            key={job.id}
                            icon="repeat"
                            text={describeEvent(job)}
                            label={`Repeat: ${describeEvent(job)}`}
                            onPress={() => handleRepeat(job)}
                        />
                    ))}
                </ChoiceStrip>
            )}
            <FieldRow>
                <SelectField control={control} name="type" label="Type" options={entriesOf(EVENT_TYPE_LABELS)} />
                <DayField control={control} name="date" label="Date" />
            </FieldRow>
            {joinsDayWithGames && (
                <View role="radiogroup" aria-label="When in the day" style={layout.wrap}>
                    <Choice kind="radio" text="Before" selected={beforeGames} onPress={() => setBeforeGames(true)} />
                    <Choice
                        kind="radio"
                        text="After that day's games"
                        selected={!beforeGames}
                        onPress={() => setBeforeGames(false)}
                    />
                </View>
            )}
            {!isWork && <TextField control={control} name="games" label="Games" kind="whole" />}
            {FINISHING_TYPES.includes(type) && (
                <>
                    <GritField control={control} name="grit" label={type === 'polish' ? 'Grit (optional)' : 'Grit'} />
                    <TextField control={control} name="padNote" label="Pad sequence" placeholder="500 / 1000 by hand" />
                </>
            )}
            <TextField control={control} name="note" label="Note" />
            {matching.map(({ id, label }) => (
                <Choice
                    key={id}
                    kind="checkbox"
                    icon={declined.includes(id) ? 'checkbox-blank-outline' : 'checkbox-marked-outline'}
                    text={`Mark “${label}” done`}
                    selected={!declined.includes(id)}
                    onPress={() => setDeclined(toggle(declined, id))}
                />
            ))}
            {onDelete && <TextAction icon="delete-outline" text="Delete event" ink="danger" onPress={onDelete} />}
        </FormSheet>
    );
}
