import { closeUp, onBoard, PinDeck, spot, windowFor } from '../../figures/pinDeck';
import type { PlateSource } from '../../plate';

const edges = windowFor(5);

export const plate: PlateSource = {
    title: 'How Wide a Single Pin Really Is',
    body: `A pin is under 5 inches wide, but the target it offers is far bigger, because any part of the ball can do the job.
        Contact happens whenever the two centers pass within 6.68 inches of each other.

        Both balls here just graze a lone 5 pin. Their centers are 13.4 inches apart, on boards 13.7 and 26.3, and every
        straight path through the shaded stripe between them makes contact. That is 12.6 boards, almost a third of the lane,
        from either hand's side. The extreme edges are the faintest of touches, so the dependable window is a little smaller.
        Corner pins are the exception: the gutter removes part of the stripe and leaves about nine boards.`,
    description: `A lone 5 pin with a ball grazing each side. A shaded stripe 13.4 inches wide, from board 13.7 to 26.3, lies
        between the two ball centers.`,
    related: ['corner-pins', 'pin-shape', 'cost-of-an-open', 'accuracy-spread'],
    leaves: ['1', '2', '3'],
    figure: (
        <PinDeck
            view={closeUp([0, -30], 11)}
            standing={[5]}
            bands={[{ boards: edges }]}
            balls={edges.map((board) => ({ at: onBoard(board, spot(5)[1]), entry: 0 }))}
            spans={[{ from: onBoard(edges[0], -15.2), to: onBoard(edges[1], -15.2) }]}
            tags={[
                { at: [0, -15.2], text: '13.4 in' },
                ...edges.map((board) => ({ at: onBoard(board, -12.9), text: `Board ${board.toFixed(1)}`, tone: 'plain' as const })),
            ]}
            notes={[{ text: 'A target 12.6 boards wide', note: 'one pin width plus one ball width' }]}
        />
    ),
};
