import { PitchLens } from '../../figures/gripSection';
import { Comparison, shift } from '../../kit';
import type { PlateSource } from '../../plate';

const PITCHES = [
    { name: 'Forward', note: 'Angled toward\nthe fingers', quarters: 1 },
    { name: 'Zero', note: 'Aimed at\nthe center', quarters: 0 },
    { name: 'Reverse', note: 'Angled away\nfrom the fingers', quarters: -1 },
] as const;

export const plate: PlateSource = {
    title: 'Forward, Zero and Reverse Pitch',
    body: `A hole drilled straight at the middle of the ball has zero pitch. Any other hole, if it were continued, would pass
        the center at some distance, and that distance is its pitch. This is why drillers write it in fractions of an inch
        instead of degrees. A thumb hole with forward pitch is angled toward the fingers, and one with reverse is angled away.
        The magnified circles show an example of 1/4 inch each way.

        At true size the lean is only a little over 3 degrees, yet a hand can feel it. Forward tends to hold the thumb longer
        and reverse to let it out sooner, depending on span and flexibility. Forward always means toward grip center, for either
        hand, so forward finger holes and a forward thumb hole lean in opposite directions.`,
    description: `Three cutaway balls with magnified centers. The thumb hole's axis passes a quarter inch to the finger side of
        center, through it, or a quarter inch to the far side.`,
    related: ['lateral-pitch-bridge', 'span-measurement', 'thumb-tape'],
    figure: (
        <Comparison
            cases={PITCHES}
            draw={({ quarters }, middle) => <PitchLens centre={shift(middle, 0, -36)} quarters={quarters} />}
        />
    ),
};
