import type { Ball } from '@downlane/shared';
import { deleteBall, readBalls, saveBall, setRetired } from '../../db/balls';
import { deleteCheckpoint, markCheckpointDone, saveCheckpoint } from '../../db/lineage/checkpoints';
import { readConditions, type BallCondition } from '../../db/lineage/conditions';
import { deleteEvent, nudgeEvent, restoreEvent, saveEvent } from '../../db/lineage/events';
import { readHistory } from '../../db/lineage/history';
import { sweepPhotos } from '../../notebook/photos';
import { notebookApi, reading, writing } from '../notebookApi';
import type { AppThunk } from '../store';

export const arsenalApi = notebookApi.injectEndpoints({
    endpoints: (build) => ({
        balls: build.query<Ball[], void>({ queryFn: reading(readBalls), providesTags: ['Balls'] }),
        conditions: build.query<BallCondition[], void>({
            queryFn: reading((db) => readConditions(db)),
            providesTags: ['Balls', 'Lineage', 'Sessions'],
        }),
        history: build.query({ queryFn: reading(readHistory), providesTags: ['Balls', 'Lineage', 'Sessions'] }),

        saveBall: build.mutation({ queryFn: writing(saveBall, sweepPhotos), invalidatesTags: ['Balls'] }),
        setRetired: build.mutation({ queryFn: writing(setRetired), invalidatesTags: ['Balls'] }),
        deleteBall: build.mutation({ queryFn: writing(deleteBall, sweepPhotos), invalidatesTags: ['Balls'] }),

        saveEvent: build.mutation({ queryFn: writing(saveEvent), invalidatesTags: ['Lineage'] }),
        nudgeEvent: build.mutation({ queryFn: writing(nudgeEvent), invalidatesTags: ['Lineage'] }),
        restoreEvent: build.mutation({ queryFn: writing(restoreEvent), invalidatesTags: ['Lineage'] }),
        deleteEvent: build.mutation({ queryFn: writing(deleteEvent), invalidatesTags: ['Lineage'] }),

        saveCheckpoint: build.mutation({ queryFn: writing(saveCheckpoint), invalidatesTags: ['Lineage'] }),
        markCheckpointDone: build.mutation({ queryFn: writing(markCheckpointDone), invalidatesTags: ['Lineage'] }),
        deleteCheckpoint: build.mutation({ queryFn: writing(deleteCheckpoint), invalidatesTags: ['Lineage'] }),
    }),
});

/** Resolves once the list of balls has been read again after a write, so that a screen about a new ball finds it. */
export function ballsReread(): AppThunk {
    return async (dispatch) =>
        void (await dispatch(arsenalApi.endpoints.balls.initiate(undefined, { subscribe: false, forceRefetch: true })));
}

export const {
    useConditionsQuery,
    useHistoryQuery,
    useSaveBallMutation,
    useSetRetiredMutation,
    useDeleteBallMutation,
    useSaveEventMutation,
    useNudgeEventMutation,
    useRestoreEventMutation,
    useDeleteEventMutation,
    useSaveCheckpointMutation,
    useMarkCheckpointDoneMutation,
    useDeleteCheckpointMutation,
} = arsenalApi;
