import { Bars, cells } from '../../figures/bars';
import { INK } from '../../kit';
import type { PlateSource } from '../../plate';

const [SHOTS, POCKET, STRIKES] = [36, 27, 18];
const percent = (part: number, whole: number): string => `${Math.round((100 * part) / whole)}%`;

export const plate: PlateSource = {
    title: 'Pocket Percentage and Carry Percentage',
    body: `A strike usually takes two successes: the ball has to reach the pocket, and the hit has to carry all ten. The example
        counts 36 first balls. Of those, 27 found the pocket, a pocket percentage of 75. Of the 27, 18 struck, a carry percentage
        of 67. Carry is figured from pocket hits alone, so the two rates multiply to the 50 percent of first balls that were
        pocket strikes.

        Each step lost nine shots, for different reasons. The first nine concern the line or accuracy, and the second nine concern
        how the ball went through the pins. The pocket is the 1-3 for a right-hander and the 1-2 for a left-hander, so a Brooklyn
        strike counts here as a miss. What qualifies as a pocket hit is a judgment, so different bowlers' figures compare
        poorly.`,
    description: `Three nested rows of cells: 36 first balls, the 27 that hit the pocket for 75 percent, and the 18 of those that
        struck for 67 percent carry.`,
    related: ['strike-percentage', 'pocket-board', 'entry-angle', 'flat-ten'],
    figure: (
        <Bars
            axis={{ domain: [0, SHOTS] }}
            rows={[
                { name: `${SHOTS} first balls`, parts: cells({ from: 0, to: SHOTS, color: INK.muted }) },
                {
                    name: `${POCKET} of ${SHOTS} hit the pocket`,
                    value: `${percent(POCKET, SHOTS)} pocket`,
                    parts: [
                        ...cells({ from: 0, to: POCKET, color: INK.sky }),
                        { from: POCKET, to: SHOTS, text: `${SHOTS - POCKET} missed it`, color: INK.rule },
                    ],
                },
                {
                    name: `${STRIKES} of those ${POCKET} struck`,
                    value: `${percent(STRIKES, POCKET)} carry`,
                    parts: [
                        ...cells({ from: 0, to: STRIKES }),
                        { from: STRIKES, to: POCKET, text: `${POCKET - STRIKES} left pins`, color: INK.rule },
                    ],
                },
            ]}
        />
    ),
};
