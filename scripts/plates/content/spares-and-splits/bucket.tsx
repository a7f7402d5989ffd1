import { BACK_ROWS, flight, PIN_RADIUS, PinDeck, spot, touching } from '../../figures/pinDeck';
import { shift } from '../../kit';
import type { PlateSource } from '../../plate';

export const plate: PlateSource = {
    title: 'The Bucket',
    body: `Four pins in a diamond make the bucket: 2-4-5-8 after a right-hander's light hit, 3-5-6-9 after a left-hander's. It
        packs three problems into a small space. The front pin can be chopped off either neighbor, and the back pin is a
        sleeper.

        Here the ball meets the 2 a little to the 5-pin side. That sends the 2 into the 4 and leaves the ball to deal with the 5
        and then the 8. A fuller hit risks the side pins, while a thinner one can bounce the ball away from the 8. Some bowlers
        also use the name for the three-pin 2-4-5, which looks nearly the same from the approach but has no hidden pin.`,
    description: `The 2, 4, 5 and 8 stand in a diamond. The ball hits the right side of the 2, sends it into the 4, and
        continues by the 5 to the 8.`,
    related: ['sleepers', 'chopped-spares', 'key-pin', 'hit-names'],
    leaves: ['2-4-5-8', '3-5-6-9'],
    figure: (
        <PinDeck
            view={BACK_ROWS}
            standing={[2, 4, 5, 8]}
            focus={[8]}
            balls={[
                {
                    at: touching(2, 23.3),
                    entry: 0,
                    onward: [
                        [-2.6, -15],
                        [-5.4, -28],
                    ],
                },
            ]}
            flights={[flight(2, 4)]}
            tags={[
                { at: [-15.6, -13], text: '2 takes 4', tone: 'blue' },
                { at: [10.4, -4.2], text: 'Ball takes 5 and 8' },
                { at: [5, -31.2], to: shift(spot(8), PIN_RADIUS, 0), text: 'Sleeper', tone: 'plain' },
            ]}
            notes={[{ text: '2-4-5-8', note: 'two chops and a sleeper' }]}
            twin="left-hander"
        />
    ),
};
