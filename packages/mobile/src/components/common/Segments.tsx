import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout, TOUCH, useAppTheme } from '../../styles';
import { entriesOf } from '../../utils/entriesOf';
import { AppText } from './AppText';
import { Glyph, type GlyphName } from './Glyph';
import { Tappable } from './Tappable';

interface SegmentsProps<Value extends string> {
    label: string;
    labels: Record<Value, string>;
    icons?: Record<Value, GlyphName>;
    value: Value;
    onChange: (value: Value) => void;
}

export function Segments<Value extends string>({ label, labels, icons, value, onChange }: SegmentsProps<Value>): ReactElement {
    const { ink } = useAppTheme();
    return (
        <View role="radiogroup" aria-label={label} style={[styles.group, { backgroundColor: ink.card, borderColor: ink.faint }]}>
            {entriesOf(labels).map(([option, text]) => {
                const chosen = option === value;
                const icon = icons?.[option] ?? (chosen ? 'check' : undefined);
                return (
                    <Tappable
                        key={option}
                        role="radio"
                        aria-checked={chosen}
                        onPress={() => onChange(option)}
                        style={[layout.fill, layout.row, layout.center, chosen && { backgroundColor: ink.tint }]}
                    >
                        {icon && <Glyph name={icon} size={18} ink="text" />}
                        <AppText variant={chosen ? 'label' : 'body'}>{text}</AppText>
                    </Tappable>
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    group: { flexDirection: 'row', borderWidth: 1, borderRadius: TOUCH, overflow: 'hidden' },
});
