import { QUADRANT_INCHES } from '../../figures/ballFace';
import { Curve, Dot, Graph, Guide, Region, sample } from '../../figures/graph';
import { INK, sin } from '../../kit';
import type { PlateSource } from '../../plate';

const flarePercent = (inches: number): number => 100 * sin((180 * inches) / QUADRANT_INCHES);
const HUMP = sample(flarePercent, 0, QUADRANT_INCHES);

export const plate: PlateSource = {
    title: 'Pin-to-PAP Distance',
    body: `The distance from the pin to the positive axis point, measured over the ball's surface, sets how far the core leans
        from the spin axis at release. At zero the core spins about its own length. At 6 3/4 inches, a quarter of the way around
        the ball, it tumbles end over end. Both positions are stable and flare very little. Halfway between, at 3 3/8 inches, the
        core is 45 degrees off and flares most; that distance is known as leverage.

        The curve is a hump, so a longer distance does not simply mean more hook. Two inches uses about 80 percent of the ball's
        potential and 5 1/2 only about 55. This is an ideal symmetric core, and the curve is the same for either hand. On an
        asymmetric ball the position of the mass bias matters too.`,
    description: `A hump-shaped curve of flare potential against pin-to-PAP distance. It is zero at 0 and 6 3/4 inches and peaks
        at 3 3/8, where the core is 45 degrees off the spin axis.`,
    related: ['positive-axis-point', 'track-flare', 'dual-angle-notation', 'total-differential'],
    figure: (
        <Graph
            x={{
                domain: [0, QUADRANT_INCHES],
                ticks: [0, 1, 2, 3, 4, 5, 6, QUADRANT_INCHES],
                format: (inches) => String(inches).replace('.75', '¾'),
                title: 'Pin to PAP in inches',
            }}
            y={{ domain: [0, 130], ticks: [0, 50, 100], title: 'Percent of flare potential' }}
        >
            <Region corners={HUMP} />
            <Curve points={HUMP} />
            <Guide from={[QUADRANT_INCHES / 2, 0]} to={[QUADRANT_INCHES / 2, 100]} />
            <Dot
                at={[QUADRANT_INCHES / 2, 100]}
                gap={12}
                size={16}
                text="Most flare at 3 3/8 in"
                note="core 45° off the spin axis"
            />
            {[1, 2, 4.5, 5.5].map((inches) => (
                <Dot
                    key={inches}
                    at={[inches, flarePercent(inches)]}
                    side={inches < 3 ? 'left' : 'right'}
                    gap={12}
                    text={`${Math.round(flarePercent(inches))}%`}
                    color={INK.text}
                />
            ))}
        </Graph>
    ),
};
