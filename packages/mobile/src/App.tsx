import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';
import { ServicesContext } from './hooks';
import type { Services } from './services/types';

interface AppProps {
    services: Services;
}

const ROUTES = require.context('../app', true, /\.tsx$/);

void preventAutoHideAsync();

export function App({ services }: AppProps): ReactElement {
    return (
        <ServicesContext value={services}>
            <ExpoRoot context={ROUTES} />
        </ServicesContext>
    );
}
