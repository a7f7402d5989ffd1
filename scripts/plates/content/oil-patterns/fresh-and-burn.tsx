import { cells } from '../../figures/bars';
import { Timeline } from '../../figures/timeline';
import { INK } from '../../kit';
import type { PlateSource } from '../../plate';

const GAMES = cells({ from: 0.5, to: 12.5, color: INK.sky });

export const plate: PlateSource = {
    title: 'Fresh Squads and Burn Squads',
    body: `Two squads can bowl the same pattern on the same day and face quite different lanes. In this example the machine runs
        before squad A, which bowls games 1 to 4 on fresh oil. Squad B follows for games 5 to 8 with no oiling in between; bowlers
        call that the burn. The lanes are then oiled again, and squad C starts fresh.

        The top row sketches the oil remaining where most balls roll. Squad B's first shot meets what squad A's last one left,
        which usually means earlier hook. How much earlier depends on who played where, so the left side may be barely touched
        after a mostly right-handed squad. A pattern sheet is true only at the first ball, and scores on it compare fairly only
        when the play and time since oiling are known.`,
    description: `A timeline of twelve games. Oil in the track steps down through squads A and B, then returns to full when the
        lanes are oiled again for squad C.`,
    related: ['oil-breakdown', 'carrydown', 'pattern-sheet', 'left-right-traffic'],
    figure: (
        <Timeline
            axis={{ domain: [0.5, 12.5], ticks: GAMES.map((_, game) => game + 1), title: 'Games bowled on the pair' }}
            milestones={[
                { at: 0.5, row: -0.55, text: 'Oiled', note: 'matches the sheet', align: 'start' },
                { at: 8.5, row: 2, text: 'Oiled again', note: 'matches it again', align: 'start' },
            ]}
            rows={[
                { name: 'Oil left in the track', parts: GAMES.map((part, game) => ({ ...part, fullness: 0.85 ** (game % 8) })) },
                {
                    name: 'Fresh',
                    parts: [
                        { from: 0.5, to: 4.5, text: 'Squad A', color: INK.mint },
                        { from: 8.5, to: 12.5, text: 'Squad C', color: INK.mint },
                    ],
                },
                { name: 'Burn', parts: [{ from: 4.5, to: 8.5, text: 'Squad B' }] },
            ]}
        />
    ),
};
