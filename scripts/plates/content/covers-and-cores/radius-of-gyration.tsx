import { BallSection, pointsPerInch } from '../../figures/ballSection';
import { circleArc, Comparison, Disc, INK, Label, polar, shift, Stroke } from '../../kit';
import type { PlateSource } from '../../plate';

const RADIUS = 80;
const BALLS = [
    { name: 'Center-heavy', note: 'Low RG:\nrevs up sooner', rg: 2.46, dense: { r: 27, fill: INK.amber } },
    {
        name: 'Cover-heavy',
        note: 'High RG:\ntends to go longer',
        rg: 2.8,
        dense: { r: 66, fill: 'none', stroke: INK.amber, strokeWidth: 9 },
    },
];

export const plate: PlateSource = {
    title: 'RG: Where the Mass Sits',
    body: `Imagine all of a ball's mass gathered into a thin hoop that is exactly as hard to spin as the ball itself. The radius
        of that hoop is the radius of gyration, or RG. Dense material near the middle makes the hoop small, and the ball revs up
        readily. Dense material out by the cover makes it large, so the ball resists spinning faster and tends to go longer.

        The dashed rings are drawn to scale at 2.46 and 2.80 inches, the legal extremes for balls of 13 pounds and up. Only
        about a third of an inch separates them, which is why RG is quoted to two or three decimals. It is not the size of the
        core. Nor does it measure hook, since it says nothing about how well the cover grips the lane.`,
    description: `A ball with its dense material at the center and a dashed ring of radius 2.46 inches, beside one with dense
        material near the cover and a ring of 2.80 inches.`,
    related: ['total-differential', 'core-numbers-by-weight', 'inside-a-ball'],
    figure: (
        <Comparison
            cases={BALLS}
            draw={({ rg, dense }, middle) => {
                const ball = { centre: shift(middle, 0, 24), radius: RADIUS };
                const hoop = rg * pointsPerInch(ball);
                return (
                    <>
                        <BallSection {...ball}>
                            <Disc at={ball.centre} {...dense} />
                        </BallSection>
                        <Stroke points={circleArc(ball.centre, hoop, 0, 360)} color={INK.text} width={1.8} dashed />
                        <Stroke points={[ball.centre, polar(ball.centre, hoop - 1, 90)]} color={INK.text} width={2} arrow="end" />
                        <Disc at={ball.centre} r={3.5} fill={INK.text} stroke={INK.deep} />
                        <Label at={shift(middle, 0, -86)} text={`RG ${rg.toFixed(2)} in`} size={22} bold />
                    </>
                );
            }}
        />
    ),
};
