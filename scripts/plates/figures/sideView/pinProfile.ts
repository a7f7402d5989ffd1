import { area, curveMonotoneY } from 'd3-shape';
import { PIN_DIAMETER_INCHES } from '../../kit';

type Station = readonly [height: number, diameter: number];

export const PIN_HEIGHT_INCHES = 15;
export const BELLY: Station = [4.5, PIN_DIAMETER_INCHES];
export const NECK: Station = [10, 1.797];
const CROWN_RADIUS = 1.273;
const CROWN_HEIGHT = PIN_HEIGHT_INCHES - CROWN_RADIUS;

// prettier-ignore
const STATIONS: Station[] = [
    [0, 2.031], [0.75, 2.828], [2.25, 3.906], [3.375, 4.51], BELLY, [5.875, 4.563], [7.25, 3.703], [8.625, 2.472],
    [9.375, 1.965], NECK, [10.875, 1.87], [11.75, 2.094], [12.625, 2.406], [13.5, 2.547], [CROWN_HEIGHT, 2 * CROWN_RADIUS],
];

const body = area<Station>()
    .y(([height]) => -height)
    .x0(([, diameter]) => -diameter / 2)
    .x1(([, diameter]) => diameter / 2)
    .curve(curveMonotoneY);

/** In inches, from the middle of the base. */
export const PIN_OUTLINE = `${body(STATIONS)}M${CROWN_RADIUS} ${-CROWN_HEIGHT}a1 1 0 0 0 ${-2 * CROWN_RADIUS} 0Z`;
