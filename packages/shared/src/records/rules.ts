/** Building blocks for the rules of a field. Messages name the field, so they serve a form and an import alike. */
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import { z } from 'zod';
import { sortPins } from '../pins/rack';

export interface Range {
    min: number;
    max: number;
}

export const TEXT_LIMITS = { name: 40, label: 80, line: 500, notes: 20_000 } as const;

function wrongKind(noun: string, kind: string): { error: (issue: { input?: unknown }) => string } {
    return { error: ({ input }) => (input === undefined || input === null ? `${noun} is required` : `${noun} must be ${kind}`) };
}

export function numberIn(noun: string, { min, max }: Range): z.ZodNumber {
    return z
        .number(wrongKind(noun, 'a number'))
        .min(min, { error: ({ input }) => `${noun} ${String(input)} is below ${min}` })
        .max(max, { error: ({ input }) => `${noun} ${String(input)} is above ${max}` });
}

export function wholeIn(noun: string, range: Range): z.ZodNumber {
    return numberIn(noun, range).refine(Number.isInteger, {
        error: ({ input }) => `${noun} ${String(input)} is not a whole number`,
    });
}

export function optional<Output, Input>(rule: z.ZodType<Output, Input>): z.ZodType<Output | null, Input | null | undefined> {
    return rule.nullish().transform((value) => value ?? null);
}

function text(noun: string, limit: number): z.ZodString {
    return z
        .string(wrongKind(noun, 'text'))
        .trim()
        .refine((value) => value.length <= limit || [...value].length <= limit, `${noun} is longer than ${limit} characters`)
        .refine((value) => !value.includes('\0'), `${noun} holds a character that cannot be stored`);
}

export function requiredText(noun: string, limit: number): z.ZodString {
    return text(noun, limit).min(1, `${noun} is required`);
}

export function optionalText(noun: string, limit: number): z.ZodType<string | null, string | null | undefined> {
    return optional(text(noun, limit).transform((value) => value || null));
}

export function oneOf<const Values extends readonly string[]>(
    noun: string,
    values: Values
): z.ZodType<Values[number], Values[number]> {
    return z.literal(values, wrongKind(noun, `one of ${values.join(', ')}`));
}

export function flag(noun: string): z.ZodBoolean {
    return z.boolean(wrongKind(noun, 'true or false'));
}

export function listOf<Item extends z.ZodType>(noun: string, item: Item, limit: number): z.ZodArray<Item> {
    return z.array(item, wrongKind(noun, 'a list')).max(limit, `there are more than ${limit} ${noun}`);
}

export function identifier(noun: string): z.ZodString {
    return z.string(wrongKind(noun, 'text')).regex(/^[^\0]+$/, `${noun} is required`);
}

export function calendarDay(noun: string): z.ZodType<string, string> {
    return z.iso
        .date(wrongKind(noun, 'a real day, such as 2027-01-05'))
        .refine((day) => day >= '1900' && day < '2200', `${noun} must be between 1900 and 2199`);
}

export function instant(noun: string): z.ZodType<string, string> {
    const kind = 'a date and time with its zone, such as 2027-01-05T19:30:00Z';
    return z
        .string(wrongKind(noun, kind))
        .refine((text) => /^\d{4}-.+:.+(Z|[+-]\d\d:?\d\d)$/.test(text) && isValid(parseISO(text)), `${noun} must be ${kind}`)
        .transform((text) => parseISO(text).toISOString());
}

export function pinSet(atLeast: number): z.ZodType<number[], number[]> {
    return listOf('pins', wholeIn('pin', { min: 1, max: 10 }), 10)
        .min(atLeast, 'a leave needs at least 1 pin')
        .refine((pins) => new Set(pins).size === pins.length, 'a pin is listed twice')
        .transform(sortPins);
}
