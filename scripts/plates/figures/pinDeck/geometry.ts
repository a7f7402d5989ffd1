/** Places on the deck are inches from the head pin's spot, with x to the right and y toward the bowler. */
import {
    acrossLane,
    BOARD_INCHES,
    CENTER_BOARD,
    LANE,
    PIN_SPACING_INCHES,
    RACK,
    ROW_SPACING_INCHES,
    type Pins,
} from '@downlane/shared';
import { BALL_DIAMETER_INCHES, heading, PIN_DIAMETER_INCHES, placeOf, polar, type Point } from '../../kit';

export const BALL_RADIUS = BALL_DIAMETER_INCHES / 2;
export const PIN_RADIUS = PIN_DIAMETER_INCHES / 2;
const CONTACT = BALL_RADIUS + PIN_RADIUS;
const GUTTER_INCHES = 9.25;

export const EDGE_X = LANE.widthInches / 2;
export const WALL_X = EDGE_X + GUTTER_INCHES;
export const PIT_Y = (LANE.headPinFeet - LANE.pitFeet) * 12;

export function spot(pin: number): Point {
    const place = placeOf(pin);
    return [(place.column * PIN_SPACING_INCHES) / 2, -place.row * ROW_SPACING_INCHES];
}

/** Boards are a right-hander's. */
export function onBoard(board: number, y = 0): Point {
    return [(acrossLane(board, 'right') - 0.5) * LANE.widthInches, y];
}

export function boardAt([x]: Point): number {
    return CENTER_BOARD - x / BOARD_INCHES;
}

/** The center of a ball on this board as it meets the pin. */
export function touching(pin: number, board: number): Point {
    const [x, y] = spot(pin);
    return onBoard(board, y + Math.sqrt(CONTACT ** 2 - (onBoard(board)[0] - x) ** 2));
}

/** The center of the ball that drives one pin straight at another. */
export function sending(pin: number, target: number): Point {
    return polar(spot(pin), -CONTACT, heading(spot(pin), spot(target)));
}

/** The boards between which a straight ball overlaps every one of the pins. */
export function windowFor(...pins: Pins): [low: number, high: number] {
    const boards = pins.map((pin) => boardAt(spot(pin)));
    const reach = CONTACT / BOARD_INCHES;
    return [Math.max(...boards) - reach, Math.min(...boards) + reach];
}

export function mirrored(pins: Pins): number[] {
    const places = RACK.filter(({ pin }) => pins.includes(pin));
    return RACK.filter(({ row, column }) => places.some((place) => place.row === row && place.column === -column)).map(
        ({ pin }) => pin
    );
}

/** A pin's flight from its own edge. A number stands for the near edge of that pin. */
export function flight(pin: number, ...stops: (Point | number)[]): Point[] {
    const route = [spot(pin)];
    for (const stop of stops) {
        const from = route.at(-1) ?? spot(pin);
        route.push(typeof stop === 'number' ? polar(spot(stop), PIN_RADIUS + 0.4, heading(spot(stop), from)) : stop);
    }
    return route.with(0, polar(spot(pin), PIN_RADIUS, heading(spot(pin), route[1] ?? spot(pin))));
}

export const POCKET = touching(1, LANE.pocketBoard);

/** A typical strike ball's center at the 1, 3, 5 and 9, then leaving the deck. */
export const STRIKE_PATH: Point[] = [POCKET, [4.2, -3.9], [2.2, -14.5], [3.2, -25.1], [1.4, PIT_Y]];
