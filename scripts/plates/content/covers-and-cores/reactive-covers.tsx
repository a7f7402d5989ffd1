import { Layer, level, OilyPores, sanded, SurfaceProfile } from '../../figures/surfaceProfile';
import { Callout, INK } from '../../kit';
import type { PlateSource } from '../../plate';

const COVER = sanded(1500, 1.2);

export const plate: PlateSource = {
    title: 'Reactive Resin Covers',
    body: `Reactive resin is full of microscopic pores. In the upper slice, oil picked up from the lane drains into them and
        leaves the peaks of the surface nearly bare. The lower slice is a cover without pores, such as plastic. There the oil
        stays on top as a film and comes between the ball and the lane.

        Keeping its own surface dry is a large part of why a reactive ball grips the back end harder than urethane or plastic
        does. It is also why the cover needs upkeep: the oil has only gone inside, and as it builds up the reaction tends to fade.
        Oil rings that seem to evaporate while the ball sits on the rack have really soaked in. The pores are drawn far larger
        than life.`,
    description: `Two magnified slices of cover. In the reactive one, oil has sunk down branching pores and the surface is bare;
        in the non-porous one, oil lies on top as a film.`,
    related: ['plastic-covers', 'urethane-covers', 'oil-extraction', 'solid-pearl-hybrid'],
    figure: (
        <SurfaceProfile
            headroom={62}
            strips={[
                {
                    name: 'Reactive',
                    note: 'porous',
                    trace: COVER,
                    detail: <OilyPores trace={COVER} mouths={[52, 112, 187, 247, 321]} />,
                },
                {
                    name: 'Plastic',
                    note: 'no pores',
                    trace: COVER,
                    detail: <Layer top={level(-8)} bottom={COVER} color={INK.sky} />,
                },
            ]}
        >
            <Callout from={[112, 79]} to={[128, 48]} text="Oil sinks in; peaks stay dry" color={INK.sky} />
            <Callout from={[112, 220]} to={[128, 200]} text="Oil lies on top" color={INK.sky} />
        </SurfaceProfile>
    ),
};
