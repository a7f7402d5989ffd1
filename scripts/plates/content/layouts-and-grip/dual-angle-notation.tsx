import {
    arc,
    BallFace,
    Notation,
    SAMPLE_LAYOUT,
    SAMPLE_VAL,
    spot,
    THREE_HOLES,
    TOP,
    travel,
    viewBall,
} from '../../figures/ballFace';
import { INK } from '../../kit';
import type { PlateSource } from '../../plate';

const { pin, pap, massBias } = SAMPLE_LAYOUT;
const ball = viewBall([137, 160], 128, spot(2.7, 0.7));

export const plate: PlateSource = {
    title: 'Reading a Dual Angle Layout',
    body: `A dual angle layout is an angle, a distance and another angle, always in the same order. In the example 50 × 4 1/2 ×
        35, the first number is the drilling angle, measured at the pin between the lines to the mass bias and to the positive
        axis point. The second is the distance in inches from pin to PAP. The third is measured at the PAP, between the line to
        the pin and the vertical axis line.

        Order matters because the two angles share much of their range: 35 × 4 1/2 × 50 is a perfectly plausible layout, and a
        different one. On a symmetric ball the CG mark stands in for the mass bias. A left-hander writes the same three numbers,
        and the whole construction is mirrored to the left of the grip.`,
    description: `A drilled ball with three numbered measurements: a 50 degree angle at the pin, 4 1/2 inches from pin to PAP,
        and a 35 degree angle between that line and the VAL.`,
    related: ['drilling-angle', 'pin-to-pap', 'val-angle', 'angle-sum-ratio'],
    figure: (
        <>
            <BallFace
                ball={ball}
                holes={THREE_HOLES}
                marks={{ pin, pap, massBias }}
                named
                angles={[
                    { vertex: pin, from: massBias, degrees: 50, inches: 1.3, color: INK.lilac },
                    { vertex: pap, from: TOP, degrees: 35, inches: 1.6, color: INK.sky },
                ]}
                lines={[
                    { path: SAMPLE_VAL, dashed: true, color: INK.sky },
                    { path: arc(pin, massBias), color: INK.lilac },
                    { path: arc(pin, pap) },
                ]}
                tags={[{ on: spot(5.8, -1.2), text: 'VAL', color: INK.sky }]}
            />
            <Notation
                ball={ball}
                terms={[
                    { value: '50°', name: 'Drilling angle', color: INK.lilac, on: travel(pin, massBias, 1.8, 25) },
                    { value: '4 1/2 in', name: 'Pin to PAP', color: INK.amber, on: travel(pin, pap, 2.1) },
                    { value: '35°', name: 'VAL angle', color: INK.sky, on: travel(pap, TOP, 1.5, -32) },
                ]}
            />
        </>
    ),
};
