import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

export type RuledForm<Values extends FieldValues, Output> = UseFormReturn<Values, unknown, Output>;

/** A form that holds `Values` as they are typed, and submits what its rules make of them. */
export function useRuledForm<Values extends FieldValues, Output>(
    rules: z.ZodType<Output>,
    values: Values
): RuledForm<Values, Output> {
    return useForm<Values, unknown, Output>({
        resolver: zodResolver(rules as z.ZodType<Output, Values>),
        defaultValues: values as DefaultValues<Values>,
        mode: 'onChange',
    });
}
