import {
    BallFace,
    GRIP_CENTER,
    MIDLINE,
    SAMPLE_LAYOUT,
    spot,
    THREE_HOLES,
    verticalThrough,
    viewBall,
} from '../../figures/ballFace';
import { INK } from '../../kit';
import type { PlateSource } from '../../plate';

const { pap } = SAMPLE_LAYOUT;

export const plate: PlateSource = {
    title: 'The Vertical Axis Line',
    body: `Follow the midline from grip center until it is level with the positive axis point, then turn square to it. The line
        that runs through the PAP in that direction, all the way around the ball, is the vertical axis line, or VAL. Here a
        right-hander's ball has been turned to show the crossing, with the example PAP 1/2 inch above it. A left-hander's VAL
        lies on the other side of the grip.

        Two layout numbers depend on this line. The VAL angle is measured from it, and the pin buffer is the pin's shortest
        distance to it. Vertical refers only to the grip, held with the fingers at the top. It says nothing about how the ball
        stands on the lane, and the ball does not spin around the VAL.`,
    description: `A ball turned so that its grip is at the left. The vertical axis line crosses the midline at a marked right
        angle, with the PAP half an inch above the crossing.`,
    related: ['positive-axis-point', 'val-angle', 'pin-buffer-notation'],
    figure: (
        <BallFace
            ball={viewBall([150, 164], 138, spot(3.9, 0))}
            holes={THREE_HOLES}
            marks={{ pap, gripCenter: GRIP_CENTER }}
            lines={[
                { path: [spot(4.5, 0), spot(4.5, -0.5), spot(5, -0.5)], color: INK.text, width: 1.4 },
                { path: MIDLINE, color: INK.sky },
                { path: verticalThrough(pap), width: 3 },
            ]}
            tags={[
                { on: spot(2.4, 0.45), text: 'Midline', color: INK.sky },
                { on: spot(4.05, -0.8), text: '90°' },
                { on: spot(-0.4, -0.5), text: 'Grip center', size: 12, align: 'start' },
            ]}
            callouts={[
                { on: spot(5, 4), to: [270, 34], text: 'VAL', note: 'square to\nthe midline' },
                { on: pap, to: [294, 118], text: 'PAP', note: '1/2 in up', color: INK.mint },
            ]}
        />
    ),
};
