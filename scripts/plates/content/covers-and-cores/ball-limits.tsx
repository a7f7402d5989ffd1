import { BallSection, EdgeLens } from '../../figures/ballSection';
import { Caption, circleArc, Disc, heading, INK, Label, polar, shift, Stroke, type Point } from '../../kit';
import type { PlateSource } from '../../plate';

const ball = { centre: [130, 156], radius: 108 } as const;
const detail = polar(ball.centre, ball.radius, 90);
const lens: Point = [298, 60];

export const plate: PlateSource = {
    title: 'Size, Weight and Approval Limits',
    body: `Weight is no guide to size. Every approved ball of 13 pounds or more measures between 8.500 and 8.595 inches across,
        or about 27 inches around. The whole allowance is 0.095 inch of diameter, so slight that the edges of the largest and
        smallest legal balls separate only under magnification. Lighter balls get their lightness from less dense insides.

        Weight itself is capped at 16 pounds, and there is no minimum. Passing the tape and the scale is not sufficient for
        certified play, however. The model must also be on USBC's approved list, which involves further limits on such things as
        hardness, RG and differential. Approval covers the model as manufactured; an individual ball can still be made illegal
        by its holes or its balance, and an event may add restrictions of its own.`,
    description: `A ball marked 8.500 to 8.595 inches across, about 27 inches around and 16 pounds at most. A magnified piece of
        its edge shows the largest and smallest legal sizes.`,
    related: ['cover-hardness', 'radius-of-gyration', 'static-weights', 'gripping-holes-rule'],
    figure: (
        <>
            <BallSection {...ball} />
            <Stroke
                points={[0, 180].map((degrees) => polar(ball.centre, ball.radius - 1, degrees))}
                color={INK.amber}
                width={2}
                arrow="both"
            />
            <Label at={shift(ball.centre, 0, -17)} text="8.500 to 8.595 in" size={18} color={INK.amber} bold />
            <Caption at={shift(ball.centre, 0, 34)} size={18} text="16 lb maximum" note="no minimum" color={INK.text} />
            <Stroke points={circleArc(ball.centre, ball.radius + 10, 98, 442)} color={INK.sky} width={1.5} arrow="both" />
            <Label at={[130, 294]} text="About 27 in around" size={16} color={INK.sky} bold />
            <Disc at={detail} r={8} fill="none" stroke={INK.text} />
            <Stroke points={[polar(detail, 8, heading(detail, lens)), lens]} color={INK.text} width={1} />
            <EdgeLens at={lens} />
            <Caption at={shift(lens, 4, 64)} size={16} text="0.095 in" note={'between the\ntwo diameters'} />
        </>
    ),
};
