import { cutDown, Layer, nicked, sanded, SurfaceProfile } from '../../figures/surfaceProfile';
import { Callout, INK, Label, Stroke } from '../../kit';
import type { PlateSource } from '../../plate';

const WORN = nicked(cutDown(sanded(500, 1.1), 13), [
    { x: 66, depth: 98 },
    { x: 231, depth: 124 },
    { x: 297, depth: 84 },
]);

export const plate: PlateSource = {
    title: 'Refresh Versus Full Resurface',
    body: `The two jobs differ in how much cover comes off. This slice shows a worn track, with flattened peaks and a few deep
        nicks. A refresh sands only to the upper line. That is enough to cut new texture and bring back much of the earlier
        reaction, but the nicks are still there afterward.

        A full resurface goes to the lower line, beneath the damage. It starts with a coarse abrasive, often near 360, and then
        works up through finer ones to the chosen finish. Care guides suggest a refresh about every 30 games and a resurface about
        every 60, though they vary widely. Both jobs can end on the same grit, so the final number does not tell which was done.
        Neither is meant to draw out oil that has soaked deeper in.`,
    description: `A magnified worn surface with three deep nicks. A shallow dashed line through the peaks is labeled refresh; a
        deep one below the nicks is labeled resurface.`,
    related: ['service-intervals', 'track-wear', 'pad-sequence', 'sanding-sides'],
    figure: (
        <SurfaceProfile
            headroom={88}
            strips={[{ trace: WORN, detail: <Layer top={WORN} bottom={cutDown(WORN, 23)} color={INK.mint} /> }]}
        >
            <Stroke
                points={[
                    [7, 117],
                    [353, 117],
                ]}
                color={INK.mint}
                width={2}
                dashed
            />
            <Callout
                from={[32, 108]}
                to={[32, 36]}
                text="Refresh"
                note={'a shallow cut through the peaks;\nnew texture, same nicks'}
                color={INK.mint}
            />
            <Callout from={[297, 150]} to={[297, 76]} text="Nick" color={INK.text} />
            <Stroke
                points={[
                    [7, 230],
                    [353, 230],
                ]}
                color={INK.amber}
                width={2}
                dashed
            />
            <Stroke
                points={[
                    [180, 128],
                    [180, 226],
                ]}
                color={INK.amber}
                width={2}
                arrow="end"
            />
            <Label at={[180, 252]} text="Resurface" size={18} bold />
            <Label at={[180, 273]} text={'a deep cut under the nicks, then\nthe finish is rebuilt from coarse'} />
        </SurfaceProfile>
    ),
};
