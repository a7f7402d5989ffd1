import { flight, PinDeck, spot, touching, WALL_TO_WALL } from '../../figures/pinDeck';
import type { PlateSource } from '../../plate';

export const plate: PlateSource = {
    title: 'The Picket Fence',
    body: `One whole edge of the rack is known as the picket fence, or clothesline. A right-hander tends to leave the 1-2-4-7 by
        missing the head pin to the outside, and a left-hander the 1-3-6-10.

        From the head pin to the corner is 18 inches across the lane, more than twice the width of the ball, so no straight path
        touches all four. In the drawing the ball arrives near board 23, between the 1 and 2. It takes those two, then the 2
        topples the 4 and the 4 topples the 7. Deflection can also carry the ball along the row. Either way, a small error at
        the front grows with each collision, which makes the corner pin the likeliest survivor.`,
    description: `The 1, 2, 4 and 7 stand in a diagonal 18 inches across. A ball on board 23 meets the 1 and 2, and arrows run
        from the 2 to the 4 to the 7.`,
    related: ['washout', 'three-six-ten', 'key-pin', 'chopped-spares'],
    leaves: ['1-2-4-7', '1-3-6-10', '1-2-4', '1-3-6'],
    figure: (
        <PinDeck
            view={WALL_TO_WALL}
            standing={[1, 2, 4, 7]}
            balls={[{ at: touching(1, 23), entry: 0, onward: [[-4.6, -7.2]] }]}
            flights={[flight(2, 4), flight(4, 7)]}
            guides={[[spot(7), [-18, -3.8]]]}
            spans={[{ from: [-18, -3.8], to: [0, -3.8] }]}
            tags={[
                { at: [-11, -3.8], text: '18 in', tone: 'plain' },
                { at: [8.6, 5.8], text: 'Board 23' },
            ]}
            notes={[{ text: 'Wider than the ball', note: 'pins have to finish the row' }]}
            twin="left-hander"
        />
    ),
};
