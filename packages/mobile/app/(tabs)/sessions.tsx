import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { AppButton, CreateButton, Prompt } from '../../src/components/common';
import { BowlNowButton } from '../../src/components/live';
import { SessionFinder } from '../../src/components/sessions';
import { TabScreen } from '../../src/components/shell';
import { useOpenSession } from '../../src/hooks';
import { sessionSearchChanged, useAppDispatch, useAppSelector } from '../../src/state';

export default function SessionsRoute(): ReactElement {
    const dispatch = useAppDispatch();
    const openSession = useOpenSession();
    const text = useAppSelector((state) => state.sessions.search);
    const handleLog = (): void => router.navigate('/session/new');
    return (
        <TabScreen title="Sessions">
            <SessionFinder
                search={{ text }}
                onSearch={(typed) => dispatch(sessionSearchChanged(typed))}
                onOpen={openSession}
                action={<BowlNowButton />}
                empty={
                    <Prompt icon="notebook-outline" text="No sessions yet. Record your first one.">
                        <BowlNowButton />
                        <AppButton outlined icon="plus" text="Log a session" onPress={handleLog} />
                    </Prompt>
                }
            >
                <CreateButton label="Log a session" onPress={handleLog} />
            </SessionFinder>
        </TabScreen>
    );
}
