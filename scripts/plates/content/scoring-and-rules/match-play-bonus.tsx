import { cells, Columns } from '../../figures/bars';
import { INK } from '../../kit';
import type { PlateSource } from '../../plate';

const [BONUS, FLOOR] = [30, 1500];
const BOWLERS = [
    { name: 'Bowler A', pins: 1680, wins: 3 },
    { name: 'Bowler B', pins: 1620, wins: 6 },
];
const { format } = new Intl.NumberFormat('en-US');

export const plate: PlateSource = {
    title: 'Match Play and Bonus Pins',
    body: `In round-robin match play, each game is also a head-to-head match, commonly worth 30 bonus pins for a win and 15 for a
        tie. The columns show two example bowlers after eight games. Bowler A knocked down 1,680 pins and won three matches, for
        1,770. Bowler B knocked down 60 fewer but won six, and leads with 1,800.

        Only the blue part of each column was bowled. A averaged 210 and B 202.5, while dividing B's standings total by eight
        would suggest 225. Bonus pins decide places in the event and stay out of an average. Plus-and-minus figures posted during
        match play usually include them, which is why those numbers climb so much faster than in qualifying.`,
    description: `Two stacked columns. Bowler A has 1,680 pins and three 30-pin blocks for 1,770; bowler B has 1,620 pins and six
        blocks for 1,800.`,
    related: ['over-and-under', 'stepladder-finals', 'league-average'],
    figure: (
        <Columns
            axis={{
                domain: [FLOOR, 1840],
                ticks: [1500, 1600, 1700, 1800],
                format,
                title: `Total for eight games (scale starts at ${format(FLOOR)})`,
            }}
            groups={BOWLERS.map(({ name, pins, wins }) => {
                const total = pins + wins * BONUS;
                const parts = [
                    { from: FLOOR, to: pins, text: `${format(pins)} pins`, color: INK.sky },
                    ...cells({ from: pins, to: total, text: `win +${BONUS}` }, BONUS),
                ];
                return { name, note: `${wins} wins, average ${pins / 8}`, columns: [{ total: format(total), parts }] };
            })}
        />
    ),
};
