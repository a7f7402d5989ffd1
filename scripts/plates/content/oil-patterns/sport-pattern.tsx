import { BallPath, hooking, Note, on, Tag, TRACK_LINE, TRACK_SHAPE } from '../../figures/lanePlan';
import { OilMap } from '../../figures/oilMap';
import { SPORT } from '../../figures/oilProfile';
import type { PlateSource } from '../../plate';

const INSIDE = hooking({ ...TRACK_SHAPE, target: 13, breakFeet: 39, finish: 22.5 });
const OUTSIDE = hooking({ ...TRACK_SHAPE, target: 11, bendFeet: 30, breakFeet: 45, finish: 12 });

export const plate: PlateSource = {
    title: 'What a Miss Does on a Sport Pattern',
    body: `On a flat pattern, a ball that strays meets much the same oil it would have met on line, so it makes much the same
        hook from the wrong place. This example has a ratio of 2.5:1. The dashed shot crosses 12 and reaches the pocket; the
        others miss that target by a single board.

        From a fixed laydown, one board at the arrows grows to four by the pins. The inside miss, in blue, crosses to the far
        side of the head pin. The outside miss finds no dry edge to bring it back and slides past without touching the head pin
        at all. Left-handers see the mirror image. Sport averages typically run 20 or more pins lower, and the cause is this
        flatness more than the quantity of oil.`,
    description: `A fairly flat sport pattern with three paths from one laydown. The intended line hits the pocket, a one-board
        miss inside crosses over, and a one-board miss outside passes wide of the head pin.`,
    related: ['house-pattern', 'condition-classes', 'accuracy-spread'],
    figure: (
        <OilMap profile={SPORT}>
            <BallPath line={TRACK_LINE} dashed />
            <BallPath line={INSIDE} tone="blue" />
            <BallPath line={OUTSIDE} />
            <Note at={on(OUTSIDE, 60)} text="Outside miss" note={'never reaches\nthe head pin'} />
            <Note at={on(INSIDE, 45)} text="Inside miss" note="crosses over" tone="blue" />
            <Tag at={[28, 27]} text="Flat, 2.5:1" tone="plain" />
            <Note at={on(OUTSIDE, 15)} text="One board off" note="at the arrows" tone="plain" bare />
        </OilMap>
    ),
};
