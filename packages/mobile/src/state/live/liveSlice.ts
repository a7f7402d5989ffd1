import type { Night, Session, SpareHabit } from '@downlane/shared';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface Timeline {
    night: Night;
    /** The night before each entry, for Undo. */
    past: Night[];
}

export interface Surroundings {
    lastVisit: Session | null;
    spareHabits: SpareHabit[];
}

export interface LiveView extends Surroundings {
    /** Runs ahead of `saved` for as long as a write takes, and falls back to it if the write fails. */
    shown: Timeline;
    saved: Timeline;
}

export const liveSlice = createSlice({
    name: 'live',
    initialState: null as LiveView | null,
    reducers: {
        nightOpened: (_, { payload: { night, ...surroundings } }: PayloadAction<Surroundings & { night: Night }>) => ({
            ...surroundings,
            shown: { night, past: [] },
            saved: { night, past: [] },
        }),
        entryShown: (state, { payload }: PayloadAction<Timeline>) => state && { ...state, shown: payload },
        entrySaved: (state, { payload }: PayloadAction<Timeline>) => state && { ...state, saved: payload },
    },
});

export const { nightOpened, entryShown, entrySaved } = liveSlice.actions;
