import { Timeline } from '../../figures/timeline';
import { INK } from '../../kit';
import type { PlateSource } from '../../plate';

const [START, END] = [2018, 2027.5];
const AUGUST_2022 = 2022 + 7 / 12;
const RISES = [
    { name: 'New models', at: 2021 },
    { name: 'All production', at: AUGUST_2022 },
];

export const plate: PlateSource = {
    title: 'Cover Hardness and Its Changing Limits',
    body: `Cover hardness is read on a durometer's D scale, where a higher number is harder, and USBC sets a minimum. That minimum
        was 72D through 2020. It rose to 73D for models approved from 2021, and for every ball made from August 2022. The bottom
        row is the newest step: since December 31, 2025, new performance balls that take more than 90 minutes to absorb oil,
        chiefly urethane, need 78D.

        Older approved models remain usable wherever a league or event allows them. From January 1, 2026, however, USBC's national
        events either bar slow-absorbing performance balls or require 78D, so one ball can be legal on league night and refused at
        a tournament. Many published guides still quote 72D. The event's own current rules settle the matter.`,
    description: `A timeline from 2018 to 2027. The minimum rises from 72D to 73D for new approvals in 2021 and for all production
        in August 2022, and to 78D for new slow-absorbing balls at the end of 2025.`,
    related: ['urethane-covers', 'ball-limits', 'surface-rule'],
    figure: (
        <Timeline
            axis={{ domain: [START, END], ticks: [2019, 2021, 2023, 2025, 2027], title: 'Minimum hardness, by year' }}
            milestones={[
                { at: 2021, row: 0, text: 'Jan', note: '2021' },
                { at: AUGUST_2022, row: 1, text: 'Aug', note: '2022' },
                { at: 2026, row: 2, text: 'Dec 31', note: '2025' },
            ]}
            rows={[
                ...RISES.map(({ name, at }) => ({
                    name,
                    parts: [
                        { from: START, to: at, text: '72D', color: INK.rule },
                        { from: at, to: END, text: '73D', color: INK.sky },
                    ],
                })),
                {
                    name: 'New slow-absorbing performance balls',
                    parts: [
                        { from: START, to: 2026, text: 'same limits as above', color: INK.rule },
                        { from: 2026, to: END, text: '78D' },
                    ],
                },
            ]}
        />
    ),
};
