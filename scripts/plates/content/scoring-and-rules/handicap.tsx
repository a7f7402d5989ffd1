import { Columns } from '../../figures/bars';
import { Guide, Note } from '../../figures/graph';
import { INK } from '../../kit';
import type { PlateSource } from '../../plate';

const [BASE, PERCENT, FLOOR] = [220, 90, 150];

export const plate: PlateSource = {
    title: 'How Handicap Is Calculated',
    body: `A league picks a base score and a percentage. Each bowler's handicap is that percentage of the gap between their
        average and the base, added to every game. The columns use a common choice, 90 percent of 220. A 170 average is 50 short
        and receives 45 pins; 190 receives 27, and 210 receives 9.

        If all three bowl exactly their averages, they finish on 215, 217 and 219. A 40-pin spread has shrunk to 4, but the order
        is unchanged, so the bowler with the biggest handicap is still slightly behind. Only at 100 percent would every column
        reach the line. Fractions are usually dropped, and an average above the base usually gets zero, though each league's rules
        decide both.`,
    description: `Three columns for averages of 170, 190 and 210, topped with handicaps of 45, 27 and 9. They reach 215, 217 and
        219, just under a dashed line at the base of 220.`,
    related: ['league-average', 'entering-average', 'side-brackets'],
    figure: (
        <Columns
            axis={{ domain: [FLOOR, 232], ticks: [150, 170, 190, 210], title: `Score with handicap (scale starts at ${FLOOR})` }}
            groups={[170, 190, 210].map((average) => {
                const handicap = Math.floor(((BASE - average) * PERCENT) / 100);
                return {
                    name: `Total ${average + handicap}`,
                    note: `${PERCENT}% of ${BASE - average} is ${handicap}`,
                    columns: [
                        {
                            parts: [
                                { from: FLOOR, to: average, text: `${average}\naverage`, color: INK.sky },
                                { from: average, to: average + handicap, text: `+${handicap}` },
                            ],
                        },
                    ],
                };
            })}
        >
            <Guide from={[-0.5, BASE]} to={[2.5, BASE]} color={INK.text} />
            <Note at={[1, BASE]} side="above" size={16} text={`Base ${BASE}`} color={INK.text} />
        </Columns>
    ),
};
