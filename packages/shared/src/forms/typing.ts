/** Text as people type it, on its way to the rules of a field. */
import { z } from 'zod';
import { formatLength, lengthFigure, toWholeFeet, type LengthUnit } from '../basics/lengths';
import type { Range } from '../records/rules';

const NUMBER = /^[+-]?(\d+[.,]?\d*|[.,]\d+)$/;
/** "1,000" is a thousand to some bowlers and one to others. */
const MAYBE_THOUSANDS = /^[1-9]\d{0,2}[.,]\d{3}$/;

/** Takes a decimal comma and outer spaces. Anything else that is not a number gives null. */
export function readNumber(typed: string): number | null {
    const text = typed.trim();
    return NUMBER.test(text) ? Number(text.replace(',', '.')) : null;
}

export function asTyped(value: string | number | null | undefined): string {
    return String(value ?? '');
}

const numberOrBlank = z
    .string()
    .trim()
    .refine((text) => text === '' || readNumber(text) !== null, 'enter a number')
    .refine((text) => !MAYBE_THOUSANDS.test(text), 'leave out the thousands separator')
    .transform(readNumber);

export function typedNumber<Output extends number | null>(rule: z.ZodType<Output>): z.ZodType<Output, string> {
    return numberOrBlank.pipe(rule as z.ZodType<Output, number | null>);
}

function lengthsAllowed(noun: string, { min, max }: Range, unit: LengthUnit): string {
    return `${noun} must be ${lengthFigure(min, unit)} to ${formatLength(max, unit)}`;
}

/** An optional length in the bowler's unit, rounded to whole feet before it is checked. */
export function typedLength(noun: string, range: Range, unit: LengthUnit): z.ZodType<number | null, string> {
    return numberOrBlank
        .transform((length) => (length === null ? null : toWholeFeet(length, unit)))
        .refine((feet) => feet === null || (feet >= range.min && feet <= range.max), lengthsAllowed(noun, range, unit));
}

/** Words stay words. A length, with or without its unit, becomes whole feet: "20 ft". */
export function landmarkOrLength(noun: string, range: Range, unit: LengthUnit): z.ZodType<string, string> {
    return z.string().transform((typed, context) => {
        const [, figure = '', named] = /^(.*?)\s*(ft|feet|'|m|meters|metres)?$/is.exec(typed.trim()) ?? [];
        const length = readNumber(figure);
        if (length === null) return typed;
        const namedUnit = named && (/^m/i.test(named) ? 'm' : 'ft');
        const feet = toWholeFeet(length, namedUnit || unit);
        if (feet < range.min || feet > range.max) context.addIssue({ code: 'custom', message: lengthsAllowed(noun, range, unit) });
        return `${feet} ft`;
    });
}

/** A record whose `Fields` are still text in a form. */
export type Typed<Source, Fields extends keyof Source> = Omit<Source, Fields> & Record<Fields, string>;
