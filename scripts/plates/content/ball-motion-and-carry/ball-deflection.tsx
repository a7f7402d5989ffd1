import { closeUp, PinDeck, POCKET, STRIKE_PATH } from '../../figures/pinDeck';
import type { PlateSource } from '../../plate';

export const plate: PlateSource = {
    title: 'Where the Ball Leaves the Deck',
    body: `Every pin the ball meets pushes back on it. Where the ball drops off the deck is a record of who won that contest,
        and it is easier to see than the hit itself.

        Three routes leave the same pocket. The middle one, between the 8 and 9 spots, goes with a flush strike. A ball that
        exits outside the 9 has been deflected, as on a light or weak hit. One that rolls over the 8 has driven through, as on a
        high one. For a left-hander the 8 and 9 trade roles. All three routes can produce strikes, so the exit may drift for
        several frames before the score shows anything. One shot alone cannot separate a changing lane from a different release.`,
    description: `Three ball paths fan out from the pocket and leave the deck over the 8 spot, between the 8 and 9 spots, and
        outside the 9 spot.`,
    related: ['strike-chain', 'five-pin', 'roll-out', 'hit-names'],
    figure: (
        <PinDeck
            view={closeUp([0, -41.5], 4.8)}
            standing={[]}
            outlined={[1, 8, 9]}
            balls={[{ at: POCKET, entry: 5 }]}
            paths={[
                {
                    points: [
                        [3.3, 1.8],
                        [4.2, -3.9],
                        [0, -14.1],
                        [-8, -36.6],
                    ],
                    tone: 'green',
                },
                {
                    points: [
                        [3.3, 1.8],
                        [4.2, -3.9],
                        [5.2, -16.6],
                        [13, -36.6],
                    ],
                    tone: 'blue',
                },
                { points: [[3.3, 1.8], ...STRIKE_PATH.slice(1), [0.9, -36.6]] },
            ]}
            tags={[
                { at: [-14, -39.2], text: 'Drove through', tone: 'green' },
                { at: [1.4, -39.2], text: 'Flush' },
                { at: [15, -39.2], text: 'Deflected', tone: 'blue' },
            ]}
            notes={[
                { text: 'Over the 8', note: 'high hit', tone: 'green' },
                { text: 'Between', note: 'flush hit' },
                { text: 'Outside the 9', note: 'light hit', tone: 'blue' },
            ]}
        />
    ),
};
