import { Axle } from '../../figures/ballAxis';
import { BallFace, GRIP_CENTER, QUADRANT_INCHES, ring, scaled, spot, TOP, viewBall } from '../../figures/ballFace';
import { Badge, Caption, INK, trace } from '../../kit';
import type { PlateSource } from '../../plate';

const ball = viewBall([180, 160], 104, spot(2.9, 1.5));
const AXES = [
    { end: TOP, color: INK.amber, reach: 1.4 },
    { end: spot(QUADRANT_INCHES, 0), color: INK.sky, reach: 1.58 },
    { end: GRIP_CENTER, color: INK.mint, reach: 1.9 },
];
const sandingLines = AXES.slice(0, 2).flatMap(({ end, color }) =>
    trace((share) => ({ path: ring(end, QUADRANT_INCHES * share), color, width: share === 1 ? 2 : 0.7 }), 8)
);

export const plate: PlateSource = {
    title: 'Four-Sided and Six-Sided Sanding',
    body: `A ball has no sides until it sits in a spinner, whose cup leaves roughly the top half exposed. Each position in the
        cup counts as one side. Sides 1 and 2 are opposite ends of one axis, and 3 and 4 are the ends of a second, square to the
        first. Those make a four-sided job. Six-sided work adds the ends of the third axis.

        Two sides would reach everywhere in principle, but the belt near the rim of the cup would get the least attention. The
        sanding lines for sides 1 and 3 show how each new position works across an earlier one's edge. Evenness matters beyond
        looks, because the rules require the whole cover to be treated alike. The number of sides says nothing about grit or how
        many pads were used.`,
    description: `A ball with three perpendicular axes, their ends numbered 1 to 6 in opposite pairs. The halves around ends 1
        and 3 are ringed with sanding lines that cross where they overlap.`,
    related: ['surface-rule', 'refresh-or-resurface', 'pad-sequence'],
    figure: (
        <>
            <BallFace
                ball={ball}
                lines={sandingLines}
                callouts={[{ on: spot(5.6, 3.6), to: [250, 36], text: 'Sides 1 and 3', note: 'overlap here', color: INK.text }]}
            />
            {AXES.map(({ end, color, reach }, index) => (
                <g key={color}>
                    <Axle ball={ball} end={end} reach={reach} color={color} />
                    <Badge at={ball.at(scaled(end, reach))} text={2 * index + 1} color={color} />
                    <Badge at={ball.at(scaled(end, -reach))} text={2 * index + 2} color={color} />
                </g>
            ))}
            <Caption at={[14, 278]} align="start" size={16} text="Four-sided" note="positions 1 to 4" color={INK.text} />
            <Caption at={[346, 278]} align="end" size={16} text="Six-sided" note="adds 5 and 6" color={INK.mint} />
        </>
    ),
};
