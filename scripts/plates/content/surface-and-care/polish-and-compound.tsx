import { cutDown, rounded, sanded, SurfaceProfile } from '../../figures/surfaceProfile';
import type { PlateSource } from '../../plate';

const BASE = sanded(500, 1.6);

export const plate: PlateSource = {
    title: 'What Polish and Compound Do',
    body: `Compound and polish work on the tops of the scratches that sanding left. All three slices start from one sanded
        surface. Untreated, its peaks are sharp and bite early. Compound, a fine abrasive paste, tends to round them over. Polish
        takes them down further into flats that reflect light, so the ball shines and its hook is delayed.

        The valleys are in the same places in every slice. That remaining texture still meets the lane, and it is why polish over
        a coarse base tends to hook sooner than the same polish over a fine one, although the two balls can look alike on the
        rack. The word polished is therefore half a description. The other half is the grit underneath.`,
    description: `The same magnified surface three times: sanded with sharp peaks, after compound with rounded peaks, and after
        polish with flat tops. The valleys remain in all three.`,
    related: ['dull-and-shiny', 'pad-sequence', 'lane-shine'],
    figure: (
        <SurfaceProfile
            headroom={34}
            strips={[
                { name: 'Sanded', note: 'sharp peaks', trace: BASE },
                { name: 'After compound', note: 'peaks rounded', trace: rounded(BASE), before: BASE },
                { name: 'After polish', note: 'peaks flat, valleys remain', trace: cutDown(BASE, 24), before: BASE },
            ]}
        />
    ),
};
