import type { Settings } from '@downlane/shared';
import { readSettings, saveSettings } from '../../db/settings';
import { notebookApi, reading, writing } from '../notebookApi';

export const settingsApi = notebookApi.injectEndpoints({
    endpoints: (build) => ({
        settings: build.query<Settings, void>({ queryFn: reading(readSettings), providesTags: ['Settings'] }),

        saveSettings: build.mutation({ queryFn: writing(saveSettings), invalidatesTags: ['Settings'] }),
    }),
});

export const { useSaveSettingsMutation } = settingsApi;
