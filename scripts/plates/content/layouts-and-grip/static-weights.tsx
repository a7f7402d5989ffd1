import {
    BallFace,
    GRIP_CENTER,
    QUADRANT_INCHES,
    ring,
    spot,
    SurfacePatch,
    TOP,
    turnedGrip,
    viewBall,
} from '../../figures/ballFace';
import { Caption, Comparison, INK, shift } from '../../kit';
import type { PlateSource } from '../../plate';

const HALVES = [
    { name: 'Top', note: 'against bottom', pole: GRIP_CENTER, facing: spot(0, -4.2), turn: 90 },
    { name: 'Side', note: 'against side', pole: spot(QUADRANT_INCHES, 0), facing: spot(0.7, 0) },
    { name: 'Finger', note: 'against thumb', pole: TOP, facing: spot(0, 0.7) },
];

export const plate: PlateSource = {
    title: 'Static Weights and the 3-Ounce Limit',
    body: `Divide a drilled ball in two and one half will be a little heavier. Static weight is that difference, checked on a
        balance scale in three directions. Top against bottom compares the half holding the grip with the half opposite. Side
        against side splits the ball along the centerline, and finger against thumb splits it along the midline.

        For a ball over 10 pounds, each difference may be at most 3 ounces, whichever half is heavier and whichever hand throws
        it. The side and finger limits were tighter until balance holes were banned in August 2020, so older guides give a
        smaller figure. Those guides may also credit static weights with shaping the hook. Next to the cover and the core their
        effect is slight, and today they serve mainly as a test of legality.`,
    description: `Three balls, each shaded in halves: top and bottom, side and side, finger and thumb. Each pair may differ by
        at most 3 ounces.`,
    related: ['gripping-holes-rule', 'pin-out-top-weight', 'grip-reference-lines'],
    figure: (
        <Comparison
            cases={HALVES}
            draw={({ pole, facing, turn = 0 }, middle) => {
                const ball = viewBall(shift(middle, 0, -36), 51, facing);
                return (
                    <>
                        <BallFace ball={ball} holes={turnedGrip(GRIP_CENTER, turn)}>
                            <SurfacePatch ball={ball} outline={ring(pole, QUADRANT_INCHES)} fill={INK.amber} />
                        </BallFace>
                        <Caption at={shift(middle, 0, 52)} size={28} text="3 oz" note={'difference\nat most'} color={INK.text} />
                    </>
                );
            }}
        />
    ),
};
