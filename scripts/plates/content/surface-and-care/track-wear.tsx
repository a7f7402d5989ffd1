import { BallFace, flared, onFirstRing, ring, SAMPLE_LAYOUT, Scratches, spot, THREE_HOLES, viewBall } from '../../figures/ballFace';
import { INK } from '../../kit';
import type { PlateSource } from '../../plate';

const { pap } = SAMPLE_LAYOUT;
const ball = viewBall([180, 146], 134, spot(0.4, -0.4));

export const plate: PlateSource = {
    title: 'Wear in the Ball Track',
    body: `Shot after shot, a repeatable release sets the ball down on the same belt of cover. Fine scratches and the occasional
        nick collect there, following the flare rings to the left of a right-hander's grip or the right of a left-hander's. A
        ball that flares widely spreads the wear over a broad band, while one that hardly flares concentrates it in a stripe.

        The cover around the positive axis point stays off the lane, and it keeps something close to the finish it was last
        given. That makes it a handy comparison and a misleading sample: a ball can look new from that side while the part that
        does the work has changed. Wear is also different from an oil ring. Oil wipes away, and the scratches are still there
        afterward.`,
    description: `A ball with a band of fine scratches and nicks running beside the grip. The cover around the PAP, on the other
        side of the holes, is unmarked.`,
    related: ['track-flare', 'lane-shine', 'refresh-or-resurface'],
    figure: (
        <BallFace
            ball={ball}
            holes={THREE_HOLES}
            marks={{ pap }}
            lines={[{ path: ring(pap, 2.6), dashed: true, color: INK.mint }]}
            tags={[{ on: spot(3.7, 0.5), text: 'PAP', color: INK.mint }]}
            callouts={[
                { on: flared(onFirstRing(128), 0.6), to: [90, 280], text: 'Worn band', note: 'meets the lane' },
                { on: spot(3.6, -1), to: [272, 280], text: 'Untouched', note: 'still looks new', color: INK.mint },
            ]}
        >
            <Scratches ball={ball} />
        </BallFace>
    ),
};
