import { BACK_ROWS, PIN_RADIUS, PinDeck, sending, spot, touching } from '../../figures/pinDeck';
import { shift } from '../../kit';
import type { PlateSource } from '../../plate';

export const plate: PlateSource = {
    title: 'The 3-6-9-10 and 2-4-7-8',
    body: `Add one hidden pin to the 3-6-10 and the spare changes character. The 9 stands directly behind the 3, and reaching it
        calls for a fairly full hit, like the blue ball on board 14.4. The 10 is best served by the orange ball on 11.5, which
        enters the gap between the 3 and 6 and deflects toward the corner, away from the 9.

        Those positions are under three boards apart, and each puts the other's pin at risk. Conversions come from the narrow
        ground between them, or from helpful pin action. The leave usually follows a high hit, with the 2-4-7-8 as the
        left-hander's version. It is not a split, so missing it lowers a non-split spare percentage as much as missing a single
        pin.`,
    description: `The 3, 6, 9 and 10 stand with the 9 highlighted. One ball outline hits the 3 full and heads for the 9; an
        overlapping one enters the 3-6 gap and heads for the 10.`,
    related: ['three-six-ten', 'sleepers', 'bucket', 'costliest-leaves'],
    leaves: ['3-6-9-10', '2-4-7-8'],
    figure: (
        <PinDeck
            view={BACK_ROWS}
            standing={[3, 6, 9, 10]}
            focus={[9]}
            balls={[
                { at: sending(3, 9), ghost: true, tone: 'blue', onward: [[6, -28]] },
                {
                    at: touching(3, 11.5),
                    ghost: true,
                    onward: [
                        [14.4, -14.6],
                        [17.6, -28],
                    ],
                },
            ]}
            tags={[
                { at: [-6.6, -3.7], text: 'Full for the 9', tone: 'blue' },
                { at: [19.6, -4.4], text: 'Thin for 10' },
                { at: [-4.6, -31.2], to: shift(spot(9), -PIN_RADIUS, 0), text: 'Hidden', tone: 'plain' },
            ]}
            notes={[{ text: 'Board 14.4 or 11.5', note: 'two pins ask for different hits' }]}
            twin="left-hander"
        />
    ),
};
