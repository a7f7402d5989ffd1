import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBalls } from '../../hooks';
import { arsenalFiltersCleared, arsenalViewChanged, useAppDispatch, useAppSelector, type BallCondition } from '../../state';
import { FAB_CLEARANCE, SPACE } from '../../styles';
import { AppButton, CreateButton, Page, Prompt, Segments } from '../common';
import { ArsenalFilters } from './ArsenalFilters';
import { ArsenalMap } from './ArsenalMap';
import { arrangeBalls } from './arrangeBalls';
import { BallGrid } from './BallGrid';

interface ArsenalProps {
    conditions: BallCondition[];
}

const LAYOUT_LABELS = { grid: 'Grid', map: 'Map' };
const LAYOUT_ICONS = { grid: 'view-grid-outline', map: 'chart-scatter-plot' } as const;

export function Arsenal({ conditions }: ArsenalProps): ReactElement {
    const dispatch = useAppDispatch();
    const view = useAppSelector((state) => state.arsenal);
    const { all, active } = useBalls();
    const balls = arrangeBalls(all, conditions, view);
    const Layout = view.layout === 'grid' ? BallGrid : ArsenalMap;

    const noMatch =
        active.length === 0 && !view.retired ? (
            <Prompt icon="archive-outline" text="Every ball is retired.">
                <AppButton text="Show retired balls" onPress={() => dispatch(arsenalViewChanged({ retired: true }))} />
            </Prompt>
        ) : (
            <Prompt icon="filter-off-outline" text="No balls match these filters.">
                <AppButton text="Clear filters" onPress={() => dispatch(arsenalFiltersCleared())} />
            </Prompt>
        );

    return (
        <>
            <Page clearance={FAB_CLEARANCE}>
                <View style={styles.controls}>
                    <Segments
                        label="Layout"
                        labels={LAYOUT_LABELS}
                        icons={LAYOUT_ICONS}
                        value={view.layout}
                        onChange={(layout) => dispatch(arsenalViewChanged({ layout }))}
                    />
                    <ArsenalFilters view={view} onChange={(change) => dispatch(arsenalViewChanged(change))} />
                </View>
                {balls.length > 0 ? <Layout balls={balls} /> : noMatch}
            </Page>
            <CreateButton label="Add ball" onPress={() => router.navigate('/ball/new')} />
        </>
    );
}

const styles = StyleSheet.create({
    controls: { gap: SPACE.sm, marginBottom: -SPACE.xs },
});
