import { Barlow_400Regular } from '@expo-google-fonts/barlow/400Regular';
import { Barlow_600SemiBold } from '@expo-google-fonts/barlow/600SemiBold';
import { Barlow_700Bold } from '@expo-google-fonts/barlow/700Bold';
import { useFonts } from 'expo-font';
import { hide as hideSplash } from 'expo-splash-screen';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Provider } from 'react-redux';
import { useServices } from '../../hooks';
import { NewerNotebookError, startApp, type AppStore } from '../../state';
import { FONT } from '../../styles';
import { GLYPH_FONT } from '../common';
import { Trouble } from './Trouble';

interface StartupProps {
    children: ReactNode;
}

const FONT_FILES = {
    [FONT.regular]: Barlow_400Regular,
    [FONT.semibold]: Barlow_600SemiBold,
    [FONT.bold]: Barlow_700Bold,
    ...GLYPH_FONT,
};

/** Holds the splash screen until the fonts are loaded and the notebook is open, or has refused to open. */
export function Startup({ children }: StartupProps): ReactElement | null {
    const services = useServices();
    const [fontsLoaded, fontError] = useFonts(FONT_FILES);
    const [outcome, setOutcome] = useState<{ store?: AppStore; error?: unknown } | null>(null);
    const ready = outcome !== null && (fontsLoaded || fontError !== null);

    useEffect(() => {
        if (outcome) return;
        startApp(services).then(
            (store) => setOutcome({ store }),
            (error: unknown) => setOutcome({ error })
        );
    }, [services, outcome]);

    useEffect(() => {
        if (ready) hideSplash();
    }, [ready]);

    if (!ready) return null;
    if (outcome.store) return <Provider store={outcome.store}>{children}</Provider>;
    if (outcome.error instanceof NewerNotebookError) {
        return (
            <Trouble
                text="This notebook was saved by a newer Downlane."
                detail="Update the app to open it. Nothing has been changed."
            />
        );
    }
    return (
        <Trouble
            text="Your notebook couldn't be opened."
            detail="Nothing has been changed or deleted. Check that the phone has free space, then try again."
            onRetry={() => setOutcome(null)}
        />
    );
}
