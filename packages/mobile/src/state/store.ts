import {
    combineSlices,
    configureStore,
    type EnhancedStore,
    type ThunkAction,
    type ThunkDispatch,
    type UnknownAction,
} from '@reduxjs/toolkit';
import type { Notebook } from '../notebook/notebook';
import { arsenalSlice } from './arsenal/arsenalSlice';
import { compareSlice } from './compare/compareSlice';
import { liveSlice } from './live/liveSlice';
import { notebookApi } from './notebookApi';
import { sessionsSlice } from './sessions/sessionsSlice';

const reducer = combineSlices(notebookApi, arsenalSlice, sessionsSlice, compareSlice, liveSlice);

export type RootState = ReturnType<typeof reducer>;
export type AppDispatch = ThunkDispatch<RootState, Notebook, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Promise<Result>, RootState, Notebook, UnknownAction>;
export type AppStore = { dispatch: AppDispatch } & EnhancedStore<RootState>;

export function createStore(notebook: Notebook): AppStore {
    return configureStore({
        reducer,
        // The two development checks walk every cached read on each action, which a long lineage makes slow.
        middleware: (defaults) =>
            defaults({ thunk: { extraArgument: notebook }, immutableCheck: false, serializableCheck: false }).concat(
                notebookApi.middleware
            ),
        // Reads are local and quick, so a result should not wait for the next frame to reach the screen.
        enhancers: (defaults) => defaults({ autoBatch: { type: 'tick' } }),
    });
}
