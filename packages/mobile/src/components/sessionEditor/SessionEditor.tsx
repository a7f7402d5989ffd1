import {
    ballToStartWith,
    newSession,
    sessionForm,
    sessionFormValues,
    today,
    type Session,
    type SessionFormValues,
} from '@downlane/shared';
import { useMemo, useState, type ReactElement } from 'react';
import { useBalls, useRuledForm, useSettings } from '../../hooks';
import { prefetchReport, useAppDispatch, useSaveSessionMutation, type SessionEdit } from '../../state';
import { sessionHref, showSaved } from '../../utils/navigation';
import { newId } from '../../utils/newId';
import { Card } from '../common';
import { EditorScreen, TextField, useDraftKeeping } from '../forms';
import { BallsSection } from './BallsSection';
import { GamesSection } from './GamesSection';
import { LaneSection } from './LaneSection';
import { LeavesSection } from './LeavesSection';
import { MovesSection } from './MovesSection';
import { OccasionSection } from './OccasionSection';

export function SessionEditor({ session, recent, draft }: SessionEdit): ReactElement {
    const dispatch = useAppDispatch();
    const { lengthUnit } = useSettings();
    const { active } = useBalls();
    const [saveSession] = useSaveSessionMutation();
    const [values] = useState((): SessionFormValues => {
        const ballId = ballToStartWith(recent, active);
        return {
            ...sessionFormValues(session ?? newSession(newId(), today(), ballId ? [ballId] : []), lengthUnit),
            ...draft.fields,
        };
    });
    const form = useRuledForm(
        useMemo(() => sessionForm(values.lengthUnit), [values]),
        values
    );
    const conclude = useDraftKeeping(form, draft);

    const handleSave = (entered: Session): Promise<void> =>
        conclude(
            () =>
                saveSession(entered)
                    .unwrap()
                    .then(() => dispatch(prefetchReport(entered.id))),
            () => showSaved(sessionHref(entered.id), !session)
        );

    const sections = useMemo(
        () => (
            <>
                <OccasionSection form={form} recent={recent} />
                <GamesSection form={form} />
                <BallsSection form={form} />
                <LaneSection form={form} recent={recent} />
                <MovesSection form={form} recent={recent} />
                <LeavesSection form={form} />
                <Card>
                    <TextField control={form.control} name="notes" label="Notes" kind="notes" />
                </Card>
            </>
        ),
        [form, recent]
    );

    return (
        <EditorScreen
            title={session ? 'Edit session' : 'New session'}
            parent="/sessions"
            form={form}
            draft={draft}
            onSave={handleSave}
        >
            {sections}
        </EditorScreen>
    );
}
