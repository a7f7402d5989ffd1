import { isFiltered } from '@downlane/shared';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { AppButton, Awaited, Prompt } from '../../src/components/common';
import { CompareFilters, ComparisonPage } from '../../src/components/compare';
import { TabScreen } from '../../src/components/shell';
import { useKept, useWhileFocused } from '../../src/hooks';
import { useAppSelector, useComparisonQuery, useKnownNamesQuery } from '../../src/state';

export default function CompareRoute(): ReactElement {
    const { filter, by } = useAppSelector((state) => state.compare);
    const comparison = useKept(useComparisonQuery({ filter, by }, useWhileFocused()));
    const names = useKept(useKnownNamesQuery(undefined, useWhileFocused())).data;
    const noSessions = comparison.data?.sessions === 0 && !isFiltered(comparison.data.filter);
    return (
        <TabScreen title="Compare">
            {noSessions ? (
                <Prompt icon="chart-bar" text="Not enough data">
                    <AppButton icon="plus" text="Log a session" onPress={() => router.navigate('/session/new')} />
                </Prompt>
            ) : (
                <>
                    <CompareFilters filter={filter} names={names} />
                    <Awaited read={comparison}>{(data) => <ComparisonPage comparison={data} names={names} />}</Awaited>
                </>
            )}
        </TabScreen>
    );
}
