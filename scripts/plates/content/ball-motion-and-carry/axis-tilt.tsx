import { TiltedBall } from '../../figures/ballAxis';
import { Comparison, shift } from '../../kit';
import type { PlateSource } from '../../plate';

const TILTS = [0, 10, 30].map((tilt) => ({
    tilt,
    name: `${tilt}° tilt`,
    note: `Track ${(13.5 * (90 - tilt)) / 90} in\nover the surface`,
}));

export const plate: PlateSource = {
    title: 'Axis Tilt and Track Size',
    body: `Axis tilt is the angle by which the spin axis rises above level. With none, the ball rolls on its full girth, and the
        oil ring measures 13.5 inches from side to side over the surface. Raise the axis and the ball starts to resemble a top,
        touching the lane along a smaller circle: 12 inches at 10 degrees, 9 inches at 30. Each inch lost stands for about 6.7
        degrees, so the first ring reveals the tilt of either hand's release.

        More tilt tends to lengthen the skid. The measurement has to follow the curve of the ball, since a straight line across
        the ring could never exceed the ball's diameter. Tilt is also distinct from axis rotation, which is seen from overhead;
        two bowlers can share one and differ in the other.`,
    description: `Three balls seen at lane level with the axis raised 0, 10 and 30 degrees. Their track rings shrink from 13.5
        to 12 to 9 inches.`,
    related: ['axis-rotation', 'track-types', 'skid-hook-roll'],
    figure: (
        <Comparison stacked cases={TILTS} draw={({ tilt }, middle) => <TiltedBall centre={shift(middle, 10, -2)} tilt={tilt} />} />
    ),
};
