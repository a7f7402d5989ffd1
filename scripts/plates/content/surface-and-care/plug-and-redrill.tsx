import { BallFace, ring, SAMPLE_LAYOUT, spot, SurfacePatch, THREE_HOLES, TOP, turnedGrip, viewBall } from '../../figures/ballFace';
import { Caption, INK } from '../../kit';
import type { PlateSource } from '../../plate';

const { pin, cg } = SAMPLE_LAYOUT;
const ball = viewBall([180, 160], 126, spot(1.6, 0.2));

export const plate: PlateSource = {
    title: 'Plugging and Redrilling',
    body: `Plugging fills a ball's holes with a compound that hardens and is cut flush with the cover, so that a new grip can be
        drilled. The old holes usually remain visible as faint circles. In this example the new ones sit beside them. The pin
        and the CG mark are exactly where they always were, but the hand, and the bowler's axis with it, now lies somewhere else
        in relation to the core.

        A redrill can change the fit, the layout or even the hand a ball is drilled for. It does not renew the cover, which
        keeps its absorbed oil and its wear, and plug material does not restore the core that the first holes removed. In a
        ball's history the layout begins again on that date, while the count of games carries on.`,
    description: `A ball with three faint plugged holes and three new holes beside them. The pin and CG marks are labeled as
        unmoved.`,
    related: ['drilled-core', 'span-measurement', 'service-intervals'],
    figure: (
        <>
            <BallFace
                ball={ball}
                holes={turnedGrip(TOP, 44)}
                marks={{ pin, cg }}
                named
                callouts={[
                    { on: spot(-0.3, -2.9), to: [80, 280], text: 'Plugged', note: 'the old grip', color: INK.sky },
                    { on: spot(3.6, -2.9), to: [276, 280], text: 'Redrilled', note: 'the new grip', color: INK.text },
                ]}
            >
                {THREE_HOLES.map(({ middle, inches }, index) => (
                    <SurfacePatch
                        key={index}
                        ball={ball}
                        outline={ring(middle, inches / 2)}
                        fill={INK.sky}
                        fillOpacity={0.2}
                        stroke={INK.sky}
                        strokeDasharray="3 3"
                    />
                ))}
            </BallFace>
            <Caption at={[14, 24]} align="start" text="Pin and CG" note="do not move" />
        </>
    ),
};
