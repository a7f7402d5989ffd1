import { NOTHING_PENDING, takeBack, withCursor, type Night, type Session } from '@downlane/shared';
import { closeNight, readNight, readOpenNight, readSpareHabits, saveCursor, saveNight } from '../../db/live';
import { readLastVisit } from '../../db/sessions/recents';
import { notebookApi, reading, writing } from '../notebookApi';
import type { AppThunk } from '../store';
import { entrySaved, entryShown, nightOpened, type Timeline } from './liveSlice';

export type NightChange = (night: Night) => Night;

export const { useOpenNightQuery, useStartNightMutation, useCloseNightMutation } = notebookApi.injectEndpoints({
    endpoints: (build) => ({
        openNight: build.query<Session | null, void>({
            queryFn: reading(readOpenNight),
            providesTags: ['OpenNight', 'Sessions'],
        }),
        startNight: build.mutation({ queryFn: writing(saveNight), invalidatesTags: ['Sessions'] }),
        closeNight: build.mutation({ queryFn: writing(closeNight), invalidatesTags: ['OpenNight'] }),
    }),
});

/** Null when there is no such session. */
export function loadNight(id: string): AppThunk<Night | null> {
    return async (dispatch, _, { db }) => {
        const night = await readNight(db, id);
        if (night)
            dispatch(
                nightOpened({ night, lastVisit: await readLastVisit(db, night.session), spareHabits: await readSpareHabits(db) })
            );
        return night;
    };
}

/** Every write holds the whole night, so one that fails is made good by any that was queued after it. */
function advance(step: (timeline: Timeline) => Timeline): AppThunk {
    return async (dispatch, getState, { db }) => {
        const before = getState().live;
        const next = before && step(before.shown);
        if (!before || !next || next.night === before.shown.night) return;

        dispatch(entryShown(next));
        const cursorOnly = [before.shown, before.saved].every(({ night }) => night.session === next.night.session);
        try {
            await db.transaction().execute((transaction) => (cursorOnly ? saveCursor : saveNight)(transaction, next.night));
            dispatch(entrySaved(next));
            dispatch(notebookApi.util.invalidateTags([cursorOnly ? 'OpenNight' : 'Sessions']));
        } catch (error) {
            const after = getState().live;
            if (after?.shown !== next) return;
            dispatch(entryShown(after.saved));
            throw error;
        }
    };
}

/** Applies to the night as it stands at this moment, so taps count in order however fast they come. */
export function enter(change: NightChange): AppThunk {
    return advance(({ night, past }) => {
        const next = change(night);
        const undoable = next.session !== night.session || next.cursor.ballId !== night.cursor.ballId;
        return { night: next, past: undoable ? [...past, withCursor(night, NOTHING_PENDING)] : past };
    });
}

/** The timeline one step back: first whatever is half entered, then entry by entry. */
export function stepBack({ night, past }: Timeline): Timeline {
    if (night.cursor.pending || night.cursor.correcting) return { night: withCursor(night, NOTHING_PENDING), past };
    return { night: past.at(-1) ?? takeBack(night) ?? night, past: past.slice(0, -1) };
}

export function undoEntry(): AppThunk {
    return advance(stepBack);
}
