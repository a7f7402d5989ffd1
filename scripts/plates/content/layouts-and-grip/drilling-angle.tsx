import { arc, BallFace, dualAngle, Mark, spot, THREE_HOLES, travel, viewBall } from '../../figures/ballFace';
import { INK } from '../../kit';
import type { PlateSource } from '../../plate';

const { pin, pap, massBias: early } = dualAngle(30, 4.5, 35);
const { massBias: late } = dualAngle(70, 4.5, 35);
const ball = viewBall([180, 148], 136, spot(2.4, 0.3));

export const plate: PlateSource = {
    title: 'The Drilling Angle',
    body: `Hold the pin and the positive axis point still, and the core can still be twisted about its own length. The drilling
        angle records that twist. Its corner is at the pin, with one arm running to the PAP and the other to the mass bias. At
        30 degrees the example's mass bias lies out toward the PAP; at 70 it has swung around beside the thumb. For a
        left-hander the swing is mirrored.

        Values typically run from about 10 to 90 degrees, and smaller ones tend to start the ball rolling earlier. The effect
        belongs mainly to asymmetric cores. An undrilled symmetric core is the same however it is twisted, so there the angle,
        taken to the CG mark instead, does much less.`,
    description: `One ball with a fixed pin and PAP and two positions for the mass bias: toward the PAP at a 30 degree drilling
        angle, and beside the thumb at 70 degrees.`,
    related: ['dual-angle-notation', 'core-symmetry', 'angle-sum-ratio'],
    figure: (
        <>
            <BallFace
                ball={ball}
                holes={THREE_HOLES}
                marks={{ pin, pap }}
                named
                angles={[
                    { vertex: pin, from: pap, degrees: -70, inches: 1.5, color: INK.sky },
                    { vertex: pin, from: pap, degrees: -30, inches: 2.2, color: INK.amber },
                ]}
                lines={[
                    { path: arc(early, late), dashed: true, color: INK.lilac },
                    { path: arc(pin, pap), color: INK.text },
                    { path: arc(pin, early) },
                    { path: arc(pin, late), color: INK.sky },
                ]}
                tags={[
                    { on: travel(pin, pap, 2.6, -15), text: '30°', color: INK.amber },
                    { on: travel(pin, pap, 1.95, -48), text: '70°', color: INK.sky },
                    { on: spot(2.3, -2.2), text: 'Mass bias', color: INK.lilac },
                ]}
                callouts={[
                    { on: early, to: [270, 292], text: 'Earlier roll' },
                    { on: late, to: [88, 292], text: 'Later roll', color: INK.sky },
                ]}
            />
            <Mark kind="massBias" at={ball.at(early)} />
            <Mark kind="massBias" at={ball.at(late)} />
        </>
    ),
};
