import { hcl } from 'd3-color';
import { z } from 'zod';
import type { Day } from '../basics/days';
import { calendarDay, numberIn, oneOf, optional, optionalText, requiredText, TEXT_LIMITS, wholeIn, type Range } from './rules';

const COVERSTOCKS = ['reactive-solid', 'reactive-pearl', 'reactive-hybrid', 'urethane', 'plastic'] as const;
export type Coverstock = (typeof COVERSTOCKS)[number];

export const CORES = ['symmetric', 'asymmetric'] as const;
export type Core = (typeof CORES)[number];

export const SHAPE_RANGE: Range = { min: 0, max: 10 };
export const GRIT_RANGE: Range = { min: 50, max: 5000 };
export const WEIGHT_RANGE: Range = { min: 6, max: 16 };
export const MAX_PHOTOS = 24;

export const BALL_COLORS = {
    Blue: '#3f66e0',
    Red: '#d4432f',
    Green: '#14896b',
    Purple: '#9152cc',
    Slate: '#6b778a',
    Orange: '#dd7418',
    Pink: '#cf3d8a',
    Teal: '#0e8fa8',
    Olive: '#738a1c',
    Brown: '#96603a',
    Gold: '#b58a00',
    Wine: '#bc4262',
} as const;

export interface Ball {
    id: string;
    name: string;
    brandModel: string | null;
    weightLb: number;
    coverstock: Coverstock;
    core: Core;
    layoutPinToPap: string | null;
    layoutNotes: string | null;
    /** The bowler's own reading, from 0 (length) to 10 (hook). */
    shapeScore: number;
    startingGrit: number;
    drillDate: Day | null;
    color: string;
    /** File names. The first is the cover. */
    photos: string[];
    retired: boolean;
    createdAt: string;
    updatedAt: string;
}

/** What the Ball Editor sets. */
export type BallDetails = Omit<Ball, 'retired' | 'createdAt' | 'updatedAt'>;

export const BALL_RULES = {
    name: requiredText('name', TEXT_LIMITS.name),
    brandModel: optionalText('brand and model', TEXT_LIMITS.label),
    weightLb: numberIn('weight', WEIGHT_RANGE),
    coverstock: oneOf('coverstock', COVERSTOCKS),
    core: oneOf('core', CORES),
    layoutPinToPap: optionalText('pin-to-PAP', TEXT_LIMITS.label),
    layoutNotes: optionalText('layout note', TEXT_LIMITS.notes),
    shapeScore: numberIn('shape', SHAPE_RANGE),
    startingGrit: wholeIn('grit', GRIT_RANGE),
    drillDate: optional(calendarDay('drill date')),
    color: z.string().regex(/^#[0-9a-f]{6}$/i, 'color must be written like #3457d0'),
};

/** Steps of this many degrees spread hues evenly however many are taken. */
const GOLDEN_ANGLE = 137.508;

/** The first unused color: one of the named ones while they last. */
export function nextBallColor(taken: readonly string[]): string {
    const used = new Set(taken);
    const named = Object.values<string>(BALL_COLORS);
    for (let index = 0; ; index++) {
        const color = named[index] ?? hcl(index * GOLDEN_ANGLE, 55, 48 + (index % 13)).formatHex();
        if (!used.has(color)) return color;
    }
}
