import { LANE } from '@downlane/shared';
import { Shoe } from '../../figures/approachPlan';
import { BallPath, Note, on, TRACK_LINE } from '../../figures/lanePlan';
import { OilMap } from '../../figures/oilMap';
import type { PlateSource } from '../../plate';

export const plate: PlateSource = {
    title: 'A Line in Three Numbers',
    body: `Three boards describe a shot well enough to find it again next week: where the bowler stood, where the ball crossed
        the arrows, and how far out it went before turning back. The example reads 22 / 12 / 8, with the breakpoint about 42 ft
        down the lane. All three count from the bowler's own gutter, so a left-hander's mirror image of this shot is
        written the same way.

        "I was playing 12" leaves most of that out. A ball can cross 12 running parallel to the boards or heading sharply for the
        gutter. The feet supply the direction, and the breakpoint records what the ball and the oil made of it. The numbers are
        personal, though: another bowler's drift and swing turn the same stance and target into a different path.`,
    description: `A lane and approach with one hooking path. Callouts mark the feet on board 22, the target on 12 at the arrows
        and the breakpoint on 8 at 42 ft.`,
    related: ['feet-board', 'breakpoint-and-exit', 'laydown-point', 'two-and-one-move'],
    figure: (
        <OilMap feet={[-9, LANE.pitFeet]} approachHeight={48}>
            <BallPath line={TRACK_LINE} />
            <Shoe at={[22, -4]} boardsWide={2.6} />
            <Note at={on(TRACK_LINE, 42)} text="Breakpoint 8" note="about 42 ft out" />
            <Note at={on(TRACK_LINE, 15)} text="Target 12" note="at the arrows, 15 ft" />
            <Note at={[22, -4]} text="Feet 22" note="in the stance" bare />
        </OilMap>
    ),
};
