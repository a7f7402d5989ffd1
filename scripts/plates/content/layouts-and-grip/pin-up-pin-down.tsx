import { BallFace, dualAngle, spot, THREE_HOLES, viewBall } from '../../figures/ballFace';
import { Comparison } from '../../kit';
import type { PlateSource } from '../../plate';

const LAYOUTS = [
    { name: 'Pin up', note: 'Above the fingers:\ntends to respond quickly', valAngle: 35 },
    { name: 'Pin down', note: 'Below the fingers:\ntends to respond smoothly', valAngle: 70 },
];

export const plate: PlateSource = {
    title: 'Pin Up and Pin Down',
    body: `Pin up and pin down say only where the colored dot ended up: above the finger holes or below them. As shorthand, pin
        up suggests a quicker response to friction and pin down a smoother one. The two right-handed examples share a 50 degree
        drilling angle and a 4 1/2 inch pin-to-PAP distance. They differ in VAL angle alone, 35 degrees against 70. A
        left-hander's pins would sit on the other side of the centerline.

        Neither nickname tells how far the pin is from the bowler's axis or where the mass bias went. Two pin-up balls can
        therefore flare by very different amounts, and a change of cover or finish can hide the contrast altogether. The words
        sort balls roughly, but a driller cannot rebuild one from them.`,
    description: `Two drilled balls, one with its pin above the finger holes and one with its pin just below them.`,
    related: ['val-angle', 'same-look-different-layout', 'pin-to-pap'],
    figure: (
        <Comparison
            cases={LAYOUTS}
            draw={({ valAngle }, middle) => (
                <BallFace
                    ball={viewBall(middle, 80, spot(0, 0.9))}
                    holes={THREE_HOLES}
                    marks={{ pin: dualAngle(50, 4.5, valAngle).pin }}
                />
            )}
        />
    ),
};
