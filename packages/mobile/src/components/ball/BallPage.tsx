import type { Ball } from '@downlane/shared';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsTablet } from '../../hooks';
import type { BallHistory } from '../../state';
import { layout, SPACE } from '../../styles';
import { Page } from '../common';
import { LineageList } from '../lineage';
import { CheckpointsCard } from '../service';
import { BallSummary } from './BallSummary';
import { StoryCards } from './StoryCards';

interface BallPageProps {
    ball: Ball;
    history: BallHistory;
}

/** The cards scroll above the lineage on a phone, and beside it on a tablet. */
export const BallPage = memo(function BallPage({ ball, history }: BallPageProps): ReactElement {
    const tablet = useIsTablet();
    const cards = (
        <>
            <BallSummary ball={ball} history={history} />
            <CheckpointsCard ball={ball} history={history} />
            <StoryCards color={ball.color} history={history} />
        </>
    );
    if (!tablet) return <LineageList history={history}>{cards}</LineageList>;
    return (
        <View style={[layout.wide, styles.columns]}>
            <View style={styles.cards}>
                <Page>{cards}</Page>
            </View>
            <View style={layout.fill}>
                <LineageList history={history} />
            </View>
        </View>
    );
});

const styles = StyleSheet.create({
    columns: { flex: 1, flexDirection: 'row' },
    cards: { flex: 1, marginRight: -SPACE.lg },
});
