import { BallSection } from '../../figures/ballSection';
import { alongGrip, Liner, SpanArc } from '../../figures/gripSection';
import { Card, INK, Label } from '../../kit';
import type { PlateSource } from '../../plate';

const ball = { centre: [180, 310], radius: 168 } as const;
const grip = alongGrip(ball, 4.25);
const bores = Object.values(grip);
const WALL = 0.2;

export const plate: PlateSource = {
    title: 'Three Ways to Measure Span',
    body: `Span is the distance over the ball from the thumb hole to a finger hole, and there are three places to start and
        stop. True span runs between the gripping edges with the inserts in, the edges that the hand really feels. Cut to cut
        runs between the edges of the bare holes, so it is shorter by the thickness of the two liners. Center to center is the
        longest, adding half of each opening to the true span.

        All three arcs describe one grip. A figure taken by one method and drilled by another gives a ball that does not fit, so
        a recorded span is only useful with its method beside it. The middle and ring fingers each have a span of their own, and
        the two holes trade sides for a left-hander.`,
    description: `A cutaway thumb hole and finger hole with liners. Three arcs above them measure cut to cut, the shortest; true
        span between the gripping edges; and center to center, the longest.`,
    related: ['fingertip-conventional', 'inserts-and-slugs', 'grip-reference-lines'],
    figure: (
        <>
            <Card box={{ x: 6, y: 6, width: 348, height: 308 }}>
                <BallSection {...ball} bores={bores}>
                    {bores.map((bore) => (
                        <Liner key={bore.degrees} bore={bore} wall={WALL} color={INK.amber} />
                    ))}
                </BallSection>
            </Card>
            <SpanArc {...ball} {...grip} lift={98} edge={() => 0} text="Center to center" color={INK.mint} />
            <SpanArc {...ball} {...grip} lift={56} text="True span: gripping edges" color={INK.amber} />
            <SpanArc {...ball} {...grip} lift={14} edge={({ width }) => width / 2 + WALL} text="Cut to cut" color={INK.sky} />
            <Label at={grip.thumb.at(-0.5, 3)} text="Thumb" />
            <Label at={grip.finger.at(0.4, 2.1)} text="Finger" />
        </>
    ),
};
