import { PIN_SPACING_INCHES, RACK, ROW_SPACING_INCHES, type PinPlace, type Pins } from '../pins/rack';
import { circles, type Point, type Size } from './shapes';

/** In inches on the deck. Pins are drawn fatter than life, to be seen and tapped. */
const RACK_PIN_RADIUS = 5.1;
export const RACK_SIZE: Size = { width: 4 * PIN_SPACING_INCHES, height: 3 * ROW_SPACING_INCHES + PIN_SPACING_INCHES };

export function pinCenter({ row, column }: PinPlace): Point {
    return { x: (RACK_SIZE.width + column * PIN_SPACING_INCHES) / 2, y: PIN_SPACING_INCHES / 2 + (3 - row) * ROW_SPACING_INCHES };
}

export function drawRack(pins: Pins): { standing: string; fallen: string } {
    const draw = (standing: boolean): string =>
        circles(RACK.filter(({ pin }) => pins.includes(pin) === standing).map(pinCenter), RACK_PIN_RADIUS);
    return { standing: draw(true), fallen: draw(false) };
}

/** The pins that a finger passes over on its way between two points. The gap between neighbors belongs to neither. */
export function pinsCrossed(from: Point, to: Point): number[] {
    const [dx, dy] = [to.x - from.x, to.y - from.y];
    const reach = dx === 0 && dy === 0 ? RACK_PIN_RADIUS : RACK_PIN_RADIUS * 0.8;
    return RACK.filter((place) => {
        const { x, y } = pinCenter(place);
        const along = Math.min(1, Math.max(0, ((x - from.x) * dx + (y - from.y) * dy) / (dx * dx + dy * dy || 1)));
        return Math.hypot(from.x + along * dx - x, from.y + along * dy - y) <= reach;
    }).map(({ pin }) => pin);
}
