import { BACK_ROWS, Cut, PIN_RADIUS, spot } from '../../figures/pinDeck';
import { shift } from '../../kit';
import type { PlateSource } from '../../plate';

export const plate: PlateSource = {
    title: 'The 2-10 Family of Splits',
    body: `A right-hander's light hit can leave the 2 and 10 with or without company. In each version the 2 has to cross the
        deck. A straight ball on board 30.4 catches its left side and sends it to the corner at 49 degrees.

        The outlined pins show why the company matters. The 4 is already in the ball's way, so the 2-4-10 asks for little more
        than the 2-10 does. The 8 is behind the 2, and this hit sends the pin to one side of it and the ball to the other. That
        makes the 2-8-10 far harder, although both leaves are a seven count. For a left-hander the family is the 3-7, the
        friendlier 3-6-7 and the stubborn 3-7-9.`,
    description: `The 2 and 10 stand; dashed rings mark the 4 and 8. The ball cuts the 2 at 49 degrees to the 10, then
        runs by the 4 and away from the 8.`,
    related: ['thin-cut-splits', 'washout', 'sleepers', 'six-seven-ten'],
    leaves: ['2-10', '2-4-10', '2-8-10', '3-7', '3-6-7', '3-7-9'],
    figure: (
        <Cut
            view={BACK_ROWS}
            standing={[2, 10]}
            outlined={[4, 8]}
            pin={2}
            target={10}
            onward={[[-15.6, -26]]}
            tags={[
                { at: [0, -4.4], text: 'Board 30.4' },
                { at: [5, -31.2], to: shift(spot(8), PIN_RADIUS, 0), text: '8 is missed', tone: 'plain' },
            ]}
            notes={[{ text: 'The 4 is in the way', note: 'the 8 is on neither path' }]}
            twin="left-hander"
        />
    ),
};
