import { BallSection } from '../../figures/ballSection';
import { Comparison, Label, shift } from '../../kit';
import type { PlateSource } from '../../plate';

const WEIGHTS = [
    { pounds: 15, name: 'Shaped core', note: 'The advertised RG\nand differential', core: 'asymmetric' },
    { pounds: 12, name: 'Simpler core', note: 'Same name and size,\nother numbers', core: 'simple' },
] as const;

export const plate: PlateSource = {
    title: 'Core Numbers Change With Weight',
    body: `A lighter ball is no smaller, so the missing pounds have to come out of its insides. A maker can thin the filler or
        the core only so far before the design stops working, and below some weight the shaped core is often replaced. The
        imaginary model here has its sculpted core at 15 pounds and a plain one at 12, under the same cover and the same name.

        Even where the shape is kept, a change of densities shifts RG and differential, and not always in the same direction.
        The figures in an advertisement usually belong to a single weight, while the full specification lists each one
        separately. Two bowlers who own the same model in different weights may therefore have cores that behave differently,
        although their covers grip the lane alike.`,
    description: `Two cutaway balls of equal size: a 15 pound ball with a large shaped core and a 12 pound ball of the same
        model with a small plain core.`,
    related: ['radius-of-gyration', 'total-differential', 'weight-and-speed'],
    figure: (
        <Comparison
            cases={WEIGHTS}
            draw={({ pounds, core }, middle) => (
                <>
                    <Label at={shift(middle, 0, -86)} text={`${pounds} lb`} size={28} bold />
                    <BallSection centre={shift(middle, 0, 24)} radius={79} core={core} />
                </>
            )}
        />
    ),
};
