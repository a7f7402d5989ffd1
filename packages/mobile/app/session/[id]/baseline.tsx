import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Prompt, Screen } from '../../../src/components/common';
import { SessionFinder } from '../../../src/components/sessions';
import { baselinePicked, useAppDispatch } from '../../../src/state';
import { sessionHref } from '../../../src/utils/navigation';

export default function BaselineRoute(): ReactElement {
    const { id } = useLocalSearchParams<{ id: string }>();
    const dispatch = useAppDispatch();
    const [text, setText] = useState('');

    const handlePick = (baselineId: string): void => {
        dispatch(baselinePicked({ id, baselineId }));
        router.dismissTo(sessionHref(id));
    };

    return (
        <Screen title="Compare with" parent={sessionHref(id)}>
            <SessionFinder
                search={{ text, beforeId: id }}
                onSearch={setText}
                onOpen={handlePick}
                empty={<Prompt icon="notebook-outline" text="There is no earlier session." />}
            />
        </Screen>
    );
}
