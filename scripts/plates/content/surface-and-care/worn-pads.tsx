import { sanded, SandingPad, SurfaceProfile } from '../../figures/surfaceProfile';
import { Label } from '../../kit';
import type { PlateSource } from '../../plate';

const GRAINS = sanded(500, 1.2);

export const plate: PlateSource = {
    title: 'Worn Pads Cut Finer',
    body: `The number printed on a pad describes it when new. In the upper slice its grains are sharp and stand well clear of the
        backing, so they cut deep scratches. In the lower one the same pad has been used for a while. The points have broken off,
        and sanding dust, drawn in pink, has packed the spaces between them. What still sticks out can make only shallow marks.

        A worn pad therefore tends to act like a higher grit, and the ball skids farther than the label would suggest. The drift
        is gradual and easy to blame on the lanes or an aging cover, since nothing in the routine has changed. There is no
        dependable chart for it: a tired 1000 pad is finer than it was, but no stand-in for a fresh 2000.`,
    description: `Two pads above the surfaces they sand. Sharp grains hang over deep scratches; blunt grains with dust packed
        between them hang over shallow ones.`,
    related: ['pad-versus-finish', 'grit-numbers', 'refresh-or-resurface'],
    figure: (
        <SurfaceProfile
            headroom={88}
            strips={[
                { name: 'New pad', note: 'sharp grains', trace: GRAINS, detail: <SandingPad grains={GRAINS} /> },
                {
                    name: 'Same pad, worn',
                    note: 'blunt grains, clogged with dust',
                    trace: sanded(2000),
                    detail: <SandingPad grains={GRAINS} worn />,
                },
            ]}
        >
            <Label at={[180, 144]} text="Deep scratches" size={14} bold />
            <Label at={[180, 290]} text="Shallow scratches, like a higher grit" size={14} bold />
        </SurfaceProfile>
    ),
};
