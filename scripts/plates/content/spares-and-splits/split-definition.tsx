import { PinDeck, quarter } from '../../figures/pinDeck';
import type { PlateSource } from '../../plate';

export const plate: PlateSource = {
    title: 'What Counts as a Split',
    body: `A split is defined by its shape. After the first ball the head pin must be down, and one of two things must be true:
        a pin has fallen between pins that still stand, or a pin has fallen just ahead of two that stand side by side.

        The 3-10 passes the first test, with the shaded column of the 6 empty. The 5-6 passes the second, because the 3 is gone.
        The 2-8 stands in a single column and passes neither. The 1-2-10 has a wide gap, but its head pin is up. Difficulty
        never enters into it, so a makeable 3-10 is circled on the sheet and an awkward washout is not. The tests are the same
        for both hands.`,
    description: `Four small racks. The 3-10, with an empty column shaded, and the 5-6, with the fallen 3 ringed, are splits.
        The 2-8 and 1-2-10 are not.`,
    related: ['baby-split', 'fit-splits', 'sleepers', 'washout'],
    figure: (
        <>
            <PinDeck
                view={quarter(0)}
                standing={[3, 10]}
                bands={[{ boards: [5.9, 11.5] }]}
                notes={[{ text: '3-10 is a split', note: 'empty column between' }]}
            />
            <PinDeck
                view={quarter(1)}
                standing={[5, 6]}
                outlined={[3]}
                notes={[{ text: '5-6 is a split', note: 'the pin ahead is down' }]}
            />
            <PinDeck
                view={quarter(2)}
                standing={[2, 8]}
                notes={[{ text: '2-8 is not', note: 'one behind the other', tone: 'plain' }]}
            />
            <PinDeck
                view={quarter(3)}
                standing={[1, 2, 10]}
                notes={[{ text: '1-2-10 is not', note: 'head pin standing', tone: 'plain' }]}
            />
        </>
    ),
};
