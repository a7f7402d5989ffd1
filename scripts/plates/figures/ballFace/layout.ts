import { trace } from '../../kit';
import { arc, DEGREES_PER_INCH, QUADRANT_INCHES, TOP, ring, rotate, scaled, spot, travel, type Spot } from './sphere';

export interface Hole {
    middle: Spot;
    inches: number;
}

export const FINGER_INCHES = 0.95;
export const THUMB_INCHES = 1.1;
const BRIDGE_INCHES = 0.25;
/** From the middle of the bridge to the middle of a finger hole. */
export const FINGER_OFFSET_INCHES = (FINGER_INCHES + BRIDGE_INCHES) / 2;
export const PIN_OUT_INCHES = 3;

function fingers(up: number): Hole[] {
    return [90, -90].map((turn) => ({ middle: travel(spot(0, up), TOP, FINGER_OFFSET_INCHES, turn), inches: FINGER_INCHES }));
}

export const THREE_HOLES: readonly Hole[] = [...fingers(2.55), { middle: spot(0, -2.55), inches: THUMB_INCHES }];
export const TWO_HOLES: readonly Hole[] = fingers(0);

export function turnedGrip(axis: Spot, degrees: number): Hole[] {
    return THREE_HOLES.map((hole) => ({ ...hole, middle: rotate(hole.middle, axis, degrees) }));
}

export const MIDLINE = ring(TOP, QUADRANT_INCHES);

/** The line through a place that is square to the midline: the centerline at grip center, the VAL at the PAP. */
export function verticalThrough(place: Spot): Spot[] {
    return trace((share) => travel(place, TOP, 4 * QUADRANT_INCHES * (share - 0.5)));
}

export type Layout = Record<'pin' | 'cg' | 'massBias' | 'pap', Spot>;

/** Where a right-hander's dual angle layout puts each mark. */
export function dualAngle(drillingAngle: number, pinToPap: number, valAngle: number, pap = spot(5, 0.5)): Layout {
    const pin = travel(pap, TOP, pinToPap, valAngle);
    return {
        pap,
        pin,
        cg: travel(pin, pap, PIN_OUT_INCHES, -drillingAngle),
        massBias: travel(pin, pap, QUADRANT_INCHES, -drillingAngle),
    };
}

export const SAMPLE_LAYOUT = dualAngle(50, 4.5, 35);
/** The stretch of the sample's VAL that a layout is measured from. */
export const SAMPLE_VAL = arc(travel(SAMPLE_LAYOUT.pap, TOP, -2), TOP);

/** The ring that touches the lane. Tilt shrinks it toward the end of the axis opposite the PAP. */
export function track(pap: Spot, tilt: number): Spot[] {
    return ring(scaled(pap, -1), (90 - tilt) / DEGREES_PER_INCH);
}

const SAMPLE_TILT = 5;
export const FIRST_RING = track(SAMPLE_LAYOUT.pap, SAMPLE_TILT);

/** A place on the sample's first ring, by degrees from its top toward the grip. */
export function onFirstRing(degrees: number): Spot {
    return travel(SAMPLE_LAYOUT.pap, TOP, (90 + SAMPLE_TILT) / DEGREES_PER_INCH, degrees);
}

export const BOW_TIE = onFirstRing(48);
const FLARE_DEGREES = 36;

/** Where a place on the first ring has moved after a share of the flare. The rings pivot about the bow tie. */
export function flared(place: Spot, share: number): Spot {
    return rotate(place, BOW_TIE, -FLARE_DEGREES * share);
}
