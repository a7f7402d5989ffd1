import { CoverWedge } from '../../figures/ballSection';
import { Comparison, INK, shift } from '../../kit';
import type { PlateSource } from '../../plate';

const STAGES = [
    { name: 'New', note: 'Pores are open', color: INK.sky, oiledRows: 0 },
    { name: 'Soaked', note: 'Oil fills\nthe cover', oiledRows: 4 },
    { name: 'Warmed', note: 'Oil comes back\nto the surface', color: INK.coral, oiledRows: 1, warmed: true },
];

export const plate: PlateSource = {
    title: 'Oil Soak and Extraction',
    body: `A reactive cover is porous, and it draws lane oil in from the surface. The three slices exaggerate those pores: empty
        when new, filled after many games, and giving oil back as droplets under gentle, controlled warmth. A soaked cover tends
        to grip less, and a towel reaches only what is still on the outside.

        Extraction is often suggested at about 60 to 80 games, though advice ranges from 30 to 100, or simply once a season. It
        does nothing for a worn finish, which is a separate cause of lost hook, and plastic covers absorb no oil to remove.
        Warmth is also the risk. Uneven or uncontrolled heat swells the cover and core unequally and can crack a ball, and
        no one temperature is established as safe for all of them.`,
    description: `Three slices of ball: a new cover with empty pores, a darkened cover with oil in its pores, and a warmed cover
        with droplets of oil leaving the surface.`,
    related: ['reactive-covers', 'wiping-and-cleaning', 'service-intervals', 'cracks-and-temperature'],
    figure: (
        <Comparison
            cases={STAGES}
            draw={({ oiledRows, warmed }, middle) => (
                <CoverWedge tip={shift(middle, 0, 110)} oiledRows={oiledRows} warmed={warmed} />
            )}
        />
    ),
};
