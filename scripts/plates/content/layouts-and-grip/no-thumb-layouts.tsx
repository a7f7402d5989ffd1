import { arc, BallFace, dualAngle, GRIP_CENTER, Notation, spot, travel, TWO_HOLES, viewBall } from '../../figures/ballFace';
import { INK } from '../../kit';
import type { PlateSource } from '../../plate';

const { pin, pap, massBias } = dualAngle(50, 4.5, 35, spot(5, -2));
const ball = viewBall([137, 160], 128, spot(2.2, -1.5));

export const plate: PlateSource = {
    title: 'Layouts Without a Thumb Hole',
    body: `On a ball with only finger holes, grip center is on the bridge, and the positive axis point is measured from there.
        This right-handed example has it 5 inches over and 2 down; a left-hander's would be off to the left. The notation made
        for two-handed and other no-thumb bowlers then gives three distances: pin to PAP, mass bias to PAP, and pin to grip
        center. Here they are 4 1/2, 4 1/4 and 3 inches.

        The first two match the pin buffer system, which makes the third easy to mistake, and several published explanations do
        call it a buffer. A buffer ends on the vertical axis line. This distance ends between the fingers. Reading one as the
        other generally produces a different drilling from the same three numbers.`,
    description: `A ball with two finger holes and three numbered distances: pin to PAP 4 1/2 inches, mass bias to PAP 4 1/4
        inches, and pin to grip center 3 inches.`,
    related: ['pin-buffer-notation', 'grip-reference-lines', 'gripping-holes-rule'],
    figure: (
        <>
            <BallFace
                ball={ball}
                holes={TWO_HOLES}
                marks={{ pin, pap, massBias, gripCenter: GRIP_CENTER }}
                named
                lines={[
                    { path: [...arc(GRIP_CENTER, spot(5, 0)), ...arc(spot(5, 0), pap)], dashed: true },
                    { path: arc(pin, pap) },
                    { path: arc(massBias, pap), color: INK.lilac },
                    { path: arc(pin, GRIP_CENTER), color: INK.sky },
                ]}
                tags={[
                    { on: spot(2.3, -0.4), text: '5 over', size: 12 },
                    { on: spot(5.9, -0.4), text: '2\ndown', size: 12 },
                ]}
            />
            <Notation
                ball={ball}
                terms={[
                    { value: '4 1/2 in', name: 'Pin to PAP', color: INK.amber, on: travel(pin, pap, 1.3) },
                    { value: '4 1/4 in', name: 'Mass bias\nto PAP', color: INK.lilac, on: travel(massBias, pap, 2.2) },
                    { value: '3 in', name: 'Pin to\ngrip center', color: INK.sky, on: travel(pin, GRIP_CENTER, 1.3) },
                ]}
            />
        </>
    ),
};
