import { capitalize } from '@downlane/shared';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../styles';
import { AppText } from '../common';

interface FieldErrorProps {
    message: string | undefined;
}

export function FieldError({ message }: FieldErrorProps): ReactElement | null {
    if (!message) return null;
    return (
        <AppText role="alert" variant="caption" ink="danger" style={styles.error}>
            {capitalize(message)}
        </AppText>
    );
}

const styles = StyleSheet.create({
    error: { marginTop: SPACE.xs, marginLeft: SPACE.xs },
});
