import { BallSection } from '../../figures/ballSection';
import { acrossFingers } from '../../figures/gripSection';
import { Callout, Caption, Card, cos, INK, Label, polar, shift, Stroke, trace } from '../../kit';
import type { PlateSource } from '../../plate';

const ball = { centre: [180, 164], radius: 116 } as const;
const top = polar(ball.centre, ball.radius, 90);
const crack = trace((share) => shift(top, 2.2 * cos(1260 * share), 46 * share), 7);

export const plate: PlateSource = {
    title: 'Cracks and Temperature Swings',
    body: `A ball is several materials bonded together, and they do not expand or shrink at the same rate. Carry one from a warm
        room into a freezing car and the cover cools first. It tightens around an interior that is still warm and still full
        size, as the opposing arrows show, and the shell is stretched. Fast heating strains the same bond.

        The load gathers wherever the cover is thin or interrupted: at the bridge between the finger holes, as here, around the
        other hole edges, and at the pin. A crack that starts there can run right around the ball. Steady room temperature is
        the safest condition, but it is no guarantee. Balls sometimes split while sitting on a shelf, so a crack alone does not
        prove that one was mistreated.`,
    description: `A cutaway ball with arrows pressing in on its cooling cover and out from its warm core. A crack runs down
        through the bridge between the finger holes.`,
    related: ['lateral-pitch-bridge', 'oil-extraction', 'inside-a-ball'],
    figure: (
        <>
            <Card box={{ x: 6, y: 6, width: 348, height: 308 }} />
            <BallSection {...ball} core="symmetricEnd" bores={acrossFingers(ball, 0.6)} />
            {[0, 45, 135, 180, 225, 270, 315].map((degrees) => (
                <g key={degrees}>
                    <Stroke
                        points={[144, 121].map((reach) => polar(ball.centre, reach, degrees))}
                        color={INK.sky}
                        width={2.6}
                        arrow="end"
                    />
                    <Stroke
                        points={[60, 90].map((reach) => polar(ball.centre, reach, degrees))}
                        color={INK.amber}
                        width={2.6}
                        arrow="end"
                    />
                </g>
            ))}
            <Label at={shift(ball.centre, 0, -9)} text={'Core still\nwarm'} size={16} color={INK.deep} bold />
            <Stroke points={crack} color={INK.text} width={1.8} />
            <Callout from={top} to={[208, 24]} text="Crack at the bridge" color={INK.text} />
            <Caption at={[16, 284]} align="start" text="Cover cools" note="and shrinks" color={INK.sky} />
        </>
    ),
};
