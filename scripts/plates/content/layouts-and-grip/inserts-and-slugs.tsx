import { LinedHole, THUMB } from '../../figures/gripSection';
import { Comparison, INK } from '../../kit';
import type { PlateSource } from '../../plate';

const FITTINGS = [
    { name: 'Insert', note: 'A soft liner\nfor a finger', color: INK.mint, hole: { width: 0.75, depth: 1.4 }, wall: 0.16 },
    { name: 'Slug', note: 'A plug, drilled\nfor the thumb', color: INK.amber, hole: THUMB, wall: 0.22 },
    { name: 'Sleeve', note: 'Lifts out of\na fixed socket', color: INK.lilac, hole: THUMB, wall: 0.14, removable: true },
];

export const plate: PlateSource = {
    title: 'Finger Inserts and Thumb Slugs',
    body: `In many balls the hand never touches the drilled material. The holes are cut oversize and lined. A finger insert is a
        soft tube glued into its hole. A thumb slug goes in as a solid cylinder and is then drilled to size, giving one smooth
        wall in place of layers of cover and filler. A removable sleeve locks into a fixed socket, so that one thumb fit can
        move from ball to ball or be swapped for another size.

        These parts age separately from the ball. Inserts wear and loosen, and are commonly replaced about every 60 games; slugs
        tend to last much longer. A grip can therefore feel different although span and pitch are just as they were drilled.
        Replacing a liner like for like is not a redrill and leaves the layout unchanged.`,
    description: `Three cutaway holes: one lined with a soft finger insert, one with a thick drilled thumb slug, and one with a
        thumb sleeve lifted partway out of its socket.`,
    related: ['span-measurement', 'thumb-tape', 'service-intervals'],
    figure: (
        <Comparison
            cases={FITTINGS}
            draw={({ hole, wall, color, removable }, [x]) => (
                <LinedHole mouth={[x, 84]} hole={hole} wall={wall} color={color} removable={removable} />
            )}
        />
    ),
};
