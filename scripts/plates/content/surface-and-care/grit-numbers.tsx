import { sanded, SurfaceProfile } from '../../figures/surfaceProfile';
import type { PlateSource } from '../../plate';

const PADS = [
    { grit: 500, note: 'coarse, hooks soonest' },
    { grit: 1000, note: 'medium' },
    { grit: 2000, note: 'fine' },
    { grit: 4000, note: 'very fine, skids farthest' },
];

export const plate: PlateSource = {
    title: 'What a Grit Number Means',
    body: `Grit numbers run backward from what they do: the lower the number, the larger the abrasive particles and the deeper the
        scratches. The four magnified slices go from 500, whose tall ridges reach through oil and start the hook sooner, to 4000,
        which is nearly smooth and skids farther.

        Each slice doubles the number of the one above, and that is the fair way to size a step. Particles measure about 30
        microns at P500, 18 at P1000 and 10 at P2000. Going from 500 to 1000 doubles the grit, while 3500 to 4000 adds the same
        500 but only one seventh, a far smaller change. The number describes the pad. What it leaves on a ball also depends on
        time, pressure and wear.`,
    description: `Four magnified slices of cover labeled 500, 1000, 2000 and 4000 grit. The scratches become shallower and closer
        together from each to the next.`,
    related: ['dull-and-shiny', 'grit-scales', 'pad-versus-finish'],
    figure: <SurfaceProfile strips={PADS.map(({ grit, note }) => ({ name: `${grit} grit`, note, trace: sanded(grit) }))} />,
};
