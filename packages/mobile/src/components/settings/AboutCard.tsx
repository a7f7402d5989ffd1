import type { ReactElement } from 'react';
import { expo } from '../../../app.json';
import { AppText, Card } from '../common';
import { DISCLAIMER } from '../shell';

const PRIVACY =
    'Your notebook stays on this phone. Downlane has no account, ads or tracking and never uses the network, so its makers receive nothing. ' +
    'Records leave only in files that you share, when you move to a new phone, or in an iPhone’s own device backup.';

export function AboutCard(): ReactElement {
    return (
        <Card title="About" action={<AppText variant="caption">{`${expo.name} ${expo.version}`}</AppText>}>
            <AppText>{DISCLAIMER}</AppText>
            <AppText variant="subtitle">Privacy</AppText>
            <AppText>{PRIVACY}</AppText>
        </Card>
    );
}
