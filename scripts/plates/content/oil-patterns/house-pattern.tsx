import { BallPath, hooking, Note, on, Tag, TRACK_LINE, TRACK_SHAPE } from '../../figures/lanePlan';
import { OilMap } from '../../figures/oilMap';
import type { PlateSource } from '../../plate';

const INSIDE = hooking({ ...TRACK_SHAPE, target: 13, breakFeet: 43, finish: 18.2 });
const OUTSIDE = hooking({ ...TRACK_SHAPE, target: 11, breakFeet: 41, finish: 16.8 });

export const plate: PlateSource = {
    title: 'Why a House Pattern Forgives',
    body: `A typical league pattern piles oil in the middle and leaves the edges nearly dry, and that slope works against errors
        in both directions. The dashed example line crosses 12 at the arrows. The blue shot is pulled to 13, stays in heavier
        oil, skids longer and hooks less. Bowlers call that hold. The orange shot leaks to 11, finds friction sooner and hooks
        more, which is recovery.

        The two misses are more than four boards apart down the lane, yet both arrive around the pocket. The same slope exists on
        the left side for left-handers. Forgiveness has limits, since the three balls enter at different angles and may not carry
        alike, and it can hide from a bowler how much their shots really vary.`,
    description: `A house pattern with three paths from one laydown. A miss inside holds in the heavy oil, a miss outside
        recovers from the dry boards, and both join the intended line near the pocket.`,
    related: ['sport-pattern', 'oil-ratio', 'over-under'],
    figure: (
        <OilMap>
            <BallPath line={TRACK_LINE} dashed />
            <BallPath line={INSIDE} tone="blue" />
            <BallPath line={OUTSIDE} />
            <Tag at={[28, 27]} text="Steep, 10:1" tone="plain" />
            <Note at={on(TRACK_LINE, 60)} text="All three" note="near the pocket" tone="plain" />
            <Note at={on(OUTSIDE, 43)} text="Recovery" note={'dry boards return\nthe outside miss'} />
            <Note at={on(INSIDE, 27)} text="Hold" note={'heavy oil steadies\nthe inside miss'} tone="blue" />
            <Note at={on(OUTSIDE, 15)} text="One board off" note="at the arrows" tone="plain" drop={16} bare />
        </OilMap>
    ),
};
