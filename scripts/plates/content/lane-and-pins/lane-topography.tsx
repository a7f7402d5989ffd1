import { LaneSlope } from '../../figures/sideView';
import { Comparison, shift } from '../../kit';
import type { PlateSource } from '../../plate';

const SLOPES = [
    { shape: 'crown', name: 'Crown', note: 'Sheds the ball\ntoward a gutter' },
    { shape: 'depression', name: 'Depression', note: 'Gathers it\nto the middle' },
    { shape: 'tilt', name: 'Tilt', note: 'Draws it to\nthe low side' },
] as const;

export const plate: PlateSource = {
    title: 'Crowns, Depressions and Tilt',
    body: `A certified lane must be flat to within 0.040 inch, which leaves room for shapes that no eye can pick out. They are
        hugely exaggerated in these gutter-to-gutter sections. A crown is high in the middle and sheds the ball toward the nearer
        gutter. A depression gathers it toward the center. A tilt draws it the same way from anywhere on the lane.

        Legal slopes are enough to move a ball by whole boards, which is one reason two lanes with identical oil can play
        differently. Crowns and depressions treat both hands alike, but the tilt drawn here, low on the right, works against a
        right-hander's hook and with a left-hander's. One lane can change shape several times along its length, and ball reaction
        alone cannot separate slope from oil.`,
    description: `Three exaggerated lane sections, crowned, dished and tilted. An arrow shows the ball drawn downhill on each,
        and the height difference is marked 0.040 inch.`,
    related: ['lane-pair', 'wood-and-synthetic', 'lane-dimensions'],
    figure: (
        <Comparison stacked cases={SLOPES} draw={({ shape }, middle) => <LaneSlope at={shift(middle, -6, 27)} shape={shape} />} />
    ),
};
