import { Stack, type ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { AppFrame, Startup, Trouble } from '../src/components/shell';

export function ErrorBoundary({ retry }: ErrorBoundaryProps): ReactElement {
    return (
        <Trouble
            text="Something went wrong."
            detail="Everything that you saved is still in your notebook."
            onRetry={() => void retry()}
        />
    );
}

export default function RootLayout(): ReactElement {
    return (
        <Startup>
            <AppFrame>
                <Stack screenOptions={{ headerShown: false }} />
            </AppFrame>
        </Startup>
    );
}
