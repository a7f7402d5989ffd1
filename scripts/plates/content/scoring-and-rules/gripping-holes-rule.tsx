import { BallFace, ring, spot, THREE_HOLES, Verdict, viewBall } from '../../figures/ballFace';
import { Comparison, INK, shift } from '../../kit';
import type { PlateSource } from '../../plate';

const balanceHole = { middle: spot(3.2, -1), inches: 1.2 };
const BALLS = [
    { name: 'Three holes', note: 'All used on\nevery delivery', legal: true, face: { holes: THREE_HOLES } },
    {
        name: 'No thumb',
        note: 'Two holes and\na palm mark',
        legal: true,
        face: { holes: THREE_HOLES.slice(0, 2), marks: { palm: spot(0, -1.8) } },
    },
    {
        name: 'Balance hole',
        note: 'Banned since\nAugust 2020',
        legal: false,
        face: {
            holes: [...THREE_HOLES, balanceHole],
            lines: [{ path: ring(balanceHole.middle, balanceHole.inches / 2), color: INK.coral }],
        },
    },
].map((ball) => ({ ...ball, color: ball.legal ? INK.mint : INK.coral }));

export const plate: PlateSource = {
    title: 'Gripping Holes and the Balance-Hole Ban',
    body: `USBC allows up to five gripping holes, and since August 1, 2020, the bowler must use every one of them on every
        delivery. The first ball passes as long as the thumb goes in. The second belongs to a no-thumb bowler: it has finger
        holes only, plus a mark showing where the palm sits. The third has a balance hole out to the side, once a common way to
        adjust weight and reaction, and it is not legal until that hole is plugged.

        The catch is that legality depends on who is bowling. Hand the first ball to someone who leaves the thumb out, and its
        thumb hole counts as an extra. Small vents are a separate matter, typically limited to one per gripping hole and about
        1/4 inch across. The rule is the same for either hand.`,
    description: `Three balls: a three-hole grip with a check mark, a two-hole grip and palm mark with a check mark, and a grip
        with an extra side hole marked with a cross.`,
    related: ['static-weights', 'no-thumb-layouts', 'plug-and-redrill'],
    figure: (
        <Comparison
            cases={BALLS}
            draw={({ face, legal }, middle) => (
                <>
                    <BallFace ball={viewBall(shift(middle, 0, -30), 51)} {...face} />
                    <Verdict at={shift(middle, 0, 74)} legal={legal} />
                </>
            )}
        />
    ),
};
