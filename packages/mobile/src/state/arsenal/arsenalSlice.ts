import type { Span } from '@downlane/shared';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { notebookCleared } from '../notebookCleared';

export type ArsenalSort = 'added' | 'name' | 'shape' | 'grit' | 'wear';

export interface ArsenalView {
    layout: 'grid' | 'map';
    sort: ArsenalSort;
    shape: Span<number>;
    grit: Span<number>;
    /** Shows the retired balls in place of the others. */
    retired: boolean;
}

const NO_FILTERS = { shape: { from: null, to: null }, grit: { from: null, to: null }, retired: false };
const initialState: ArsenalView = { layout: 'grid', sort: 'added', ...NO_FILTERS };

export const arsenalSlice = createSlice({
    name: 'arsenal',
    initialState,
    reducers: {
        arsenalViewChanged: (state, { payload }: PayloadAction<Partial<ArsenalView>>) => ({ ...state, ...payload }),
        arsenalFiltersCleared: (state) => ({ ...state, ...NO_FILTERS }),
    },
    extraReducers: (builder) => builder.addCase(notebookCleared, () => initialState),
});

export const { arsenalViewChanged, arsenalFiltersCleared } = arsenalSlice.actions;
