import { PinDeck, touching, WALL_TO_WALL } from '../../figures/pinDeck';
import type { PlateSource } from '../../plate';

export const plate: PlateSource = {
    title: 'The 5 Pin and Deflection',
    body: `The 5 stands directly behind the head pin, and in a good strike the ball itself knocks it down. To get there the ball
        has to hold its course through two collisions, as the dashed strike path does.

        The solid path enters light. It is turned aside by the 1 and 3, passes out of reach of the 5 and runs off by the 9 spot.
        A left-hander's ball is turned by the 1 and 2 toward the 8 and leaves the very same pin. A shallow angle, a ball that is
        still skidding or a lighter ball all tend to add deflection. The leave shows that the ball gave way, without showing
        which of those was responsible.`,
    description: `The 5 stands. A ball entering light bends away to the right toward the 9 spot, while a dashed strike path runs
        to the 5.`,
    related: ['ball-deflection', 'strike-chain', 'weight-and-speed', 'single-pin-window'],
    leaves: ['5'],
    figure: (
        <PinDeck
            view={WALL_TO_WALL}
            standing={[5]}
            focus={[5]}
            outlined={[1, 3, 9]}
            balls={[
                {
                    at: touching(1, 16),
                    entry: 2,
                    onward: [
                        [6.4, -3.7],
                        [8.4, -27.8],
                    ],
                },
            ]}
            paths={[
                {
                    points: [
                        [3.2, 1],
                        [3.4, -4],
                        [1.2, -17.4],
                    ],
                    dashed: true,
                    tone: 'green',
                },
            ]}
            tags={[
                { at: [-7.6, -14.4], text: 'Strike path', tone: 'green' },
                { at: [19, -14.4], text: 'Turned aside' },
            ]}
            notes={[{ text: 'The ball never reaches the 5', note: 'the same pin for either hand' }]}
        />
    ),
};
