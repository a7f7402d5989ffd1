import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { AwaitedScreen } from '../../../src/components/common';
import { LiveNight } from '../../../src/components/live';
import { useLoaded } from '../../../src/hooks';
import { loadNight, useAppSelector } from '../../../src/state';

export default function LiveRoute(): ReactElement {
    const { id } = useLocalSearchParams<{ id: string }>();
    const live = useAppSelector((state) => state.live);
    return (
        <AwaitedScreen subject="Session" parent="/sessions" read={useLoaded(loadNight, id)}>
            {() => live && <LiveNight live={live} />}
        </AwaitedScreen>
    );
}
