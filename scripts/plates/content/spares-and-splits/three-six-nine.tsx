import { SpareSystemPlan } from '../../figures/approachPlan';
import { Note } from '../../figures/lanePlan';
import type { PlateSource } from '../../plate';

export const plate: PlateSource = {
    title: 'The 3-6-9 Spare System',
    body: `This system turns one strike line into a set of spare lines by pivoting around the strike target. For a right-hander,
        the feet go three boards outside for the 2 pin or the 8 behind it, six for the 4 and nine for the 7. Each shoe matches
        the path of its color: the farther right the stance, the farther left the finish. The same steps inside cover the 3, 6
        and 10. A left-hander moves outside for the 3, 6 and 10 instead.

        The paths are schematic. One step is worth anywhere from 4.5 to 9 boards at the pins, depending on the walk, and each
        line crosses different oil. A single pin's wide window absorbs much of that error. For spares on their own side, many
        bowlers count from their corner-pin stance instead.`,
    description: `Four stances three boards apart send four paths through one target. They end at the pocket and at the 2, 4 and
        7 pins.`,
    related: ['two-four-six', 'key-pin', 'feet-only-move', 'single-pin-window'],
    figure: (
        <SpareSystemPlan feetStep={-3} targetStep={0}>
            <Note at={[16, 15]} text="One target" tone="plain" />
            <Note at={[15.5, -4]} text="Four stances" note="3 boards apart" tone="plain" bare />
        </SpareSystemPlan>
    ),
};
