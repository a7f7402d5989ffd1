import { flight, PinDeck, touching, WALL_TO_WALL } from '../../figures/pinDeck';
import type { PlateSource } from '../../plate';

export const plate: PlateSource = {
    title: 'The 4 Pin on a High Hit',
    body: `A board or so can be the whole difference between a strike and a 4 pin. Here the ball arrives near board 19 instead
        of 17.5 and catches more of the head pin, driving it too straight back. The head pin only clips the 2, which leaves at a
        wide angle and passes in front of the 4. The left-hander's version is the 6, missed by the 3.

        Because the shot looks so close to flush, it is easily written off as bad luck. It is often one of the first signs of
        breakdown, when thinning oil lets the ball hook a little sooner. A slightly slow or pulled shot leaves the same pin, so
        one 4 pin proves little on its own.`,
    description: `The 4 stands. A ball on board 19 drives the head pin nearly straight back, and the 2 flies left, passing in
        front of the 4.`,
    related: ['hit-names', 'oil-breakdown', 'two-and-one-move', 'straight-or-hook-spares'],
    leaves: ['4', '6'],
    figure: (
        <PinDeck
            view={WALL_TO_WALL}
            standing={[4]}
            focus={[4]}
            outlined={[1, 2]}
            balls={[{ at: touching(1, 19), entry: 5 }]}
            flights={[flight(1, [-2.6, -16]), flight(2, [-26, -18])]}
            tags={[
                { at: [12, 6.6], text: 'Board 19' },
                { at: [12.6, -14.6], text: 'Head pin too straight', tone: 'blue' },
                { at: [-18, -5.6], text: '2 passes in front', tone: 'blue' },
            ]}
            notes={[{ text: 'Slightly high', note: 'about 1.5 boards past flush' }]}
            twin="left-hander"
        />
    ),
};
