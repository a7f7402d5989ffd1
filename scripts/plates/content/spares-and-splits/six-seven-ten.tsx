import { BACK_ROWS, Cut } from '../../figures/pinDeck';
import type { PlateSource } from '../../plate';

export const plate: PlateSource = {
    title: 'The 6-7-10 and 4-7-10',
    body: `To convert the 6-7-10, the 6 must move 30 inches sideways while going back a single row. That is a departure of 71
        degrees, and it takes the faintest of hits on the pin's outer side.

        A straight ball makes that contact on board 2.8, with part of its width already over the gutter. Barely deflected, it
        continues into the 10. A fuller hit still collects the 6 and 10 but sends the 6 behind the 7, while a ball slightly
        wider misses the 6 entirely. The leave tends to follow a right-hander's high hit. Its mirror, the 4-7-10, is the
        left-hander's, with the 4 sliding to the 10 and the same board counted from the left.`,
    description: `The 6, 7 and 10 stand. A ball on board 2.8, overhanging the right gutter, grazes the 6 across to the 7 at 71
        degrees and goes on to the 10.`,
    related: ['thin-cut-splits', 'back-row-splits', 'big-four', 'count-after-strikes'],
    leaves: ['6-7-10', '4-7-10', '6-7', '4-10'],
    figure: (
        <Cut
            view={BACK_ROWS}
            standing={[6, 7, 10]}
            pin={6}
            target={7}
            arc={4.6}
            onward={[[18.6, -28]]}
            tags={[
                { at: [12, -6], text: 'Board 2.8' },
                { at: [-8, -22.4], text: '30 in across', tone: 'blue' },
            ]}
            notes={[{ text: 'A graze beside the gutter', note: 'the 6 slides, the ball takes the 10' }]}
            twin="left-hander"
        />
    ),
};
