import { arc, BallFace, PIN_OUT_INCHES, QUADRANT_INCHES, spot, travel, viewBall } from '../../figures/ballFace';
import { INK } from '../../kit';
import type { PlateSource } from '../../plate';

const pin = spot(-1.8, 3);
const cg = travel(pin, spot(3, 1.5), PIN_OUT_INCHES);
const massBias = travel(pin, spot(1, -3), QUADRANT_INCHES);

export const plate: PlateSource = {
    title: 'Pin, CG and Mass Bias Marks',
    body: `The core cannot be seen, so the factory marks its position on the cover. The pin, a colored dot, sits over the top of
        the core, at the end of its low-RG axis. The CG mark lies over the ball's heavy side, 3 inches from the pin in this
        example. An asymmetric ball adds a mass bias mark for its preferred spin axis, or PSA, which is 6 3/4 inches from the
        pin: a quarter of the way around.

        Symbols differ from maker to maker, and the three marks need not fall in a straight line. Despite its name, the CG mark
        is not the center of gravity, only the point on the cover closest to it. None of the marks is right-handed or
        left-handed until a grip is placed among them.`,
    description: `An undrilled ball with a pin dot near the top, a CG mark 3 inches from it, and a mass bias mark 6 3/4 inches
        from the pin.`,
    related: ['pin-out-top-weight', 'core-symmetry', 'dual-angle-notation'],
    figure: (
        <BallFace
            ball={viewBall([138, 168], 126)}
            marks={{ pin, cg, massBias }}
            lines={[
                { path: arc(pin, cg), color: INK.text },
                { path: arc(pin, massBias), color: INK.lilac },
            ]}
            tags={[
                { on: spot(0.2, 2.1), text: '3 in', size: 16 },
                { on: spot(-1.5, -0.2), text: '6 3/4 in', size: 16, color: INK.lilac },
            ]}
            callouts={[
                { on: pin, to: [256, 34], text: 'Pin', note: 'top of the core' },
                { on: cg, to: [278, 132], text: 'CG', note: 'heavy side', color: INK.text },
                { on: massBias, to: [246, 272], text: 'Mass bias', note: 'preferred spin axis', color: INK.lilac },
            ]}
        />
    ),
};
