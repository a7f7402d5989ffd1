import { Cut, half } from '../../figures/pinDeck';
import type { PlateSource } from '../../plate';

export const plate: PlateSource = {
    title: 'The 5-7, 5-10, 4-9 and 6-8',
    body: `Four splits share one piece of geometry. In the 5-7, 5-10, 4-9 and 6-8, the second pin is 18 inches to the side of
        the first and one row behind it. The ball cannot cover that distance, so the front pin has to slide across at 60
        degrees.

        Only a thin hit turns a pin so sharply. For the 5-7 a straight ball is on a right-hander's board 14.6, to the right of
        the 5. For the 4-9 it is on 36.7, near the left gutter. A left-hander's 5-10 and 6-8 take the same two numbers. The
        boards assume ideal contact. Slightly fuller, the pin passes behind its target; about a board thinner, the ball misses
        everything.`,
    description: `Two decks. A ball on board 14.6 cuts the 5 left into the 7, and a ball on 36.7 cuts the 4 right into the 9,
        each at 60 degrees.`,
    related: ['two-ten-family', 'six-seven-ten', 'baby-split', 'count-after-strikes'],
    leaves: ['5-7', '5-10', '4-9', '6-8'],
    figure: (
        <>
            <Cut
                view={half('left', [-5.4, -37], 5.2)}
                standing={[5, 7]}
                pin={5}
                target={7}
                tags={[{ at: [2.6, 5], text: 'Board 14.6' }]}
                notes={[{ text: '5-7', note: 'mirrored by the 5-10' }]}
            />
            <Cut
                view={half('right', [-6.8, -37], 5.2)}
                standing={[4, 9]}
                pin={4}
                target={9}
                tags={[{ at: [-14, 5], text: 'Board 36.7' }]}
                notes={[{ text: '4-9', note: 'mirrored by the 6-8' }]}
            />
        </>
    ),
};
