import { LANE } from '@downlane/shared';
import { BallPath, hooking, Note, on, Patch, Stretch, Tag, TRACK_LINE, TRACK_SHAPE } from '../../figures/lanePlan';
import { OIL_INK, OilMap } from '../../figures/oilMap';
import type { PlateSource } from '../../plate';

const LATER = hooking({ ...TRACK_SHAPE, breakFeet: 45, rollFeet: 57, finish: 14.8 });
const STREAK_ENDS = [45, 48.5, 50, 49, 50, 47.5, 45.5];

export const plate: PlateSource = {
    title: 'Carrydown Past the Pattern',
    body: `Not all the oil a ball picks up comes back with it. Some is set down again beyond the end of the pattern, in thin
        streaks on what began as dry lane. In this example they reach from 40 to about 50 ft. The dashed line is a shot on the
        fresh pattern. A later one, launched identically, slips on the streaks, turns late and hits light.

        Low-flare balls, typically plastic and urethane, leave the most, because they roll over the same oily ring each turn and
        absorb little of it. A flaring reactive keeps presenting clean cover. Carrydown is easy to blame and hard to see from the
        approach: a ball that has spent its hook early on worn front boards also arrives light, for the opposite reason.`,
    description: `Thin streaks of oil run from the end of a 40 ft pattern to about 50 ft. A dashed fresh path reaches the pocket,
        while a later path through the streaks finishes light.`,
    related: ['oil-breakdown', 'urethane-covers', 'track-flare', 'roll-out'],
    figure: (
        <OilMap
            feet={[26, LANE.pitFeet]}
            distances={[30, 40, 50, 60]}
            surface={STREAK_ENDS.map((end, index) => (
                <Patch key={index} boards={[5.2 + 1.4 * index, 4.9 + 1.4 * index]} feet={[40, end]} color={OIL_INK} />
            ))}
        >
            <BallPath line={TRACK_LINE} dashed />
            <BallPath line={LATER} />
            <Tag at={[20.5, 55.5]} text="Fresh" tone="plain" />
            <Note at={on(LATER, 60)} text="Later shot" note="finishes light" />
            <Stretch feet={[40, 50]} text="Carrydown" note={'streaks on the\nonce-dry boards'} tone="blue" />
            <Stretch feet={[26, 40]} text="Pattern" note="ends at 40 ft" tone="plain" />
        </OilMap>
    ),
};
