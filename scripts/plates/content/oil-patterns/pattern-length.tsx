import { LANE } from '@downlane/shared';
import { abreast, LaneCaption, Rule, Tag } from '../../figures/lanePlan';
import { OilMap } from '../../figures/oilMap';
import type { PlateSource } from '../../plate';

export const plate: PlateSource = {
    title: 'Pattern Length and the Dry Back End',
    body: `The head pin is always 60 ft away, so every foot of oil is a foot less of dry lane in which the ball can turn. These
        three example lanes are oiled to 36, 40 and 44 ft, and they leave 24, 20 and 16 ft bare. House patterns usually run close
        to the middle one.

        Eight feet sounds like a modest change in the oil. Seen from the other end it is large, because 24 ft is one and a half
        times 16. Patterns up to about 36 ft tend to be called short and those from about 43 ft long, though the cutoffs are
        informal. Length does not say how slick a lane will feel; the amount of oil and its spread across the boards matter too.`,
    description: `Three lanes oiled to 36, 40 and 44 ft. Arrows measure the dry lane left before the head pin as 24, 20 and 16
        ft.`,
    related: ['short-patterns', 'long-patterns', 'rule-of-31', 'oil-volume'],
    figure: (
        <>
            {[36, 40, 44].map((length, index) => (
                <OilMap key={length} box={abreast(index, 3, 274)} length={length}>
                    <Rule from={[20, length + 0.3]} to={[20, LANE.headPinFeet - 1.2]} tone="subject" arrow="both" />
                    <Tag at={[20, (length + LANE.headPinFeet) / 2]} text={`${LANE.headPinFeet - length} ft dry`} drop={2} />
                    <LaneCaption text={`${length} ft of oil`} tone="blue" />
                </OilMap>
            ))}
        </>
    ),
};
