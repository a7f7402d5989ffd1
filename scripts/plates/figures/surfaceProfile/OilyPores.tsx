import type { ReactElement } from 'react';
import { INK, polar, Stroke, type Point } from '../../kit';
import { scatter, type Trace } from './traces';

export interface OilyPoresProps {
    trace: Trace;
    /** Where each pore opens, across the strip. */
    mouths: readonly number[];
}

interface Channel {
    points: Point[];
    width: number;
}

const DOWN = -90;
const MOUTH_WIDTH = 4;

/** A channel forks in two and narrows until nothing is left of it. */
function channels(from: Point, degrees: number, width: number): Channel[] {
    if (width === 0) return [];
    const to = polar(from, 10 + 10 * scatter(from[0] + degrees), degrees + 24 * (scatter(from[1] + degrees) - 0.5));
    return [{ points: [from, to], width }, ...[-26, 26].flatMap((turn) => channels(to, (degrees + DOWN) / 2 + turn, width - 1))];
}

export function OilyPores({ trace, mouths }: OilyPoresProps): ReactElement {
    return (
        <>
            {mouths
                .flatMap((x) => channels([x, trace(x) + 2], DOWN, MOUTH_WIDTH))
                .map((channel, index) => (
                    <Stroke key={index} {...channel} color={INK.sky} />
                ))}
        </>
    );
}
