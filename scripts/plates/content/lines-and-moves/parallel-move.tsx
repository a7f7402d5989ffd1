import { MovePlan } from '../../figures/lanePlan';
import { OilFilm } from '../../figures/oilMap';
import type { PlateSource } from '../../plate';

export const plate: PlateSource = {
    title: 'The Parallel Move',
    body: `When feet and target move by the same amount in the same direction, the line slides sideways without turning. The
        example is a 2-and-2 move inside, and the gap is two boards wherever it is measured: in the stance, at the arrows, at 42
        ft and at the pins. It is the one move whose arithmetic does not depend on how the bowler walks.

        Geometry alone would leave a former pocket shot two boards high. Whether it does depends on the oil under the new path.
        On the house pattern shaded here, the inside line sits nearer the heavy middle, where a ball tends to hook less, and the
        same holds from the left side. On a flat pattern there is little such change, and more of the shift reaches the pins.`,
    description: `Two parallel straight lines over house-pattern shading, two boards apart in the stance, at the arrows, at 42 ft
        and at the pins.`,
    related: ['two-and-one-move', 'target-only-move', 'house-pattern'],
    figure: <MovePlan move={[2, 2]} readings={[15, 42, 60]} stressed={[42]} surface={<OilFilm />} />,
};
