import {
    arc,
    BallFace,
    nearestOnLine,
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
const onVal = nearestOnLine(pin, pap, TOP);
const ball = viewBall([137, 160], 128, spot(2.7, 0.9));

export const plate: PlateSource = {
    title: 'Reading a Pin Buffer Layout',
    body: `This system places the core with three distances and no angles. First comes pin to positive axis point, then mass
        bias to PAP, and last the pin buffer: the shortest way from the pin to the vertical axis line. All three are measured
        over the curve of the ball, on the right of a right-hander's grip and the left of a left-hander's.

        The example, 4 1/2 × 4 1/4 × 2 1/4, is the dual angle layout 50 × 4 1/2 × 35 converted and rounded to the quarter inch.
        Nothing on the ball has moved. Only the pin-to-PAP distance appears in both versions, and it comes first in one and
        second in the other. Three bare numbers in a notebook are easily misread unless the system's name is beside them.`,
    description: `A drilled ball with three numbered distances: pin to PAP 4 1/2 inches, mass bias to PAP 4 1/4 inches, and pin
        to the vertical axis line 2 1/4 inches.`,
    related: ['dual-angle-notation', 'vertical-axis-line', 'no-thumb-layouts'],
    figure: (
        <>
            <BallFace
                ball={ball}
                holes={THREE_HOLES}
                marks={{ pin, pap, massBias }}
                named
                lines={[
                    { path: SAMPLE_VAL, dashed: true },
                    { path: arc(pin, pap) },
                    { path: arc(massBias, pap), color: INK.lilac },
                    { path: arc(pin, onVal), color: INK.sky },
                ]}
                tags={[{ on: spot(5.8, -1.2), text: 'VAL' }]}
            />
            <Notation
                ball={ball}
                terms={[
                    { value: '4 1/2 in', name: 'Pin to PAP', color: INK.amber, on: travel(pin, pap, 2.25) },
                    { value: '4 1/4 in', name: 'Mass bias\nto PAP', color: INK.lilac, on: travel(massBias, pap, 2.2) },
                    { value: '2 1/4 in', name: 'Pin buffer', color: INK.sky, on: travel(pin, onVal, 1.2) },
                ]}
            />
        </>
    ),
};
