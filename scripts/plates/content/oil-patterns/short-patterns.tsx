import { BallPath, Note, on, OUTSIDE_LINE, Stretch } from '../../figures/lanePlan';
import { OilMap } from '../../figures/oilMap';
import type { PlateSource } from '../../plate';

export const plate: PlateSource = {
    title: 'How Short Patterns Tend to Play',
    body: `When the oil stops at 36 ft, the ball has 24 ft of bare lane to work with, and it can cross a great many boards in
        that space. Lines on short patterns therefore tend to run close to the gutter, as far from the pocket as the lane allows.
        The example is laid down on 7, crosses 6 at the arrows and leaves the oil near board 5, just where the rule of 31 would
        put it. It then covers 12.5 boards to the pocket.

        Getting the ball to hook is seldom the problem here. More often it turns too hard or too soon, with little room outside
        to spare. The board numbers hold for either hand, but they are a tendency: volume, lane surface and traffic can all move
        the line.`,
    description: `A lane oiled to 36 ft with a path that runs near the right gutter, leaves the oil on board 5 and hooks to the
        pocket across 24 ft of dry lane.`,
    related: ['long-patterns', 'rule-of-31', 'urethane-covers', 'pattern-length'],
    figure: (
        <OilMap length={36} distances={[0, 15, 36, 60]}>
            <BallPath line={OUTSIDE_LINE} />
            <Stretch feet={[36, 60]} text="24 ft dry" note={'room to cross\n12.5 boards'} tone="plain" />
            <Note at={on(OUTSIDE_LINE, 36)} text="Exit near 5" note="close to the gutter" drop={12} />
            <Note at={on(OUTSIDE_LINE, 15)} text="Target 6" note="at the arrows" tone="plain" />
        </OilMap>
    ),
};
