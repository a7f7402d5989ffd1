import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { FAB } from 'react-native-paper';
import { SPACE } from '../../styles';

interface CreateButtonProps {
    label: string;
    onPress: () => void;
}

export function CreateButton({ label, onPress }: CreateButtonProps): ReactElement {
    return <FAB icon="plus" animated={false} accessibilityLabel={label} onPress={() => onPress()} style={styles.button} />;
}

const styles = StyleSheet.create({
    button: { position: 'absolute', right: SPACE.lg, bottom: SPACE.lg },
});
