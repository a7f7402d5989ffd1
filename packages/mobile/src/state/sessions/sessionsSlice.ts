import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { SessionRequest } from '../../db/sessions/bowled';
import { notebookCleared } from '../notebookCleared';

interface SessionsView {
    search: string;
    /** The comparison that the bowler last picked for a "What changed" card. */
    picked: SessionRequest | null;
}

const initialState: SessionsView = { search: '', picked: null };

export const sessionsSlice = createSlice({
    name: 'sessions',
    initialState,
    reducers: {
        sessionSearchChanged: (state, { payload }: PayloadAction<string>) => ({ ...state, search: payload }),
        baselinePicked: (state, { payload }: PayloadAction<SessionRequest>) => ({ ...state, picked: payload }),
    },
    extraReducers: (builder) => builder.addCase(notebookCleared, () => initialState),
});

export const { sessionSearchChanged, baselinePicked } = sessionsSlice.actions;
