import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { layout, SPACE } from '../../styles';
import { AppText, Glyph, Tappable, type GlyphName } from '../common';

interface PickedValueProps {
    label: string;
    text: string;
    icon: GlyphName;
    onPress: () => void;
}

/** The inside of a field that opens a picker. */
export function PickedValue({ label, text, icon, onPress }: PickedValueProps): ReactElement {
    return (
        <Tappable aria-label={`${label}: ${text}`} onPress={onPress} style={[layout.row, styles.value]}>
            <AppText variant="reading" numberOfLines={1} style={layout.fill}>
                {text}
            </AppText>
            <Glyph name={icon} />
        </Tappable>
    );
}

const styles = StyleSheet.create({
    value: { flex: 1, paddingLeft: SPACE.lg, paddingRight: SPACE.sm },
});
