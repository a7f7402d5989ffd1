import { arc, BallFace, Mark, SAMPLE_LAYOUT, spot, THREE_HOLES, viewBall } from '../../figures/ballFace';
import { INK } from '../../kit';
import type { PlateSource } from '../../plate';

const { pin, pap } = SAMPLE_LAYOUT;
const otherPap = spot(3.5, 1);
const ball = viewBall([146, 152], 136, spot(2.3, 1.2));

export const plate: PlateSource = {
    title: 'Same Pin Position, Different Layout',
    body: `Two balls can look identical on the rack and still carry different layouts, because a layout relates the core to the
        bowler's axis and the holes only follow from that. Here two right-handers share one grip and one pin position. Bowler
        A's positive axis point is 5 inches over and 1/2 up, which leaves the pin 4 1/2 inches away. Bowler B's is 3 1/2 over
        and 1 up, and the same pin is only about 3 1/4 inches away.

        That puts B in the 3 to 4 inch range where flare is greatest, and A outside it. Giving both the same layout would mean
        pins in visibly different places. Across hands the mismatch can be larger still, since a left-hander's axis lies on the
        opposite side of the grip.`,
    description: `One ball with one pin and two bowlers' axis points. The pin is 4 1/2 inches from bowler A's and about 3 1/4
        inches from bowler B's.`,
    related: ['positive-axis-point', 'pin-to-pap', 'pin-up-pin-down'],
    figure: (
        <>
            <BallFace
                ball={ball}
                holes={THREE_HOLES}
                marks={{ pin }}
                named
                lines={[{ path: arc(pin, pap) }, { path: arc(pin, otherPap), color: INK.sky }]}
                tags={[
                    { on: spot(4.9, 2.6), text: '4 1/2 in', size: 16, color: INK.amber },
                    { on: spot(2, 1.6), text: 'about\n3 1/4 in', size: 16, color: INK.sky },
                ]}
                callouts={[
                    { on: pap, to: [274, 226], text: 'A’s PAP', note: '5 over, 1/2 up' },
                    { on: otherPap, to: [244, 282], text: 'B’s PAP', note: '3 1/2 over, 1 up', color: INK.sky },
                ]}
            />
            <Mark kind="pap" at={ball.at(pap)} />
            <Mark kind="pap" at={ball.at(otherPap)} />
        </>
    ),
};
