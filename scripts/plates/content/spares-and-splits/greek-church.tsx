import { closeUp, PinDeck } from '../../figures/pinDeck';
import type { PlateSource } from '../../plate';

export const plate: PlateSource = {
    title: 'The Greek Church',
    body: `Five pins stand in the Greek church, three on one side and two on the other. It generally follows a hit on the nose.
        The 4-6-7-9-10 is the usual right-hander's form and the 4-6-7-8-10 the left-hander's, though either bowler can leave
        either.

        Conversions are very rare, so the practical difference between the sides is count. Five pins are already down. Clearing
        the 6, 9 and 10 makes the frame worth eight, and clearing the 4 and 7 makes it seven. After a strike that one pin
        becomes two, since the second ball is also part of the bonus. The larger side is no guarantee of three: its pins can be
        chopped like any other cluster.`,
    description: `The 4, 6, 7, 9 and 10 stand. The two-pin side is bracketed as a frame of 7 and the three-pin side as a frame
        of 8.`,
    related: ['big-four', 'count-after-strikes', 'chopped-spares', 'split-definition'],
    leaves: ['4-6-7-9-10', '4-6-7-8-10'],
    figure: (
        <PinDeck
            view={closeUp([0, -35.6], 7.6)}
            standing={[4, 6, 7, 9, 10]}
            focus={[6, 9, 10]}
            spans={[
                { from: [-20.2, -16], to: [-9.6, -16] },
                { from: [3.6, -16], to: [20.2, -16] },
            ]}
            tags={[
                { at: [-14.2, -13], text: 'Two-pin side', tone: 'plain' },
                { at: [-14.2, -6], to: [-14.2, -11.7], text: '5 + 2 = 7', tone: 'plain' },
                { at: [12, -13], text: 'Three-pin side' },
                { at: [12, -6], to: [12, -11.7], text: '5 + 3 = 8' },
            ]}
            notes={[{ text: 'A frame of 8 or 7', note: 'five down on the first ball' }]}
            twin="left-hander"
        />
    ),
};
