import {
    arc,
    BallFace,
    FIRST_RING,
    GRIP_CENTER,
    MIDLINE,
    onFirstRing,
    SAMPLE_LAYOUT,
    spot,
    THREE_HOLES,
    viewBall,
} from '../../figures/ballFace';
import { INK } from '../../kit';
import type { PlateSource } from '../../plate';

const { pap } = SAMPLE_LAYOUT;
const corner = spot(5, 0);

export const plate: PlateSource = {
    title: 'The Positive Axis Point',
    body: `For a moment after release, one spot on the side of the ball stays still while everything else circles it. That spot
        is the positive axis point, or PAP. It is equally far from every part of the first oil ring, which is how a driller can
        find it from the track.

        Its position is written as two moves from grip center: along the midline, then up or down. The example is 5 inches over
        and 1/2 inch up, and most bowlers fall between 4 and 6 1/2 over. Over means right for a right-hander and left for a
        left-hander. No factory mark shows the PAP, because the release creates it. Every layout is measured from there, so when
        a release changes, balls that were drilled earlier no longer have quite the layouts recorded for them.`,
    description: `A drilled ball with its first oil ring left of the holes. Arrows lead 5 inches right from grip center, then
        half an inch up to the positive axis point.`,
    related: ['grip-reference-lines', 'vertical-axis-line', 'pin-to-pap', 'same-look-different-layout'],
    figure: (
        <BallFace
            ball={viewBall([158, 166], 138, spot(1.9, 0))}
            holes={THREE_HOLES}
            marks={{ pap, gripCenter: GRIP_CENTER }}
            lines={[
                { path: FIRST_RING, color: INK.sky },
                { path: MIDLINE, dashed: true },
                { path: arc(GRIP_CENTER, spot(4.9, 0)), arrow: 'end' },
                { path: arc(corner, pap) },
            ]}
            tags={[
                { on: spot(2.6, -0.5), text: '5 in over', size: 16, color: INK.amber },
                { on: spot(3.45, 0.55), text: '1/2 in up', size: 16, color: INK.amber },
                { on: spot(0, -0.5), text: 'Grip center', size: 12 },
            ]}
            callouts={[
                { on: pap, to: [294, 84], text: 'PAP', note: 'end of\nthe axis', color: INK.mint },
                { on: onFirstRing(30), to: [88, 20], text: 'First oil ring', color: INK.sky },
            ]}
        />
    ),
};
