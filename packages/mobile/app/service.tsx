import type { ReactElement } from 'react';
import { Awaited, Screen } from '../src/components/common';
import { ServiceList } from '../src/components/service';
import { useKept, useWhileFocused } from '../src/hooks';
import { useConditionsQuery } from '../src/state';

export default function ServiceRoute(): ReactElement {
    const conditions = useKept(useConditionsQuery(undefined, useWhileFocused()));
    return (
        <Screen title="Service checkpoints" parent="/">
            <Awaited read={conditions}>{(data) => <ServiceList conditions={data} />}</Awaited>
        </Screen>
    );
}
