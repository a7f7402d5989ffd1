import { ApproachPlan, BallOutline, Shoe } from '../../figures/approachPlan';
import { BallPath, BoardRuler, Note, Rule, Tag, TRACK_LINE } from '../../figures/lanePlan';
import type { PlateSource } from '../../plate';

export const plate: PlateSource = {
    title: 'Slide Board and Laydown Board',
    body: `The ball has to clear the ankle, so it lands some way to the side of the sliding foot, usually six or seven boards
        toward the bowling-hand gutter. In this right-handed example the slide finishes on 22 and the center of the ball touches
        down on 15. From that laydown board it travels to 12 at the arrows.

        Quoting the line as "22 to 12" makes it sound as if the ball crosses ten boards in 15 ft. Seven of those are just the
        space between foot and ball; the path itself crosses three. A bowler with the same gap who slides on 19 and hits 12 is
        rolling straight up the boards. The gap varies with build and swing, so a laydown worked out from the slide is an
        estimate.`,
    description: `A sliding shoe on board 22 at the foul line and a ball centered seven boards to its right on 15. The ball's
        path continues to board 12 at the arrows.`,
    related: ['launch-angle', 'approach-drift', 'writing-a-line'],
    figure: (
        <ApproachPlan box={{ x: 20, y: 14, width: 200, height: 278 }} boards={[1, 31]} feet={[-8.5, 17]}>
            <Shoe at={[22, -3]} tone="blue" />
            <BallOutline at={[15, 0]} />
            <Rule from={[22, -3]} to={[22, 5]} width={1} dashed />
            <Rule from={[15, 0]} to={[15, 13.5]} width={1} dashed />
            <Rule from={[21.8, 3.6]} to={[15.2, 3.6]} arrow="both" />
            <Tag at={[20.3, 5.4]} text="7 boards" tone="plain" />
            <BallPath line={TRACK_LINE} />
            <Note at={[12, 15]} text="Target 12" note={'3 boards from\nthe laydown'} />
            <Note at={[15, 0]} text="Laydown 15" note="center of the ball" drop={-24} />
            <Note at={[22, -3]} text="Slide 22" note="edge of the shoe" tone="blue" />
            <BoardRuler boards={[5, 12, 15, 22, 30]} stressed={[12, 15]} />
        </ApproachPlan>
    ),
};
