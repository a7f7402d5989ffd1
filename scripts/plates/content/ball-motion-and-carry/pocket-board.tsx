import { LANE } from '@downlane/shared';
import { closeUp, onBoard, PinDeck, POCKET } from '../../figures/pinDeck';
import { shift } from '../../kit';
import type { PlateSource } from '../../plate';

export const plate: PlateSource = {
    title: 'The Pocket at Board 17.5',
    body: `The pocket is usually described as the space between the 1 and 3, or the 1 and 2 for a left-hander. That makes it
        sound roomy. The position that strikes most reliably is about one board wide, with the center of the ball between boards
        17 and 18.

        In this close-up the ball is on 17.5, inside the shaded stripe, at the instant it meets the head pin. Its center is
        about 2.7 inches to the side of the pin's center and just over 6 inches in front. It has not reached the 3 yet. The
        board number always refers to the middle of the ball, and the ball itself covers about eight boards. Hits beside the
        stripe can strike too, only less often.`,
    description: `Close-up of a ball touching the head pin. Its center lies in a shaded stripe from board 17 to 18, 2.7 inches
        right of the head pin's center.`,
    related: ['hit-names', 'entry-angle', 'strike-chain', 'pocket-and-carry'],
    figure: (
        <PinDeck
            view={closeUp([1, -14.2], 8.4)}
            standing={[1, 2, 3]}
            bands={[{ boards: [17, 18] }]}
            balls={[{ at: POCKET }]}
            guides={[
                [
                    [0, -15],
                    [0, 17],
                ],
            ]}
            spans={[{ from: [0, 12.6], to: onBoard(LANE.pocketBoard, 12.6) }]}
            tags={[
                { at: [-4, 12.6], text: '2.7 in', tone: 'plain' },
                { at: [-9, -4.5], to: [0, -4.5], text: 'Board 20', tone: 'plain' },
                { at: [13, -4.5], to: onBoard(17, -4.5), text: 'Boards 17 to 18' },
                { at: shift(POCKET, 11, 0), to: POCKET, text: 'Center 17.5' },
            ]}
            notes={[{ text: 'A window about one board wide', note: 'counted from the bowling-hand gutter' }]}
        />
    ),
};
