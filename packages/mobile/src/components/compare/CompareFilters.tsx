import {
    dayOf,
    daySpanForm,
    formatDay,
    formatLength,
    lengthFigure,
    lengthSpanForm,
    SESSION_TYPE_LABELS,
    type CompareFilter,
    type Day,
    type Span,
} from '@downlane/shared';
import { subMonths } from 'date-fns/subMonths';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSettings } from '../../hooks';
import { compareFilterChanged, useAppDispatch, type KnownNames } from '../../state';
import { layout, SPACE } from '../../styles';
import { entriesOf } from '../../utils/entriesOf';
import { ChoiceStrip } from '../common';
import { SpanFilter } from '../forms';
import { BallFilter } from './BallFilter';
import { MenuFilter } from './MenuFilter';

interface CompareFiltersProps {
    filter: CompareFilter;
    names: KnownNames | undefined;
}

const LENGTH_PRESETS: Record<string, Span<number>> = {
    Short: { from: null, to: 36 },
    Medium: { from: 37, to: 42 },
    Long: { from: 43, to: null },
};

function lastMonths(months: number): Span<Day> {
    return { from: dayOf(subMonths(new Date(), months)), to: null };
}

export const CompareFilters = memo(function CompareFilters({ filter, names }: CompareFiltersProps): ReactElement {
    const dispatch = useAppDispatch();
    const { lengthUnit } = useSettings();
    const change = (changed: Partial<CompareFilter>): void => void dispatch(compareFilterChanged(changed));

    const nameFilter = (field: keyof KnownNames, label: string): ReactElement => (
        <MenuFilter
            name={label}
            options={names?.[field].map(({ name }) => [name, name]) ?? []}
            value={filter[field]}
            onChange={(name) => change({ [field]: name })}
        />
    );

    return (
        <View style={[layout.wide, styles.filters]}>
            <ChoiceStrip>
                <BallFilter ballIds={filter.ballIds} onChange={(ballIds) => change({ ballIds })} />
                {nameFilter('pattern', 'Pattern')}
                <SpanFilter
                    name="Length"
                    title={`Pattern length (${lengthUnit})`}
                    rules={() => lengthSpanForm(lengthUnit)}
                    presets={LENGTH_PRESETS}
                    typed={(feet) => lengthFigure(feet, lengthUnit)}
                    format={(feet) => formatLength(feet, lengthUnit)}
                    span={{ from: filter.minLengthFt, to: filter.maxLengthFt }}
                    onChange={({ from, to }) => change({ minLengthFt: from, maxLengthFt: to })}
                />
                <MenuFilter
                    name="Type"
                    options={entriesOf(SESSION_TYPE_LABELS)}
                    value={filter.type}
                    onChange={(type) => change({ type })}
                />
                <SpanFilter<Day>
                    name="Dates"
                    title="Dates"
                    rules={daySpanForm}
                    presets={{ 'Last month': lastMonths(1), 'Last 3 months': lastMonths(3), 'Last 12 months': lastMonths(12) }}
                    format={formatDay}
                    span={filter}
                    onChange={change}
                />
                {nameFilter('league', 'League')}
                {nameFilter('venue', 'Venue')}
            </ChoiceStrip>
        </View>
    );
});

const styles = StyleSheet.create({
    filters: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.sm, paddingBottom: SPACE.xs },
});
