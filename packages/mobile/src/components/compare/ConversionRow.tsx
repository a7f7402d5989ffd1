import { formatAttempts, formatSpareRate, type SpareTally } from '@downlane/shared';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, ListRow, Meter, type ListRowProps } from '../common';

interface ConversionRowProps extends ListRowProps {
    tally: SpareTally;
}

export function ConversionRow({ tally, ...row }: ConversionRowProps): ReactElement {
    return (
        <ListRow {...row} caption={formatAttempts(tally)}>
            <View style={styles.rate}>
                <AppText variant="figure">{formatSpareRate(tally)}</AppText>
                <Meter share={tally.made / tally.attempts} />
            </View>
        </ListRow>
    );
}

const styles = StyleSheet.create({
    rate: { width: '22%', alignItems: 'flex-end', gap: 2 },
});
