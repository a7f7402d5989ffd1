import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsTablet } from '../../hooks';
import { layout } from '../../styles';
import { Deferred } from './Deferred';

interface ColumnsProps {
    children: [ReactNode, ReactNode];
}

/** Side by side on a tablet, and one under the other on a phone. */
export function Columns({ children: [first, second] }: ColumnsProps): ReactElement {
    const tablet = useIsTablet();
    const column = [layout.stack, tablet && layout.fill];
    return (
        <View style={[layout.stack, tablet && styles.sideBySide]}>
            <View style={column}>{first}</View>
            <View style={column}>
                <Deferred>{second}</Deferred>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    sideBySide: { flexDirection: 'row' },
});
