import { CUSHION_Y, flight, PinDeck, strip, WALL_X } from '../../figures/pinDeck';
import { Caption, INK } from '../../kit';
import type { PlateSource } from '../../plate';

const CASES = [
    { text: 'pin off the side wall', counts: true, points: flight(6, [WALL_X, -26], 10) },
    {
        text: 'ball out of the gutter',
        counts: false,
        points: [
            [25.4, -21],
            [25.4, -27],
            [21, -30],
        ],
    },
    {
        text: 'ball off the cushion',
        counts: false,
        points: [
            [4, -25],
            [10, CUSHION_Y],
            [16, -33.8],
        ],
    },
] as const;

export const plate: PlateSource = {
    title: 'Legal and Illegal Pinfall',
    body: `The rules treat a bouncing pin and a bouncing ball differently. In the top panel a pin comes back off the side wall
        and knocks down the 10. That counts, as it would if the pin had returned from the rear cushion.

        In the middle panel the ball drops into the gutter and hops out again. In the bottom one it rebounds from the cushion.
        Pins that fall to the ball in either way do not count, and the delivery is not taken over: it still uses one of the
        frame's balls. Both sides of the lane work alike. An automatic scorer generally sees only which pins are missing, so it
        may credit illegal pinfall until someone corrects the sheet.`,
    description: `Three views of the 10-pin corner. A pin off the side wall counts. A ball out of the gutter and a ball off the
        rear cushion do not.`,
    related: ['messengers', 'foul-scoring', 'back-row-splits'],
    figure: (
        <>
            {CASES.map(({ text, points, counts }, index) => (
                <g key={text}>
                    <PinDeck
                        view={strip(index)}
                        standing={[10]}
                        outlined={counts ? [6] : []}
                        flights={counts ? [points] : []}
                        balls={counts ? [] : points.slice(0, 1).map((at) => ({ at, onward: points }))}
                    />
                    <Caption
                        at={[218, strip(index).box.y + 40]}
                        align="start"
                        size={18}
                        text={counts ? 'Counts' : 'Does not count'}
                        note={text}
                        color={counts ? INK.mint : INK.coral}
                    />
                </g>
            ))}
        </>
    ),
};
