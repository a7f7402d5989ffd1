import { FULL_RACK, type Pins } from '@downlane/shared';
import type { ReactElement } from 'react';
import { Disc, INK, Label } from '../../kit';
import { PIN_RADIUS, spot } from './geometry';
import { project, type DeckView } from './view';

export interface RackProps {
    view: DeckView;
    standing?: Pins;
    /** Picked out in amber. */
    focus?: Pins;
    /** Numbered outlines, for pins that play a part without being in the leave. */
    outlined?: Pins;
}

const SPOT_RADIUS = 1.125;
/** The radius in points that a two-digit number needs. */
const SMALLEST_PIN = 8.5;

export function Rack({ view, standing = FULL_RACK, focus = [], outlined = [] }: RackProps): ReactElement {
    const { box, scale } = view;
    const radius = Math.max(PIN_RADIUS * scale, SMALLEST_PIN);
    const size = radius > 20 ? 18 : radius > 12 ? 14 : 12;
    return (
        <>
            {FULL_RACK.map((pin) => {
                const at = project(view, spot(pin));
                const stands = standing.includes(pin);
                if (!stands && !outlined.includes(pin))
                    return <Disc key={pin} at={at} r={SPOT_RADIUS * scale} fill={INK.marking} fillOpacity={0.28} />;

                const inView =
                    Math.min(at[0] - box.x, at[1] - box.y, box.x + box.width - at[0], box.y + box.height - at[1]) > size / 2;
                const fill = focus.includes(pin) ? INK.amber : INK.text;
                const paint = stands
                    ? { fill, stroke: INK.deep }
                    : { fill: INK.maple, stroke: INK.marking, strokeDasharray: '3 2.5' };
                return (
                    <g key={pin}>
                        <Disc at={at} r={radius} strokeWidth={Math.min(1.4, radius / 9)} {...paint} />
                        {inView && <Label at={at} text={pin} size={size} color={paint.stroke} bold={stands} />}
                    </g>
                );
            })}
        </>
    );
}
