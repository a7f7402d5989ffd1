import { OPEN_FILTER, type Comparison } from '@downlane/shared';
import { memo, type ReactElement } from 'react';
import { compareFilterChanged, useAppDispatch, type KnownNames } from '../../state';
import { AppButton, Columns, Page, Prompt } from '../common';
import { AverageBars } from './AverageBars';
import { FormulaNote } from './FormulaNote';
import { useNamedGroups } from './groupings';
import { GroupTable } from './GroupTable';
import { HeadlineCard } from './HeadlineCard';
import { SparesCard } from './SparesCard';
import { TrendCard } from './TrendCard';

interface ComparisonPageProps {
    comparison: Comparison;
    names: KnownNames | undefined;
}

export const ComparisonPage = memo(function ComparisonPage({ comparison, names }: ComparisonPageProps): ReactElement {
    const dispatch = useAppDispatch();
    const groups = useNamedGroups(comparison, names);

    if (comparison.sessions === 0) {
        return (
            <Prompt icon="filter-off-outline" text="Not enough data" detail="No sessions match these filters.">
                <AppButton text="Clear filters" onPress={() => dispatch(compareFilterChanged(OPEN_FILTER))} />
            </Prompt>
        );
    }
    return (
        <Page snug>
            <Columns>
                <>
                    <HeadlineCard comparison={comparison} />
                    <AverageBars comparison={comparison} groups={groups} />
                    <TrendCard comparison={comparison} />
                </>
                <>
                    <GroupTable comparison={comparison} groups={groups} />
                    <SparesCard comparison={comparison} />
                    <FormulaNote />
                </>
            </Columns>
        </Page>
    );
});
