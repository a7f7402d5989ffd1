import { Timeline } from '../../figures/timeline';
import { INK } from '../../kit';
import type { PlateSource } from '../../plate';

const STAGES = ['Before', 'Game 1', 'Game 2', 'Game 3', 'After'];
const ALLOWED = { text: 'allowed', color: INK.mint };
const BARRED = [
    { name: 'Abrasive', text: 'barred' },
    { name: 'Cleaner', text: 'only with an official’s consent' },
];

export const plate: PlateSource = {
    title: 'Sanding and Cleaning in Competition',
    body: `The dividing moment is the first ball that counts for score. Before it, a ball may be sanded, polished or cleaned,
        provided any sanding or polishing treats the whole surface alike. From then until the competition ends, USBC rules as of
        2025-26 keep abrasives, liquids, markers, rosin and powder off the cover. Only the dry towel's bar runs unbroken.

        The breaks between games are inside the barred stretch, which often surprises league bowlers. A ball treated during it is
        out for the rest of that competition. There is one exception: a stubborn mark may be removed with an approved cleaner if
        an official agrees first. Liquid cleaner was permitted during play until August 2019, so older advice may say otherwise,
        and an event can add limits of its own.`,
    description: `A timeline of before, three games and after. Bars for abrasives and liquid cleaner are barred from the first
        ball for score to the end of play; the dry towel's bar runs throughout.`,
    related: ['wiping-and-cleaning', 'sanding-sides', 'cover-hardness'],
    figure: (
        <Timeline
            axis={{
                domain: [0, 5],
                ticks: STAGES.map((_, stage) => stage + 0.5),
                format: (tick) => STAGES[Math.floor(tick)] ?? '',
                title: 'USBC rules as of 2025-26',
            }}
            milestones={[
                { at: 1, row: 1, text: 'First ball', note: 'for score' },
                { at: 4, row: 1, text: 'Last ball', note: 'of the competition' },
            ]}
            rows={[
                ...BARRED.map(({ name, text }) => ({
                    name,
                    parts: [
                        { from: 0, to: 1, ...ALLOWED },
                        { from: 1, to: 4, text, color: INK.coral },
                        { from: 4, to: 5, ...ALLOWED },
                    ],
                })),
                { name: 'Dry towel', parts: [{ from: 0, to: 5, ...ALLOWED, text: 'allowed throughout' }] },
            ]}
        />
    ),
};
