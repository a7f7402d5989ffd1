import { BallFace, GRIP_CENTER, MIDLINE, spot, THREE_HOLES, TWO_HOLES, verticalThrough, viewBall } from '../../figures/ballFace';
import { Comparison, INK, Label, shift } from '../../kit';
import type { PlateSource } from '../../plate';

const GRIPS = [
    { name: 'Three holes', note: 'Grip center is midway\nfrom thumb to fingers', color: INK.text, holes: THREE_HOLES },
    { name: 'No thumb hole', note: 'Grip center is\non the bridge', color: INK.text, holes: TWO_HOLES },
];

export const plate: PlateSource = {
    title: 'Grip Center, Midline and Centerline',
    body: `Two imaginary lines turn a drilled ball into a map. The centerline runs between the finger holes and on through the
        thumb hole. The midline crosses it squarely at grip center, which on a three-hole ball is generally taken as halfway
        from the thumb to the fingers. Distances to the bowler's axis start at that crossing, heading right for a right-hander
        and left for a left-hander.

        Without a thumb hole there is no halfway point, so grip center moves up to the bridge between the two finger holes, and
        the midline goes with it. The same physical axis then gets different coordinates. Figures measured on a three-hole ball
        cannot simply be reused on a two-hole ball, even for a bowler whose release has not changed.`,
    description: `Two balls with a vertical centerline and a horizontal midline. The lines cross between thumb and fingers on
        the three-hole ball, and between the finger holes on the two-hole ball.`,
    related: ['positive-axis-point', 'vertical-axis-line', 'no-thumb-layouts'],
    figure: (
        <Comparison
            cases={GRIPS}
            draw={({ holes }, middle) => (
                <>
                    <BallFace
                        ball={viewBall(shift(middle, 0, 12), 80)}
                        holes={holes}
                        marks={{ gripCenter: GRIP_CENTER }}
                        lines={[
                            { path: verticalThrough(GRIP_CENTER), color: INK.sky, width: 1.6 },
                            { path: MIDLINE, width: 1.6 },
                        ]}
                        tags={[{ on: spot(2.9, -0.7), text: 'Midline', color: INK.amber }]}
                    />
                    <Label at={shift(middle, 0, -82)} text="Centerline" size={14} color={INK.sky} bold />
                </>
            )}
        />
    ),
};
