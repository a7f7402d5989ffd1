import type { ReactElement } from 'react';
import { circleArc, heading, polar, shift, type Point } from '../../kit';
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

/** A straight ball sliding one pin into another, with the angle at which the pin leaves. */
export function Cut({ pin, target, onward, arc = 6, flights = [], tags = [], ...deck }: CutProps): ReactElement {
    const from = spot(pin);
    const turn = heading(from, spot(target)) - 90;
    return (
        <PinDeck
            {...deck}
            balls={[{ at: sending(pin, target), entry: 0, onward }]}
            flights={[flight(pin, target), ...flights]}
            guides={[[from, shift(from, 0, -arc - 2)], circleArc(from, arc, 90, 90 + turn)]}
            tags={[
                {
                    at: polar(from, arc + 18 / deck.view.scale, 90 + turn / 2),
                    text: `${Math.round(Math.abs(turn))}°`,
                    tone: 'blue',
                },
                ...tags,
            ]}
        />
    );
}
