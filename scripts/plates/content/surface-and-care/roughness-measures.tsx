import { grooves, meanDepth, SurfaceProfile } from '../../figures/surfaceProfile';
import { Callout, Caption, Dimension, INK, Stroke } from '../../kit';
import type { PlateSource } from '../../plate';

const [PEAKS, SPACING] = [84, 72];
const COVER = grooves(190, SPACING);
const MEAN = meanDepth(COVER, 0, 5 * SPACING);
const RA = meanDepth((x) => Math.abs(COVER(x) - MEAN), 0, 5 * SPACING);
const MEAN_LINE = PEAKS + MEAN;

export const plate: PlateSource = {
    title: 'Groove Depth and Groove Spacing',
    body: `A laboratory describes a ball's surface by tracing its grooves and taking two measurements. Ra stands for depth. A mean
        line is drawn through the trace, and Ra is the average distance of the surface above or below that line, which makes it
        much smaller than the drop from a peak to a valley. RS is spacing, the average distance from one peak to the next.

        When USBC ranked 18 influences on ball motion in 2008, the top three all concerned the surface, ahead of every core
        number. That is why a few minutes of sanding can change a ball so much. Neither measure is a grit: grit belongs to the
        abrasive, and two covers finished with one pad can give different readings. The height of this trace is greatly
        exaggerated.`,
    description: `One magnified trace of peaks and valleys with a dashed mean line. A short upright dimension from the mean line
        is marked Ra, and the distance between two neighboring peaks is marked RS.`,
    related: ['grit-numbers', 'pad-versus-finish', 'dull-and-shiny'],
    figure: (
        <SurfaceProfile headroom={PEAKS - 6} strips={[{ trace: COVER }]}>
            {[SPACING, 2 * SPACING].map((x) => (
                <Stroke
                    key={x}
                    points={[
                        [x, 72],
                        [x, PEAKS + COVER(x)],
                    ]}
                    color={INK.mint}
                    dashed
                />
            ))}
            <Dimension from={[SPACING, 72]} to={[2 * SPACING, 72]} color={INK.mint} />
            <Caption at={[1.5 * SPACING, 34]} size={18} text="RS: spacing" note="from peak to peak" color={INK.mint} />
            <Stroke
                points={[
                    [6, MEAN_LINE],
                    [354, MEAN_LINE],
                ]}
                color={INK.text}
                dashed
            />
            <Stroke
                points={[
                    [6, MEAN_LINE - RA],
                    [354, MEAN_LINE - RA],
                ]}
                color={INK.amber}
            />
            <Stroke
                points={[
                    [3.5 * SPACING, MEAN_LINE - 2],
                    [3.5 * SPACING, MEAN_LINE - RA + 2],
                ]}
                color={INK.amber}
                width={1.6}
                arrow="both"
            />
            <Stroke
                points={[
                    [3.5 * SPACING, 78],
                    [3.5 * SPACING, MEAN_LINE - RA],
                ]}
                color={INK.amber}
                dashed
            />
            <Caption at={[3.5 * SPACING, 34]} size={18} text="Ra: depth" note={'average distance\nfrom the mean line'} />
            <Callout from={[3 * SPACING, MEAN_LINE]} to={[3 * SPACING, 286]} text="Mean line" color={INK.text} />
        </SurfaceProfile>
    ),
};
