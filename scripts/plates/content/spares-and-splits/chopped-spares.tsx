import { flight, half, onBoard, PinDeck, touching, windowFor } from '../../figures/pinDeck';
import type { PlateSource } from '../../plate';

export const plate: PlateSource = {
    title: 'How a Spare Gets Chopped',
    body: `A chop takes the front pin of a spare and leaves its neighbor. It is possible because pins that seem to touch when
        viewed from the approach are really 12 inches apart.

        On the left, a ball near board 6 arrives between the 6 and 10 and reaches both. For a straight ball that window is about
        7.4 inches wide. On the right, a ball curving away from the corner hits the 6 squarely, at about board 9. The 6 goes
        straight back, the ball goes left, and nothing reaches the 10. A left-hander chops the 4 off the 7 in the same way. The
        most solid-looking hit on the front pin is the one at the edge of the window.`,
    description: `The 6-10 twice. A ball on board 6 takes both pins. A ball hooking in on board 9 drives the 6 straight back and
        leaves the 10.`,
    related: ['three-six-ten', 'bucket', 'straight-or-hook-spares', 'key-pin'],
    leaves: ['6-10', '4-7', '2-4', '3-6', '2-5', '3-5'],
    figure: (
        <>
            <PinDeck
                view={half('left', [12, -35.6], 7.6)}
                standing={[6, 10]}
                bands={[{ boards: windowFor(6, 10), tone: 'green' }]}
                balls={[{ at: touching(6, 6), entry: 0, onward: [[17.4, -28]], tone: 'green' }]}
                tags={[{ at: onBoard(6, -5), text: 'Board 6', tone: 'green' }]}
                notes={[{ text: 'Covered', note: 'the ball reaches both', tone: 'green' }]}
            />
            <PinDeck
                view={half('right', [12, -35.6], 7.6)}
                standing={[6, 10]}
                focus={[10]}
                balls={[{ at: touching(6, 9), entry: 5, onward: [[5.4, -26.5]] }]}
                flights={[flight(6, [12.4, -33.4])]}
                tags={[{ at: [12.4, -5], text: 'Board 9' }]}
                notes={[{ text: 'Chopped', note: 'the 6 goes straight back' }]}
            />
        </>
    ),
};
