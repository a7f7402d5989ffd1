import { Bars, cells } from '../../figures/bars';
import { INK } from '../../kit';
import type { PlateSource } from '../../plate';

const GAMES_A_WEEK = 3;
const REPEATED = [
    { name: 'Touch-up', every: 10, color: INK.sky },
    { name: 'Refresh', every: 30, color: INK.mint },
];

export const plate: PlateSource = {
    title: 'Typical Service Intervals',
    body: `A ball wears by the game, so care guides count games and ignore the calendar. Typical advice is a light touch-up of the
        surface about every 10 games and a fuller refresh about every 30. The heavy work falls in the amber band: a resurface near
        60 games and oil extraction often at 60 to 80.

        The second line of the scale turns games into weeks for one three-game league, where 60 games takes 20 weeks. At 12 games
        a week the same point arrives in 5. Practice counts, and a ball that stays in the bag adds nothing. None of this is a
        rule. Makers differ enough that resurfacing advice runs from 30 to 80 games, and extraction from 30 to 100 or simply once
        a season.`,
    description: `A timeline from 0 to 90 games, also marked in weeks at three games a week. Touch-ups fall every 10 games,
        refreshes every 30, and a band for resurfacing and oil extraction spans 50 to 80.`,
    related: ['refresh-or-resurface', 'oil-extraction', 'lane-shine'],
    figure: (
        <Bars
            heading="Weeks are for one league, three games a week"
            axis={{
                domain: [0, 97],
                ticks: [0, 30, 60, 90],
                format: (games) => (games ? `${games} games\n${games / GAMES_A_WEEK} weeks` : '0'),
            }}
            rows={[
                ...REPEATED.map(({ name, every, color }) => ({
                    name,
                    value: `about every ${every} games`,
                    parts: cells({ from: 0, to: 90 }, every).map(({ to }) => ({ from: to - 1.5, to: to + 1.5, color })),
                })),
                {
                    name: 'Resurface and oil extraction',
                    value: 'varies most',
                    parts: [{ from: 50, to: 80, text: 'about 50 to 80' }],
                },
            ]}
        />
    ),
};
