import { z } from 'zod';
import type { Day } from '../basics/days';
import type { LengthUnit } from '../basics/lengths';
import { calendarDay, numberIn, optional, type Range } from '../records/rules';
import { PATTERN_FEET_RANGE } from '../records/session';
import { typedLength, typedNumber } from './typing';

/** Both ends are included, and null leaves one open. */
export interface Span<T> {
    from: T | null;
    to: T | null;
}

function spanForm<T extends string | number>(end: z.ZodType<T | null>): z.ZodType<Span<T>> {
    return z.object({ from: end, to: end }).refine(({ from, to }) => from === null || to === null || from <= to, {
        path: ['to'],
        error: 'the range ends before it starts',
    });
}

export function daySpanForm(): z.ZodType<Span<Day>> {
    return spanForm(optional(calendarDay('date')));
}

export function lengthSpanForm(unit: LengthUnit): z.ZodType<Span<number>> {
    return spanForm(typedLength('length', PATTERN_FEET_RANGE, unit));
}

export function numberSpanForm(noun: string, range: Range): z.ZodType<Span<number>> {
    return spanForm(typedNumber(optional(numberIn(noun, range))));
}

export function isWithin(value: number, { from, to }: Span<number>): boolean {
    return value >= (from ?? value) && value <= (to ?? value);
}

/** Null for a span that is open at both ends. */
export function formatSpan<T>({ from, to }: Span<T>, format: (end: T) => string): string | null {
    if (from === null) return to === null ? null : `up to ${format(to)}`;
    if (to === null) return `from ${format(from)}`;
    return from === to ? format(from) : `${format(from)} – ${format(to)}`;
}
