import {
    ballToStartWith,
    dotted,
    formatLine,
    formatPattern,
    occasionForm,
    repeatNight,
    SESSION_TYPE_LABELS,
    startNight,
    today,
    type Night,
    type Occasion,
    type Session,
} from '@downlane/shared';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useAction, useBalls, useRuledForm, useWording } from '../../hooks';
import { useStartNightMutation } from '../../state';
import { entriesOf } from '../../utils/entriesOf';
import { liveHref } from '../../utils/navigation';
import { newId } from '../../utils/newId';
import { AppText, Glyph, ListRow } from '../common';
import { FieldRow, FormSheet, SelectField, TextField } from '../forms';
import { recentOccasions } from '../sessions';

interface StartSheetProps {
    /** Newest first. */
    recent: Session[];
    onClose: () => void;
}

export function StartSheet({ recent, onClose }: StartSheetProps): ReactElement {
    const { active } = useBalls();
    const wording = useWording();
    const [id] = useState(newId);
    const [saveNight] = useStartNightMutation();
    const form = useRuledForm(occasionForm, { venue: '', league: '', type: 'league' });
    const repeats = recentOccasions(recent).map((earlier) => repeatNight(id, today(), earlier, active));

    const start = async (night: Night): Promise<void> => {
        await saveNight(night).unwrap();
        onClose();
        router.navigate(liveHref(id));
    };
    const handleRepeat = useAction(start);
    const handleNew = (occasion: Pick<Occasion, 'venue' | 'league' | 'type'>): Promise<void> =>
        start(startNight(id, today(), { ...occasion, patternLabel: null, patternLengthFt: null }, ballToStartWith(recent, active)));

    return (
        <FormSheet title="Bowl now" form={form} saveText="Start" onSave={handleNew} onClose={onClose}>
            <TextField control={form.control} name="venue" label="Venue" kind="name" />
            <FieldRow>
                <TextField control={form.control} name="league" label="League or event" kind="name" />
                <SelectField control={form.control} name="type" label="Type" options={entriesOf(SESSION_TYPE_LABELS)} />
            </FieldRow>
            {repeats.length > 0 && <AppText variant="caption">Or start as you did last time</AppText>}
            {repeats.map((night, index) => {
                const { session, cursor } = night;
                return (
                    <ListRow
                        key={index}
                        picture={<Glyph name="history" />}
                        title={dotted(session.league ?? SESSION_TYPE_LABELS[session.type], session.venue)}
                        caption={dotted(
                            formatPattern(session, wording),
                            cursor.ballId && wording.ballName(cursor.ballId),
                            ...session.moves.map(formatLine)
                        )}
                        onPress={() => handleRepeat(night)}
                    />
                );
            })}
        </FormSheet>
    );
}
