import { Columns } from '../../figures/bars';
import { Note } from '../../figures/graph';
import { INK } from '../../kit';
import type { PlateSource } from '../../plate';

const FLOOR = 150;
const RESULTS = [
    {
        name: 'House',
        note: 'A leads by 7',
        balls: [
            [215, 3],
            [208, 12],
        ],
    },
    {
        name: 'Sport',
        note: 'A leads by 7',
        balls: [
            [185, 12],
            [178, 3],
        ],
    },
    {
        name: 'Overall',
        note: 'B leads by 11',
        balls: [
            [191, 15],
            [202, 15],
        ],
    },
] as const;

export const plate: PlateSource = {
    title: 'Comparing Balls on Like Conditions',
    body: `In this example ball A is seven pins better on the house pattern, 215 to 208, and seven better on sport, 185 to 178.
        Yet over all fifteen games each, ball B leads 202 to 191. Nothing has been added wrongly. The game counts in the columns
        explain it: A bowled twelve of its games on the hard pattern, and B bowled twelve on the easy one.

        An overall average measures the ball and its assignments together. Because bowlers choose a ball to suit the lanes, uneven
        mixes like this one are normal, and a ball kept for difficult nights will look worse than it is. Comparing within one
        pattern removes that distortion at the price of smaller samples. Two of these columns rest on only three games.`,
    description: `Paired columns for two balls. Ball A leads 215 to 208 on house and 185 to 178 on sport, but trails 191 to 202
        overall because most of its games were on sport.`,
    related: ['average-sample-size', 'condition-classes', 'entering-average'],
    figure: (
        <Columns
            axis={{ domain: [FLOOR, 230], ticks: [150, 175, 200, 225], title: `Average (scale starts at ${FLOOR})` }}
            groups={RESULTS.map(({ balls, ...group }) => ({
                ...group,
                columns: balls.map(([average, games], ball) => ({
                    total: average,
                    parts: [{ from: FLOOR, to: average, text: `${games}\ngames`, color: ball === 0 ? INK.amber : INK.sky }],
                })),
            }))}
        >
            <Note at={[1.6, 219]} size={16} text="Ball A" />
            <Note at={[2.15, 219]} size={16} text="Ball B" color={INK.sky} />
        </Columns>
    ),
};
