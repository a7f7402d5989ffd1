export const LENGTH_UNITS = ['ft', 'm'] as const;
export type LengthUnit = (typeof LENGTH_UNITS)[number];

const METERS_PER_FOOT = 0.3048;

export function toWholeFeet(length: number, unit: LengthUnit): number {
    return Math.round(unit === 'm' ? length / METERS_PER_FOOT : length);
}

/** The number alone, as it stands in a field. */
export function lengthFigure(feet: number, unit: LengthUnit): string {
    return unit === 'm' ? (feet * METERS_PER_FOOT).toFixed(1) : String(feet);
}

export function formatLength(feet: number, unit: LengthUnit): string {
    return `${lengthFigure(feet, unit)} ${unit}`;
}
