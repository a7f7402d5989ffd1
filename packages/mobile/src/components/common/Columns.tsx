import { useDeferredValue, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsTablet } from '../../hooks';
import { layout } from '../../styles';

interface ColumnsProps {
    children: [ReactNode, ReactNode];
}

/** Side by side on a tablet, and one under the other on a phone, where the first does not wait for the second to be drawn. */
export function Columns({ children: [first, second] }: ColumnsProps): ReactElement {
    const tablet = useIsTablet();
    const firstIsDrawn = useDeferredValue(true, false);
    const column = [layout.stack, tablet && layout.fill];
    return (
        <View style={[layout.stack, tablet && styles.sideBySide]}>
            <View style={column}>{first}</View>
            <View style={column}>{(tablet || firstIsDrawn) && second}</View>
        </View>
    );
}

const styles = StyleSheet.create({
    sideBySide: { flexDirection: 'row' },
});
