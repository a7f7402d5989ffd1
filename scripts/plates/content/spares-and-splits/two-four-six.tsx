import { SpareSystemPlan } from '../../figures/approachPlan';
import { Note } from '../../figures/lanePlan';
import type { PlateSource } from '../../plate';

export const plate: PlateSource = {
    title: 'The 2-4-6 Spare System',
    body: `Here the stance never changes and the eyes do the work. Starting from the strike target, a right-hander looks two
        boards inside for the 2 pin, four for the 4 and six for the 7. With the example target of 16, those are boards 18, 20 and
        22. A left-hander takes the same steps inside for the 3, 6 and 10.

        The steps are smaller than in 3-6-9 because a board at the arrows moves the ball more than a board with the feet, about
        five to eight boards at the pins for each two-board step. They also run the other way, toward the pin, which is the usual
        mix-up between the two systems. The paths are schematic: these lines cross the heavy middle oil, where a hooking ball may
        finish short of them.`,
    description: `Four paths from one stance cross the arrows two boards apart and end at the pocket and at the 2, 4 and 7 pins.`,
    related: ['three-six-nine', 'target-only-move', 'key-pin'],
    figure: (
        <SpareSystemPlan feetStep={0} targetStep={2}>
            <Note at={[16, 15]} text="Four targets" note="16, 18, 20 and 22" tone="plain" />
            <Note at={[25, -4]} text="One stance" tone="plain" bare />
        </SpareSystemPlan>
    ),
};
