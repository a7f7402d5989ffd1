import {
    ballForm,
    ballFormValues,
    MAX_PHOTOS,
    newBall,
    nextBallColor,
    type Ball,
    type BallDetails,
    type BallFormValues,
} from '@downlane/shared';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useBalls, useRuledForm } from '../../hooks';
import { ballsReread, useAppDispatch, useSaveBallMutation, type Draft } from '../../state';
import { ballHref, showSaved } from '../../utils/navigation';
import { newId } from '../../utils/newId';
import { Card, TextAction } from '../common';
import { EditorScreen, fill, useDraftKeeping } from '../forms';
import { PhotoStrip, usePhotoPicking } from '../photos';
import { BallFields } from './BallFields';
import { useDeleteBall } from './useDeleteBall';

interface BallEditorProps {
    /** Absent for a new ball. */
    ball?: Ball;
    draft: Draft;
}

export function BallEditor({ ball, draft }: BallEditorProps): ReactElement {
    const dispatch = useAppDispatch();
    const { all } = useBalls();
    const [saveBall] = useSaveBallMutation();
    const [values] = useState(() => ballFormValues(ball ?? newBall(newId(), nextBallColor(all.map(({ color }) => color)))));
    const form = useRuledForm<BallFormValues, BallDetails>(ballForm, { ...values, ...draft.fields });
    const conclude = useDraftKeeping(form, draft);
    const handleDelete = useDeleteBall(conclude);

    const photos = useWatch({ control: form.control, name: 'photos' });
    const { pick, storing } = usePhotoPicking((name) =>
        fill(form, { photos: [...form.getValues('photos'), name].slice(0, MAX_PHOTOS) })
    );

    const handleSave = (details: BallDetails): Promise<void> =>
        conclude(
            () =>
                saveBall(details)
                    .unwrap()
                    .then(() => dispatch(ballsReread())),
            () => showSaved(ballHref(details.id), !ball)
        );

    return (
        <EditorScreen
            title={ball ? 'Edit ball' : 'New ball'}
            parent="/"
            form={form}
            draft={draft}
            onSave={handleSave}
            saveDisabled={storing}
        >
            <BallFields form={form} />
            <Card title="Photos">
                <PhotoStrip photos={photos} onChange={(changed) => fill(form, { photos: changed })} />
                {photos.length < MAX_PHOTOS && (
                    <TextAction
                        icon="image-plus"
                        text={storing ? 'Saving photo…' : 'Add photo'}
                        onPress={() => pick(MAX_PHOTOS - photos.length)}
                    />
                )}
            </Card>
            {ball && <TextAction icon="delete-outline" text="Delete ball" ink="danger" onPress={() => handleDelete(ball)} />}
        </EditorScreen>
    );
}
