import { arc, BallFace, BOW_TIE, FIRST_RING, flared, onFirstRing, spot, THREE_HOLES, viewBall } from '../../figures/ballFace';
import { INK } from '../../kit';
import type { PlateSource } from '../../plate';

const widest = onFirstRing(132);
const laterRings = [1, 2, 3, 4, 5].map((turn) => ({
    path: FIRST_RING.map((place) => flared(place, turn / 5)),
    color: INK.sky,
    width: 1.6,
}));

export const plate: PlateSource = {
    title: 'Reading Flare Rings',
    body: `A ball with a shaped core seldom keeps the axis it was released on. The axis creeps across the ball on the way down
        the lane, so each revolution rolls on a strip of cover that has not yet picked up oil. The evidence comes back up the
        return as a fan of separate rings.

        In this right-handed example the first ring lies nearest the thumb, and five more step away from it. All six cross at
        the bow tie, where the same spot touches the lane on every turn. A left-hander's fan opens on the other side of the
        grip. The distance from first ring to last, taken where the fan is widest, is the flare achieved, which can be far less
        than the core's potential. Dry boards print no rings, so flare on the back end may leave no trace.`,
    description: `Six oil rings fan out to the left of a ball's grip and cross at a bow tie near the fingers. The first ring is
        highlighted, and an arrow spans the fan at its widest.`,
    related: ['total-differential', 'pin-to-pap', 'track-wear', 'carrydown'],
    figure: (
        <BallFace
            ball={viewBall([146, 164], 134, spot(-2, 0.4))}
            holes={THREE_HOLES}
            lines={[
                ...laterRings,
                { path: FIRST_RING },
                { path: arc(widest, flared(widest, 1)), color: INK.text, width: 2, arrow: 'both' },
            ]}
            callouts={[
                { on: BOW_TIE, to: [252, 26], text: 'Bow tie', note: 'the rings cross', color: INK.sky },
                { on: flared(widest, 0.5), to: [94, 304], text: 'Total spread', color: INK.text },
                { on: onFirstRing(146), to: [262, 278], text: 'First ring', note: 'at release' },
            ]}
        />
    ),
};
