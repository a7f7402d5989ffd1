import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE, TYPE, useAppTheme } from '../../styles';
import { AppText } from '../common';
import { FIELD_HEIGHT, LABEL_OVERHANG } from './field';
import { FieldError } from './FieldError';

interface FieldFrameProps {
    label: string;
    error?: string;
    children: ReactNode;
}

/** The outline and label of a text field, around a value that is picked. */
export function FieldFrame({ label, error, children }: FieldFrameProps): ReactElement {
    const { ink, colors } = useAppTheme();
    return (
        <View>
            <View style={[styles.frame, { borderColor: error ? ink.danger : colors.outline }]}>{children}</View>
            <AppText
                aria-hidden
                variant="caption"
                maxFontSizeMultiplier={1.2}
                style={[styles.label, { backgroundColor: ink.card }]}
            >
                {label}
            </AppText>
            <FieldError message={error} />
        </View>
    );
}

const styles = StyleSheet.create({
    frame: {
        flexDirection: 'row',
        minHeight: FIELD_HEIGHT,
        marginTop: LABEL_OVERHANG,
        borderWidth: 1,
        borderRadius: RADIUS.control,
    },
    label: { position: 'absolute', top: -3, left: SPACE.md, paddingHorizontal: SPACE.xs, fontSize: TYPE.tag.fontSize },
});
