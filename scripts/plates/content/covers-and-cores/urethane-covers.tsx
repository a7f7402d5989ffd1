import { BallPath, hooking, Note, on } from '../../figures/lanePlan';
import { OilMap } from '../../figures/oilMap';
import type { PlateSource } from '../../plate';

const URETHANE = hooking({ laydown: 11, target: 10, bendFeet: 19, breakFeet: 29, rollFeet: 57 });
const REACTIVE = hooking({ laydown: 11, target: 8.7, bendFeet: 34, breakFeet: 41, rollFeet: 51 });

export const plate: PlateSource = {
    title: 'Urethane Covers',
    body: `Urethane sits between plastic and reactive resin in friction, and it responds less abruptly where oil gives way to dry
        lane. On this 36 ft example pattern the urethane ball starts bending around the end of the heads and draws one shallow
        arc. The dashed reactive slides farther, needs more room outside and turns much harder. The calmer shape is why urethane
        often appears on short patterns, on both sides of the lane.

        The cover soaks up very little, so oil stays on its surface and tends to be carried down the lane, which everyone on the
        pair may notice. Early should not be confused with strong at the pins. Hardness rules for slow-absorbing balls tightened
        at the turn of 2026, and each league's or event's own rules decide which models are allowed.`,
    description: `On a 36 ft pattern, a solid urethane path bends early into a shallow arc. A dashed reactive path goes farther
        out and turns later and harder to the same pocket.`,
    related: ['cover-hardness', 'carrydown', 'short-patterns', 'reactive-covers'],
    figure: (
        <OilMap length={36} boards={[1, 27]} distances={[0, 20, 36, 60]}>
            <BallPath line={REACTIVE} dashed />
            <BallPath line={URETHANE} />
            <Note at={on(REACTIVE, 44)} text="Reactive" note={'turns later\nand harder'} tone="plain" />
            <Note at={on(URETHANE, 28)} text="Urethane" note={'starts early,\narcs gently'} />
        </OilMap>
    ),
};
