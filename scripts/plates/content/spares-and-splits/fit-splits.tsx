import { boardAt, closeUp, onBoard, PinDeck, spot, touching, windowFor } from '../../figures/pinDeck';
import type { PlateSource } from '../../plate';

export const plate: PlateSource = {
    title: 'Side-by-Side Splits',
    body: `Two neighbors in the same row count as a split once the head pin and the pin just ahead of them are down. The 4-5,
        5-6, 7-8 and 9-10 are often called fit splits, because the ball has to fit between the pair and touch both.

        The ball is 8.6 inches wide and the gap is 7.2. The difference, 1.4 inches, is all the room there is: the shaded stripe,
        a little over one board. For the 4-5 it is centered on a right-hander's board 25.6, where the 2 pin stood; a
        left-hander's 5-6 has the same number. Pins this close look easy, but a ball just outside the stripe normally takes only
        one.`,
    description: `A ball centered on board 25.6 touches both the 4 and the 5. A narrow shaded stripe marks its 1.4 inch window.`,
    related: ['rack-spacing', 'split-definition', 'baby-split', 'single-pin-window'],
    leaves: ['4-5', '5-6', '7-8', '9-10', '8-9', '2-3'],
    figure: (
        <PinDeck
            view={closeUp([-6, -26.6], 13)}
            standing={[4, 5]}
            bands={[{ boards: windowFor(4, 5) }]}
            balls={[{ at: touching(4, boardAt(spot(2))) }]}
            spans={[{ from: onBoard(windowFor(4, 5)[0], -12.4), to: onBoard(windowFor(4, 5)[1], -12.4) }]}
            tags={[
                { at: [-1, -12.4], text: '1.4 in window' },
                { at: [-6, -24.8], text: 'Board 25.6', tone: 'plain' },
            ]}
            notes={[{ text: 'Little more than a board', note: 'an 8.6 in ball in a 7.2 in gap' }]}
            twin="mirror"
        />
    ),
};
