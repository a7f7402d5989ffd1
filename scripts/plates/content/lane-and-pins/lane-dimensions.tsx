import { LANE } from '@downlane/shared';
import { LaneCaption, LanePlan, Note, Rule, Stretch, Tag } from '../../figures/lanePlan';
import type { PlateSource } from '../../plate';

const FEET = [-LANE.approachFeet - 1, LANE.pitFeet] as const;
const FRAME = { y: 18, height: 256 };
const TRUE_WIDTH = (FRAME.height * LANE.widthInches) / 12 / (FEET[1] - FEET[0]);

export const plate: PlateSource = {
    title: 'The Lane, End to End',
    body: `Sixty feet separate the foul line from the center of the head pin, and the lane runs on under the rack to the pit, 62
        ft 10 3/16 in from the line. Behind the foul line lie at least 15 ft of approach. Between the gutters, each about 9.25 in
        wide, there are only 41.5 in of playing surface.

        That makes the lane a little over 17 times as long as it is wide. The sliver on the right has those true proportions, and
        hardly anything could be read on it. Lane drawings therefore widen the boards, here about ninefold. Boards and distances
        survive the stretching, but angles do not: a ball that seems to turn a corner on paper may enter the pocket at just 4 to
        6 degrees.`,
    description: `A widened lane with its measurements: the approach is 15 ft long, the head pin 60 ft away, the pit 62 ft 10 3/16
        in away and the surface 41.5 in wide. Beside it the same lane at true scale is a thin sliver.`,
    related: ['board-numbering', 'lane-zones', 'entry-angle'],
    figure: (
        <>
            <LanePlan box={{ ...FRAME, x: 132, width: 9 * TRUE_WIDTH }} feet={FEET} trueDeck>
                <Note at={[39, LANE.pitFeet]} text="62 ft 10 3/16 in" note="to the pit" side="left" tone="plain" bare />
                <Stretch feet={[0, LANE.headPinFeet]} text="60 ft" note={'foul line to\nhead pin'} side="left" />
                <Stretch feet={[-LANE.approachFeet, 0]} text="15 ft" note="approach, at least" side="left" tone="blue" />
                <Rule from={[1, 26]} to={[39, 26]} tone="subject" arrow="both" />
                <Tag at={[20, 26]} text="41.5 in" />
                <Tag at={[20, 0]} text="Foul line" tone="plain" />
                <Note at={[0.5, 50]} text="Gutter" tone="plain" bare />
                <LaneCaption text="As drawn" note="nine times too wide" tone="plain" />
            </LanePlan>
            <LanePlan box={{ ...FRAME, x: 313, width: TRUE_WIDTH }} feet={FEET} trueDeck>
                <LaneCaption text="True scale" note="17 to 1" />
            </LanePlan>
        </>
    ),
};
