import { Bars } from '../../figures/bars';
import type { PlateSource } from '../../plate';

const RATE = 0.8;
const Z = 1.96;

function wilsonPercents(tries: number): { from: number; to: number } {
    const center = RATE + Z ** 2 / (2 * tries);
    const margin = Z * Math.sqrt((RATE * (1 - RATE)) / tries + (Z / (2 * tries)) ** 2);
    const scale = 100 / (1 + Z ** 2 / tries);
    return { from: scale * (center - margin), to: scale * (center + margin) };
}

export const plate: PlateSource = {
    title: 'Reading a Conversion Percentage',
    body: `All four of these records read 80 percent, the white mark, but they are far from equally convincing. Each bar covers
        the long-run rates that could reasonably have produced the record. Four spares in five tries fits anything from 38 to 96
        percent. Eight of ten narrows that to 49 to 94, and 24 of 30 to 63 to 90. Even after a hundred attempts it runs from 71 to
        87.

        With five tries, a single miss moves the figure by 20 points, so a rare leave can look mastered one month and hopeless the
        next by luck alone. The bars are 95 percent Wilson intervals. They stretch farther to the left because a rate has plenty
        of room below 80 and little above it.`,
    description: `Four range bars around a mark at 80 percent: 38 to 96 for 4 of 5, 49 to 94 for 8 of 10, 63 to 90 for 24 of 30,
        and 71 to 87 for 80 of 100.`,
    related: ['costliest-leaves', 'average-sample-size', 'strike-percentage'],
    figure: (
        <Bars
            mark={100 * RATE}
            axis={{ domain: [0, 100], ticks: [0, 20, 40, 60, 80, 100], title: 'Likely long-run conversion, percent' }}
            rows={[5, 10, 30, 100].map((tries) => {
                const range = wilsonPercents(tries);
                return {
                    name: `${RATE * tries} of ${tries}`,
                    value: `${Math.round(range.from)}–${Math.round(range.to)}%`,
                    parts: [range],
                };
            })}
        />
    ),
};
