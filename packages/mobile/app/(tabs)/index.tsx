import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Arsenal } from '../../src/components/arsenal';
import { AppButton, Awaited, Prompt, TextAction } from '../../src/components/common';
import { ServiceButton } from '../../src/components/service';
import { ImportFlow } from '../../src/components/settings';
import { TabScreen } from '../../src/components/shell';
import { useBalls, useKept, useWhileFocused } from '../../src/hooks';
import { useConditionsQuery } from '../../src/state';

export default function ArsenalRoute(): ReactElement {
    const { all } = useBalls();
    const conditions = useKept(useConditionsQuery(undefined, useWhileFocused()));
    return (
        <TabScreen title="Arsenal" actions={<ServiceButton conditions={conditions.data ?? []} />}>
            {all.length > 0 ? (
                <Awaited read={conditions}>{(data) => <Arsenal conditions={data} />}</Awaited>
            ) : (
                <Prompt icon="bowling" text="No balls yet. Add your first ball.">
                    <AppButton icon="plus" text="Add ball" onPress={() => router.navigate('/ball/new')} />
                    <ImportFlow>{(start) => <TextAction text="Restore a backup" onPress={start} />}</ImportFlow>
                </Prompt>
            )}
        </TabScreen>
    );
}
