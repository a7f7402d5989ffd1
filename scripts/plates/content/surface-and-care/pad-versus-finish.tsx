import { Ruler } from '../../figures/bars';
import { INK } from '../../kit';
import type { PlateSource } from '../../plate';

const [BEFORE, AFTER, PAD] = [3000, 1650, 500];

export const plate: PlateSource = {
    title: 'Pad Grit Is Not Measured Grit',
    body: `Touching a ball with a 500 pad does not make it a 500-grit ball. In one USBC trial, a ball that measured about 3000 was
        sanded by hand with a 500 pad and measured again. It read about 1650. On this ruler, where each doubling of grit takes the
        same space, the surface moved only about a third of the way toward the number on the pad.

        How far it goes depends on how long the pad is used, how hard it is pressed and what finish was there to begin with. The
        trial is a single result and gives no conversion for other balls or other hands. A logged grit is best understood as the
        name of the tool, and two entries match only if the method matched too.`,
    description: `A grit ruler with the ball's starting finish at about 3000, its measured result at about 1650 and the pad far
        below at 500. Brackets compare the change made with the distance remaining.`,
    related: ['grit-numbers', 'worn-pads', 'roughness-measures'],
    figure: (
        <Ruler
            axis={{ domain: [460, 3200], ticks: [500, 1000, 1500, 2000, 3000], title: 'Grit', log: true }}
            readings={[
                { at: BEFORE, text: `About ${BEFORE}`, note: 'the ball before', color: INK.text },
                { at: AFTER, text: `About ${AFTER}`, note: 'measured after' },
                { at: PAD, text: `${PAD} pad`, note: 'used by hand', color: INK.sky },
            ]}
            spans={[
                { from: BEFORE, to: AFTER, text: 'The change', note: 'about a third\nof the way' },
                { from: AFTER, to: PAD, text: 'Not reached', note: 'the finish stayed\nfiner than the pad', color: INK.sky },
            ]}
        />
    ),
};
