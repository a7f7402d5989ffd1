import { GRIT_RANGE, numberSpanForm, SHAPE_RANGE, type Span } from '@downlane/shared';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ArsenalSort, ArsenalView } from '../../state';
import { layout } from '../../styles';
import { Choice, OptionMenu } from '../common';
import { SpanFilter } from '../forms';

interface ArsenalFiltersProps {
    view: ArsenalView;
    onChange: (change: Partial<ArsenalView>) => void;
}

const SHAPE_PRESETS: Record<string, Span<number>> = {
    'Length, 0–4': { from: 0, to: 4 },
    'Middle, 4–7': { from: 4, to: 7 },
    'Hook, 7–10': { from: 7, to: 10 },
};

const GRIT_PRESETS: Record<string, Span<number>> = {
    'Up to 1000': { from: null, to: 1000 },
    '1000–3000': { from: 1000, to: 3000 },
    '3000 and finer': { from: 3000, to: null },
};

const SORT_LABELS: Record<ArsenalSort, string> = {
    added: 'As added',
    name: 'Name',
    shape: 'Most hook',
    grit: 'Roughest surface',
    wear: 'Most games since resurface',
};

export function ArsenalFilters({ view, onChange }: ArsenalFiltersProps): ReactElement {
    return (
        <View style={layout.topRow}>
            <View style={[layout.wrap, layout.fill]}>
                <SpanFilter
                    name="Shape"
                    title="Shape"
                    rules={() => numberSpanForm('shape', SHAPE_RANGE)}
                    presets={SHAPE_PRESETS}
                    typed={String}
                    format={String}
                    span={view.shape}
                    onChange={(shape) => onChange({ shape })}
                />
                <SpanFilter
                    name="Surface"
                    title="Surface grit"
                    rules={() => numberSpanForm('grit', GRIT_RANGE)}
                    presets={GRIT_PRESETS}
                    typed={String}
                    format={String}
                    span={view.grit}
                    onChange={(grit) => onChange({ grit })}
                />
                <Choice
                    kind="checkbox"
                    text="Retired"
                    selected={view.retired}
                    onPress={() => onChange({ retired: !view.retired })}
                />
            </View>
            {view.layout === 'grid' && (
                <OptionMenu
                    icon="sort"
                    label="Sort"
                    labels={SORT_LABELS}
                    value={view.sort}
                    onChange={(sort) => onChange({ sort })}
                />
            )}
        </View>
    );
}
