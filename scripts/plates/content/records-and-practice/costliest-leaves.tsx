import { Bars, cells } from '../../figures/bars';
import { INK } from '../../kit';
import type { PlateSource } from '../../plate';

const LEAVES = [
    { leave: '10 pin', misses: 12, tries: 60 },
    { leave: '3-6-10', misses: 6, tries: 15 },
    { leave: '2-8', misses: 3, tries: 6 },
];

export const plate: PlateSource = {
    title: 'Finding the Leaves That Cost Most',
    body: `Each cell here is one attempt from an example season, and the amber cells are the misses. By percentage the 2-8 looks
        worst, made only half the time, and the 10 pin looks best at 80 percent. But the 10 pin came up 60 times and was missed
        12. That is more open frames than the 3-6-10 and the 2-8 produced together. A left-hander's matching leaves are the 7 pin,
        the 2-4-7 and the 3-9.

        Every miss forfeits a spare's bonus, whatever was standing, so the number of misses is a fair guide to where the pins
        went. It is a weaker guide to how many can be won back. A hard split left often will rank high too, and that says more
        about the first ball than the second.`,
    description: `Three rows of attempts with the misses highlighted: 12 of 60 at the 10 pin, 6 of 15 at the 3-6-10 and 3 of 6 at
        the 2-8.`,
    related: ['cost-of-an-open', 'conversion-sample-size', 'corner-pins', 'three-six-ten'],
    figure: (
        <Bars
            axis={{ domain: [0, 60], ticks: [0, 10, 20, 30, 40, 50, 60], title: 'Attempts in a season, misses first' }}
            rows={LEAVES.map(({ leave, misses, tries }) => ({
                name: `${leave} · ${(100 * (tries - misses)) / tries}% made`,
                value: `${misses} misses in ${tries}`,
                parts: [...cells({ from: 0, to: misses }), ...cells({ from: misses, to: tries, color: INK.rule })],
            }))}
        />
    ),
};
