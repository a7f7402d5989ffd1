import { flight, PinDeck, sending } from '../../figures/pinDeck';
import type { PlateSource } from '../../plate';

export const plate: PlateSource = {
    title: 'The 7-10 and Other Back-Row Splits',
    body: `A struck pin moves away along the line from the ball's center through its own. To slide the 10 straight across to the
        7, the ball would have to be exactly alongside it. The dashed outline shows where that is: out over the gutter, with its
        center off the lane.

        The 8-10 and its mirror, the 7-9, do leave room for the ball on the lane, but the other obstacle remains. A ball passing
        exactly beside a pin is moving past it and gives it almost no push. When splits within the back row are made, by either
        hand, it is nearly always because a pin rebounded from a side wall or the rear cushion. Such pinfall counts.`,
    description: `Two views of the back row. For the 7-10, the ball needed to slide the 10 across is drawn dashed over the
        gutter. For the 8-10 it sits exactly beside the 8.`,
    related: ['six-seven-ten', 'big-four', 'messengers', 'legal-pinfall'],
    leaves: ['7-10', '8-10', '7-9'],
    figure: (
        <>
            <PinDeck
                view={{ box: { x: 6, y: 6, width: 348, height: 114 }, top: [0, -37.5], scale: 5.3 }}
                standing={[7, 10]}
                balls={[{ at: sending(10, 7), ghost: true }]}
                flights={[flight(10, 7)]}
                tags={[
                    { at: [0, -27], text: '90° cut', tone: 'blue' },
                    { at: [22, -22], text: 'Over the gutter' },
                ]}
                notes={[{ text: '7-10', note: 'the ball would have to be off the lane' }]}
            />
            <PinDeck
                view={{ box: { x: 6, y: 162, width: 348, height: 114 }, top: [0, -37.5], scale: 5.3 }}
                standing={[8, 10]}
                balls={[{ at: sending(8, 10), ghost: true, entry: 0 }]}
                flights={[flight(8, 10)]}
                tags={[{ at: [6, -27], text: '90° cut', tone: 'blue' }]}
                notes={[{ text: '8-10', note: 'room for the ball, but almost no push' }]}
            />
        </>
    ),
};
