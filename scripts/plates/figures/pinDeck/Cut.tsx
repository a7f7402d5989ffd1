import type { ReactElement } from 'react';
import { heading, polar, shift, type Point } from '../../kit';
import { flight, sending, spot } from './geometry';
import { PinDeck, type PinDeckProps } from './PinDeck';

export interface CutProps extends Omit<PinDeckProps, 'balls' | 'guides'> {
    pin: number;
    target: number;
    /** Where the ball goes after the hit. */
    onward?: readonly Point[];
    /** Inches from the pin to the arc that marks the angle. */
    arc?: number;
}

const ARC_STEPS = 12;

/** A straight ball sliding one pin into another, with the angle at which the pin leaves. */
export function Cut({ pin, target, onward, arc = 6, flights = [], tags = [], ...deck }: CutProps): ReactElement {
    const from = spot(pin);
    const turn = heading(from, spot(target)) - 90;
    const around = (radius: number, share: number): Point => polar(from, radius, 90 + turn * share);
    return (
        <PinDeck
            {...deck}
            balls={[{ at: sending(pin, target), entry: 0, onward }]}
            flights={[flight(pin, target), ...flights]}
            guides={[
                [from, shift(from, 0, -arc - 2)],
                Array.from({ length: ARC_STEPS + 1 }, (_, step) => around(arc, step / ARC_STEPS)),
            ]}
            tags={[{ at: around(arc + 18 / deck.view.scale, 0.5), text: `${Math.round(Math.abs(turn))}°`, tone: 'pin' }, ...tags]}
        />
    );
}
