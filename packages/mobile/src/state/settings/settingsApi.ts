import type { Settings } from '@downlane/shared';
import { readSettings, saveSettings } from '../../db/settings';
import { countRecords, type RecordCounts } from '../../db/snapshot';
import { notebookApi, reading, writing } from '../notebookApi';

export const settingsApi = notebookApi.injectEndpoints({
    endpoints: (build) => ({
        settings: build.query<Settings, void>({ queryFn: reading(readSettings), providesTags: ['Settings'] }),
        recordCounts: build.query<RecordCounts, void>({ queryFn: reading(countRecords), providesTags: ['Balls', 'Sessions'] }),
        saveSettings: build.mutation({ queryFn: writing(saveSettings), invalidatesTags: ['Settings'] }),
    }),
});

export const { useRecordCountsQuery, useSaveSettingsMutation } = settingsApi;
