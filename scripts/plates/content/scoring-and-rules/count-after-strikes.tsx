import { Findings, row, Scoresheet } from '../../figures/scoresheet';
import type { PlateSource } from '../../plate';

export const plate: PlateSource = {
    title: 'Count on a Split After Strikes',
    body: `Count is the number of pins a ball takes when it does not clear the deck, and it weighs most after strikes. Both
        examples open with a double and then a six-count split, shown circled.

        On the upper strip the second ball picks off two pins. They are scored in the third frame and again in the bonus for the
        second, so the total is 52. On the lower strip the ball misses everything and the total is 48. The first frame stays at
        26 in both, since its bonus ended with the 6. This is the price of a thin try that misses. Whether the try is worth it
        depends on how makeable the split is and what the match requires.`,
    description: `Two three-frame strips, each with two strikes and a circled six. Taking two more pins totals 52, and taking
        none totals 48.`,
    related: ['big-four', 'greek-church', 'cost-of-an-open', 'strike-spare-bonuses'],
    figure: (
        <>
            <Scoresheet
                title="Two pins taken"
                marks="X X 62"
                box={row(36, 70)}
                numbered={false}
                circled="6"
                lit="2"
                under={({ number }) => ['10 + 10 + 6', '10 + 6 + 2', '6 + 2'][number - 1]}
            />
            <Scoresheet
                title="Everything missed"
                marks="X X 6-"
                box={row(162, 70)}
                numbered={false}
                circled="6"
                lit="-"
                under={({ number }) => ['10 + 10 + 6', '10 + 6 + 0', '6 + 0'][number - 1]}
            />
            <Findings items={[['2 pins on the deck, 4 on the sheet', 'the second ball counts in two frames']]} />
        </>
    ),
};
