import { flight, half, PinDeck, POCKET, STRIKE_PATH } from '../../figures/pinDeck';
import type { PlateSource } from '../../plate';

export const plate: PlateSource = {
    title: 'Stone 8 and Stone 9',
    body: `Stone is the bowler's word for a pin left by a hit that seemed flush. The 8 and 9 are the last links in the strike, and
        each depends on a single collision.

        The 9 belongs to a right-hander's ball, which is supposed to glance off the 5 into it. In the left panel the ball deflects
        too little and drives by on the inside. The 8 belongs to the 5 pin. The right panel gives the usual explanation: the 5
        goes back too straight and slips past it. For a left-hander the causes swap: the ball misses the 8, and the 5 misses the
        9. The margins are too small to judge well from the foul line, so an isolated tap says little about the line.`,
    description: `Two decks. On the left the ball drives past the inside of a standing 9. On the right the 5 pin flies past a
        standing 8.`,
    related: ['strike-chain', 'ball-deflection', 'ringing-ten', 'pocket-and-carry'],
    leaves: ['8', '9'],
    figure: (
        <>
            <PinDeck
                view={half('left', [0, -36], 5.3)}
                standing={[9]}
                focus={[9]}
                outlined={[1, 3, 5]}
                balls={[{ at: POCKET, entry: 6, onward: [...STRIKE_PATH.slice(0, 3), [-1.3, -33]] }]}
                notes={[{ text: 'Stone 9', note: 'the ball drives past it' }]}
            />
            <PinDeck
                view={half('right', [0, -36], 5.3)}
                standing={[8]}
                focus={[8]}
                outlined={[1, 3, 5]}
                balls={[{ at: POCKET, entry: 5, onward: STRIKE_PATH.slice(0, 3) }]}
                flights={[flight(5, [-0.8, -33.4])]}
                notes={[{ text: 'Stone 8', note: 'the 5 slips past it', tone: 'blue' }]}
            />
        </>
    ),
};
