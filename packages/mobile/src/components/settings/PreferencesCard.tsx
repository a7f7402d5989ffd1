import type { Hand, LengthUnit, Settings, ThemeChoice } from '@downlane/shared';
import type { ReactElement } from 'react';
import { NOT_SAVED, useNotify, useSettings } from '../../hooks';
import { useSaveSettingsMutation } from '../../state';
import { AppText, Card, Segments } from '../common';

const UNIT_LABELS: Record<LengthUnit, string> = { ft: 'Feet', m: 'Meters' };
const HAND_LABELS: Record<Hand, string> = { left: 'Left', right: 'Right' };
const THEME_LABELS: Record<ThemeChoice, string> = { system: 'System', light: 'Light', dark: 'Dark' };

export function PreferencesCard(): ReactElement {
    const settings = useSettings();
    const notify = useNotify();
    const [saveSettings] = useSaveSettingsMutation();

    const preference = <Name extends 'lengthUnit' | 'hand' | 'theme'>(
        name: Name,
        label: string,
        labels: Record<Settings[Name], string>
    ): ReactElement => (
        <>
            <AppText variant="label" ink="muted">
                {label}
            </AppText>
            <Segments
                label={label}
                labels={labels}
                value={settings[name]}
                onChange={(value) =>
                    void saveSettings({ [name]: value })
                        .unwrap()
                        .catch(() => notify(NOT_SAVED))
                }
            />
        </>
    );

    return (
        <Card title="Preferences">
            {preference('lengthUnit', 'Units', UNIT_LABELS)}
            {preference('hand', 'Bowling hand', HAND_LABELS)}
            {preference('theme', 'Theme', THEME_LABELS)}
        </Card>
    );
}
