import { OPEN_FILTER, type CompareFilter, type FigureScope, type Grouping, type LeaveOrder } from '@downlane/shared';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { arsenalApi } from '../arsenal/arsenalApi';
import { notebookCleared } from '../notebookCleared';

/** A figure whose sessions the bowler has asked to see. */
export interface OpenedFigure {
    title: string;
    summary: string;
    scope: FigureScope;
}

interface CompareView {
    filter: CompareFilter;
    by: Grouping;
    leaveOrder: LeaveOrder;
    opened: OpenedFigure | null;
}

const initialState: CompareView = { filter: OPEN_FILTER, by: 'ball', leaveOrder: 'missed', opened: null };

export const compareSlice = createSlice({
    name: 'compare',
    initialState,
    reducers: {
        compareViewChanged: (state, { payload }: PayloadAction<Partial<CompareView>>) => ({ ...state, ...payload }),
        compareFilterChanged: (state, { payload }: PayloadAction<Partial<CompareFilter>>) => {
            Object.assign(state.filter, payload);
        },
    },
    extraReducers: (builder) =>
        builder
            .addCase(notebookCleared, () => initialState)
            .addMatcher(arsenalApi.endpoints.deleteBall.matchFulfilled, ({ filter }, { meta }) => {
                filter.ballIds = filter.ballIds.filter((id) => id !== meta.arg.originalArgs);
            }),
});

export const { compareViewChanged, compareFilterChanged } = compareSlice.actions;
