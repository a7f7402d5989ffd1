import { BallSection } from '../../figures/ballSection';
import { Callout, Comparison, INK, Label, shift } from '../../kit';
import type { PlateSource } from '../../plate';

const BALLS = [
    { name: 'Performance ball', note: 'A large, shaped core', color: INK.text, core: 'symmetric' },
    { name: 'Spare ball', note: 'A small, flat weight block', color: INK.text, core: 'block' },
] as const;

export const plate: PlateSource = {
    title: 'Inside a Bowling Ball',
    body: `Saw a performance ball in half and there are usually three materials. The cover is the outer shell, the only part
        that touches the lane and so the source of all the ball's friction. The core is the dense shape in the middle, which
        decides how the mass is spread and therefore how the ball revs up and flares. Filler takes up the space between, and its
        density brings a ball of fixed size to the weight on the label.

        A typical spare ball is simpler. In place of a sculpted core it has a small, flat weight block close to where the grip
        will go, offsetting the material that drilling removes. Construction varies, and some balls have no separate filler.
        However striking a core looks, it can do little unless the cover grips.`,
    description: `A performance ball cut open to show its cover, filler and large shaped core, beside a spare ball with only a
        small flat weight block.`,
    related: ['reactive-covers', 'plastic-covers', 'radius-of-gyration', 'core-symmetry'],
    figure: (
        <>
            <Comparison
                cases={BALLS}
                draw={({ core }, middle) => <BallSection centre={shift(middle, 0, 28)} radius={79} core={core} />}
            />
            <Callout from={[76, 81]} to={[62, 28]} text="Cover" note="friction" color={INK.sky} />
            <Callout from={[94, 112]} to={[104, 28]} text="Core" note={'spread\nof mass'} />
            <Label at={[56, 123]} text="Filler" size={12} bold />
            <Callout from={[253, 81]} to={[239, 28]} text="Cover" color={INK.sky} />
            <Callout from={[272, 102]} to={[286, 28]} text="Block" note={'offsets\nthe holes'} />
        </>
    ),
};
