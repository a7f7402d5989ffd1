import { Ruler } from '../../figures/bars';
import { INK } from '../../kit';
import type { PlateSource } from '../../plate';

const RG = { lowest: 2.5, middle: 2.532, highest: 2.55 };

export const plate: PlateSource = {
    title: 'Intermediate Differential',
    body: `A ball has three principal axes at right angles, each with its own radius of gyration. On this greatly magnified ruler,
        an example ball measures 2.500, 2.532 and 2.550 inches. Highest minus lowest is the total differential, 0.050. The
        intermediate differential is usually taken as highest minus middle, here 0.018.

        That smaller gap says how asymmetric the core is. In a symmetric core the top two readings coincide and the gap is zero.
        As it widens, the ball has a stronger preference for one spin axis and generally responds to friction more quickly.
        Despite the name, it is a part of the total and has nothing to do with a medium amount of flare. Published values describe
        an undrilled ball; the holes add some asymmetry to any core.`,
    description: `An upright RG ruler with marks at 2.500, 2.532 and 2.550 inches. One bracket spans all three for the total
        differential of 0.050; a shorter one spans the top two for the intermediate 0.018.`,
    related: ['total-differential', 'core-symmetry', 'radius-of-gyration', 'drilled-core'],
    figure: (
        <Ruler
            axis={{
                domain: [2.498, 2.551],
                ticks: [2.5, 2.51, 2.52, 2.53, 2.54, 2.55],
                format: (inches) => inches.toFixed(2),
                title: 'RG in inches',
            }}
            readings={Object.entries(RG).map(([axis, at]) => ({
                at,
                text: at.toFixed(3),
                note: `${axis} RG axis`,
                color: INK.text,
            }))}
            spans={[
                {
                    from: RG.lowest,
                    to: RG.highest,
                    wordsAt: 2.515,
                    text: (RG.highest - RG.lowest).toFixed(3),
                    note: 'total\ndifferential',
                    color: INK.sky,
                },
                {
                    from: RG.middle,
                    to: RG.highest,
                    nested: true,
                    text: (RG.highest - RG.middle).toFixed(3),
                    note: 'intermediate\ndifferential',
                },
            ]}
        />
    ),
};
