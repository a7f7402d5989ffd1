import { DEFAULT_SETTINGS, type Settings } from '@downlane/shared';
import { settingsApi, useAppSelector } from '../state';

const selectSettings = settingsApi.endpoints.settings.select();

export function useSettings(): Settings {
    return useAppSelector((state) => selectSettings(state).data ?? DEFAULT_SETTINGS);
}
