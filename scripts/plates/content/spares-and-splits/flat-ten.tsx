import { flight, PinDeck, POCKET, WALL_TO_WALL } from '../../figures/pinDeck';
import type { PlateSource } from '../../plate';

export const plate: PlateSource = {
    title: 'The Flat 10 and Flat 7',
    body: `The ball never goes near the 10 on a right-hander's strike. It relies on the 3 to drive the 6 into the corner. When
        the ball deflects too much off the head pin, it meets the 3 too fully and pushes it nearly straight back. The 3 then
        only clips the 6, which slides sideways and lies down in the gutter in front of the 10.

        That lazy 6 is the signature of a flat, or weak, 10. A left-hander sees the 4 do the same in front of the 7. It usually
        means the ball reached the pocket with too little drive, but it does not say why: a ball still skidding and one that
        finished hooking early can both hit this way.`,
    description: `The 10 stands after a pocket hit. The ball deflects right, the 3 barely moves sideways, and the 6 topples
        short of the corner, off the deck.`,
    related: ['ringing-ten', 'corner-pins', 'roll-out', 'ball-deflection'],
    figure: (
        <PinDeck
            view={WALL_TO_WALL}
            standing={[10]}
            focus={[10]}
            outlined={[1, 3, 6]}
            balls={[{ at: POCKET, entry: 3, onward: [[5.6, -6.6]] }]}
            flights={[flight(3, [7.6, -27]), flight(6, [26, -26])]}
            tags={[
                { at: [-7.4, -16], text: '3 goes straight back', tone: 'blue' },
                { at: [21, -15], text: '6 falls short', tone: 'blue' },
                { at: [15.5, -2], text: 'Ball deflects' },
            ]}
            notes={[{ text: 'Too little drive', note: 'the 6 lies down in the gutter' }]}
            twin="left-hander"
        />
    ),
};
