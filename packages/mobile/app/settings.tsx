import type { ReactElement } from 'react';
import { Page, Screen } from '../src/components/common';
import { AboutCard, DataCard, PreferencesCard } from '../src/components/settings';

export default function SettingsRoute(): ReactElement {
    return (
        <Screen title="Settings" parent="/">
            <Page narrow>
                <PreferencesCard />
                <DataCard />
                <AboutCard />
            </Page>
        </Screen>
    );
}
