import type { Span } from '@downlane/shared';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { z } from 'zod';
import { useRuledForm } from '../../hooks';
import { layout } from '../../styles';
import { Choice } from '../common';
import { DayField } from './DayField';
import { FieldRow } from './FieldRow';
import { FormSheet } from './FormSheet';
import { TextField } from './TextField';

export interface SpanSheetProps<End> {
    title: string;
    rules: () => z.ZodType<Span<End>>;
    span: Span<End>;
    presets: Record<string, Span<End>>;
    /** How a number stands in its field. Without it, the ends are days. */
    typed?: (end: End) => string;
    onChange: (span: Span<End>) => void;
    onClose: () => void;
}

/** Sets a filter's range from a preset, or by its two ends. */
export function SpanSheet<End>({ title, rules, span, presets, typed, onChange, onClose }: SpanSheetProps<End>): ReactElement {
    const inField = (end: End | null): unknown => (typed ? (end === null ? '' : typed(end)) : end);
    const form = useRuledForm(rules(), { from: inField(span.from), to: inField(span.to) });

    const handlePreset = (preset: Span<End>): void => {
        onChange(preset);
        onClose();
    };

    const field = (name: 'from' | 'to', label: string): ReactElement =>
        typed ? (
            <TextField control={form.control} name={name} label={label} kind="decimal" />
        ) : (
            <DayField control={form.control} name={name} label={label} />
        );

    return (
        <FormSheet title={title} form={form} saveText="Apply" onSave={onChange} onClose={onClose}>
            <View style={layout.wrap}>
                {Object.entries({ Any: { from: null, to: null }, ...presets }).map(([text, preset]) => (
                    <Choice
                        key={text}
                        text={text}
                        selected={preset.from === span.from && preset.to === span.to}
                        onPress={() => handlePreset(preset)}
                    />
                ))}
            </View>
            <FieldRow>
                {field('from', 'From')}
                {field('to', 'To')}
            </FieldRow>
        </FormSheet>
    );
}
