import { BallSection, Diameter, drill } from '../../figures/ballSection';
import { FINGER, THUMB } from '../../figures/gripSection';
import { Comparison, INK, Label, shift } from '../../kit';
import type { PlateSource } from '../../plate';

const PIN_DEGREES = 160;
const HOLES = [
    { ...FINGER, depth: 2.3, degrees: 134 },
    { ...THUMB, depth: 3, degrees: 52 },
];
const STATES = [
    { name: 'Undrilled', note: 'The published numbers', holes: [], highAxis: PIN_DEGREES - 90 },
    { name: 'Drilled', note: 'The high-RG axis shifts\ntoward the thumb', holes: HOLES, highAxis: 55 },
];

export const plate: PlateSource = {
    title: 'What Drilling Does to a Core',
    body: `The RG and differential on a specification sheet are measured before any holes exist. Drilling takes mass out of the
        cover, the filler and often the core itself, and it takes it all from one side. On the left, an undrilled symmetric ball
        has the same high RG about every axis through its waist. On the right, the holes have bitten into the core and singled out
        one of them, which tends to lie toward the thumb hole, usually the largest and deepest.

        A drilled ball thus tends to be at least slightly asymmetric, whichever hand it fits. How far the numbers move depends on
        the size, depth and position of the holes; the shift drawn here is only an illustration. Published figures remain a fair
        way to compare models, without being an exact account of the ball in the bag.`,
    description: `The same cutaway ball undrilled and drilled. Finger and thumb holes bite into the core, and the high-RG axis
        swings toward the thumb hole.`,
    related: ['core-symmetry', 'intermediate-differential', 'total-differential', 'plug-and-redrill'],
    figure: (
        <>
            <Comparison
                cases={STATES}
                draw={({ holes, highAxis }, middle) => {
                    const ball = { centre: shift(middle, 0, 14), radius: 78 };
                    return (
                        <>
                            <BallSection
                                {...ball}
                                core="symmetric"
                                pinDegrees={PIN_DEGREES}
                                bores={holes.map((hole) => drill(ball, hole))}
                            />
                            <Diameter {...ball} degrees={PIN_DEGREES - 90} color={INK.text} width={1} dashed />
                            <Diameter {...ball} degrees={highAxis} color={INK.lilac} width={2.6} />
                        </>
                    );
                }}
            />
            <Label at={[120, 42]} text="High-RG axis" size={14} color={INK.lilac} bold />
            <Label at={[212, 62]} text="Fingers" />
            <Label at={[328, 54]} text="Thumb" />
        </>
    ),
};
