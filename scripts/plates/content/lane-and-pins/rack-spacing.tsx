import { BACK_ROWS, PIN_RADIUS, PinDeck, spot, touching } from '../../figures/pinDeck';
import { shift } from '../../kit';
import type { PlateSource } from '../../plate';

export const plate: PlateSource = {
    title: 'Gaps in the Rack',
    body: `From the approach a rack looks crowded, but from above it is mostly air. Neighboring pins stand 12 inches apart, center
        to center, and each row is 10.4 inches behind the last. Subtract the width of a pin and 7.2 inches of open space remain.

        The ball drawn at the 2 and 3 is 8.6 inches across, so it cannot get through without touching. Now look at the back row,
        where the 8 is missing. The opening between the 7 and 9 is 19.2 inches, enough for two balls abreast. That is why a shot
        can sail through a split and hit nothing. These gaps run along a row; diagonal neighbors look much closer from the foul
        line, for either hand.`,
    description: `A rack from above with the 1 and 8 removed. An 8.6 inch ball wedges in the 7.2 inch gap between the 2 and 3,
        while the gap between the 7 and 9 measures 19.2 inches.`,
    related: ['pin-boards', 'pin-shape', 'fit-splits', 'split-definition'],
    figure: (
        <PinDeck
            view={BACK_ROWS}
            standing={[2, 3, 4, 5, 6, 7, 9, 10]}
            balls={[{ at: touching(2, 20) }]}
            spans={[
                { from: shift(spot(7), PIN_RADIUS, 0), to: shift(spot(9), -PIN_RADIUS, 0) },
                { from: shift(spot(4), PIN_RADIUS, 0), to: shift(spot(5), -PIN_RADIUS, 0) },
                { from: shift(spot(5), 0, -4.6), to: shift(spot(6), 0, -4.6) },
                { from: shift(spot(6), 4, 0), to: shift(spot(3), 10, 0) },
            ]}
            guides={[
                [spot(3), shift(spot(3), 10, 0)],
                [shift(spot(6), 0, -4.6), spot(6), shift(spot(6), 4, 0)],
                [spot(5), shift(spot(5), 0, -4.6)],
            ]}
            tags={[
                { at: [-6, -31.2], text: '19.2 in', tone: 'blue' },
                { at: [-6, -17.6], text: '7.2 in' },
                { at: [6, -25.4], text: '12 in', tone: 'plain' },
                { at: [16, -15.6], text: '10.4 in', tone: 'plain' },
                { at: spot(1), text: 'Ball 8.6 in' },
            ]}
            notes={[
                { text: 'Neighbors', note: 'too narrow for a ball' },
                { text: 'One pin missing', note: 'room for two balls', tone: 'blue' },
            ]}
        />
    ),
};
