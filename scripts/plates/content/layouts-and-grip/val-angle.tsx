import {
    arc,
    BallFace,
    dualAngle,
    Mark,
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

const { pin: high, pap } = SAMPLE_LAYOUT;
const { pin: low } = dualAngle(50, 4.5, 70);
const ball = viewBall([208, 168], 140, spot(3.2, 1.2));

export const plate: PlateSource = {
    title: 'The VAL Angle',
    body: `The last number of a dual angle layout has its corner at the positive axis point. It measures how far the line to the
        pin leans away from the vertical axis line. Both example pins are 4 1/2 inches from the PAP. Leaning 35 degrees puts one
        above the fingers, and leaning 70 brings the other below them. The lean is toward the grip for either hand.

        Drillers typically work between about 20 and 70 degrees. A smaller angle is associated with a short hook phase and a
        sharper turn, a larger one with a long, smooth curve. That concerns how quickly the ball responds once it finds
        friction. Where it finds friction still depends heavily on the cover and the oil, so a small VAL angle does not by
        itself mean more hook.`,
    description: `Two lines of 4 1/2 inches leave the PAP. One, 35 degrees from the vertical axis line, ends at a pin above the
        fingers; the other, at 70 degrees, ends below them.`,
    related: ['vertical-axis-line', 'pin-up-pin-down', 'angle-sum-ratio', 'dual-angle-notation'],
    figure: (
        <>
            <BallFace
                ball={ball}
                holes={THREE_HOLES}
                marks={{ pap }}
                named
                angles={[
                    { vertex: pap, from: TOP, degrees: 70, inches: 1.3, color: INK.sky },
                    { vertex: pap, from: TOP, degrees: 35, inches: 2.3, color: INK.amber },
                ]}
                lines={[{ path: SAMPLE_VAL, dashed: true }, { path: arc(pap, high) }, { path: arc(pap, low), color: INK.sky }]}
                tags={[
                    { on: travel(pap, TOP, 2.8, 17), text: '35°', size: 16, color: INK.amber },
                    { on: travel(pap, TOP, 2, 53), text: '70°', size: 16, color: INK.sky },
                    { on: spot(2.5, 0.6), text: '4 1/2 in each' },
                    { on: spot(5, -2), text: 'VAL' },
                ]}
                callouts={[
                    { on: high, to: [92, 26], text: 'Higher pin', note: 'quicker' },
                    { on: low, to: [80, 278], text: 'Lower pin', note: 'smoother', color: INK.sky },
                ]}
            />
            <Mark kind="pin" at={ball.at(high)} />
            <Mark kind="pin" at={ball.at(low)} />
        </>
    ),
};
