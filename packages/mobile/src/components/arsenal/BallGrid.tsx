import { chunk } from '@downlane/shared';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { layout, MAX_WIDTH, SPACE } from '../../styles';
import type { ArsenalBall } from './arrangeBalls';
import { BallCard } from './BallCard';

interface BallGridProps {
    balls: ArsenalBall[];
}

const COLUMN_WIDTH = 180;

export function BallGrid({ balls }: BallGridProps): ReactElement {
    const { width, fontScale } = useWindowDimensions();
    const columns = Math.max(1, Math.floor(Math.min(width, MAX_WIDTH.page) / (COLUMN_WIDTH * Math.max(1, fontScale - 0.15))));
    return (
        <>
            {chunk(balls, columns).map((row, index) => (
                <View key={index} style={styles.row}>
                    {Array.from({ length: columns }, (_, column) => (
                        <View key={column} style={layout.fill}>
                            {row[column] && <BallCard {...row[column]} />}
                        </View>
                    ))}
                </View>
            ))}
        </>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', gap: SPACE.md },
});
