import { LANE } from '@downlane/shared';
import { BallPath, CrossLine, Note, on, Tag, TRACK_LINE } from '../../figures/lanePlan';
import { OilMap } from '../../figures/oilMap';
import type { PlateSource } from '../../plate';

export const plate: PlateSource = {
    title: 'Breakpoint Versus Exit Point',
    body: `Two spots down the lane often get the same name. The exit point is where the ball runs off the end of the oil, so the
        pattern fixes its distance: 40 ft in this example. The breakpoint is where the ball comes closest to the gutter and
        starts back, here at 42 ft. Both fall on about board 8, which is why they are so easily confused.

        They need not stay together. A different ball or speed can move the breakpoint several feet while the oil ends where it
        always did, and board 8 at 38 ft is a very different shot from board 8 at 46 ft. Some writers also use breakpoint for the
        sharpest part of the turn. In this handbook it always means the outermost point, for either hand.`,
    description: `The last half of a lane with oil ending at 40 ft. A hooking path is marked where it leaves the oil and again at
        its outermost point, 2 ft farther on.`,
    related: ['rule-of-31', 'range-finders', 'writing-a-line'],
    figure: (
        <OilMap feet={[30, LANE.pitFeet]} distances={[30, 40, 42, 50, 60]}>
            <CrossLine feet={42} />
            <BallPath line={TRACK_LINE} />
            <Tag at={[23, 38.4]} text="End of the oil" tone="blue" />
            <Note at={on(TRACK_LINE, 42)} text="Breakpoint" note={'outermost point:\nboard 8 at 42 ft'} drop={-38} />
            <Note at={on(TRACK_LINE, 40)} text="Exit point" note={'leaves the oil:\nboard 8 at 40 ft'} tone="blue" drop={14} />
        </OilMap>
    ),
};
