import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppTheme } from '../../styles';

interface DotProps {
    color: string;
    ringed?: boolean;
}

/** A ball's color, beside its name. */
export function Dot({ color, ringed }: DotProps): ReactElement {
    const { ink } = useAppTheme();
    return <View style={[styles.dot, { backgroundColor: color, borderColor: ringed ? ink.onNavy : color }]} />;
}

const styles = StyleSheet.create({
    dot: { width: 11, height: 11, borderRadius: 6, borderWidth: 1 },
});
