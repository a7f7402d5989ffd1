import { BALL_COLORS } from '@downlane/shared';
import { useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../styles';
import { Glyph, Tappable } from '../common';
import type { FieldProps } from '../forms';

export function ColorField<Values extends FieldValues>({ control, name, label }: FieldProps<Values>): ReactElement {
    const { field } = useController({ control, name });
    const [given] = useState<string>(field.value);
    const colors = Object.values<string>(BALL_COLORS).includes(given) ? BALL_COLORS : { 'Its own': given, ...BALL_COLORS };
    return (
        <View role="radiogroup" aria-label={label} style={styles.swatches}>
            {Object.entries(colors).map(([colorName, color]) => (
                <Tappable
                    key={color}
                    role="radio"
                    aria-label={colorName}
                    aria-checked={color === field.value}
                    onPress={() => field.onChange(color)}
                    style={[layout.center, styles.target]}
                >
                    <View style={[layout.center, styles.swatch, { backgroundColor: color }]}>
                        {color === field.value && <Glyph name="check" ink="onNavy" />}
                    </View>
                </Tappable>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    swatches: { flexDirection: 'row', flexWrap: 'wrap' },
    target: { width: '16.6%' },
    swatch: { width: 34, height: 34, borderRadius: 17 },
});
