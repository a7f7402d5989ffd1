import { cutDown, sanded, SurfaceProfile } from '../../figures/surfaceProfile';
import { Label } from '../../kit';
import type { PlateSource } from '../../plate';

const COARSE = sanded(500, 2.2);
const FINE = sanded(4000);

export const plate: PlateSource = {
    title: 'Same Last Pad, Different Surface',
    body: `Both example surfaces would be logged as 4000 if only the last pad were written down. Each began with the same 500-grit
        ridges, drawn as shadows. The upper one went through 500, 1000, 2000 and 4000. Each pad removed the scratches of the one
        before, and the result is fine and even. The lower one jumped from 500 straight to 4000. A pad that fine takes off very
        little, so it smoothed the tops and left the coarse grooves between them.

        The second ball tends to have more traction in oil and to start its hook sooner. Skipping is often done on purpose for
        just that reason, and neither finish is the correct one. They are simply different, which means a finish can be repeated
        only from a record of the whole sequence.`,
    description: `Two magnified surfaces. Sanding with 500, 1000, 2000 and 4000 leaves a fine, even trace; going from 500 straight
        to 4000 leaves deep grooves between smoothed tops.`,
    related: ['grit-numbers', 'polish-and-compound', 'pad-versus-finish'],
    figure: (
        <SurfaceProfile
            headroom={38}
            strips={[
                { name: '500, 1000, 2000, 4000', note: 'every step', trace: cutDown(COARSE, 70, FINE), before: COARSE },
                { name: '500, 4000', note: 'two steps skipped', trace: cutDown(COARSE, 30, FINE), before: COARSE },
            ]}
        >
            <Label at={[180, 139]} text="Coarse grooves sanded away" size={14} bold />
            <Label at={[180, 296]} text="Smooth tops, deep grooves between" size={14} bold />
        </SurfaceProfile>
    ),
};
