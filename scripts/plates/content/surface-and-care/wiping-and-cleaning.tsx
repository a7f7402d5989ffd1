import { grooves, Layer, level, OilyPores, SurfaceProfile } from '../../figures/surfaceProfile';
import { Callout, INK, Label, Stroke } from '../../kit';
import type { PlateSource } from '../../plate';

const COVER = grooves(72, 72);

export const plate: PlateSource = {
    title: 'What Wiping and Cleaning Each Remove',
    body: `What a ball collects ends up at three depths. A film of fresh oil lies on top, and a dry towel between shots lifts most
        of it. Below that, old oil and dirt pack into the grooves, where a towel passes over them; this is the layer that liquid
        cleaner loosens after bowling. Deepest is the oil that a reactive cover has absorbed. Neither reaches it, and drawing it
        out is a separate job called extraction.

        A ball often hooks more once it is clean, which can look like a change of grit. Cleaning has only uncovered the texture
        that was still there. Peaks that have worn flat stay flat until the ball is sanded. Under USBC rules as of 2025-26,
        liquids are barred once scoring starts, while the dry towel is allowed.`,
    description: `A magnified slice with three layers: an oil film on top that a dry towel removes, grime in the grooves that
        cleaner removes, and oil in pores below that neither reaches.`,
    related: ['oil-extraction', 'surface-rule', 'reactive-covers', 'refresh-or-resurface'],
    figure: (
        <SurfaceProfile
            headroom={104}
            strips={[
                {
                    trace: COVER,
                    detail: (
                        <>
                            <OilyPores trace={COVER} mouths={[36, 108, 180, 252, 324]} />
                            <Layer top={level(-12)} bottom={COVER} color={INK.sky} />
                            <Layer top={(x) => Math.min(COVER(x), 20)} bottom={COVER} color={INK.amber} />
                        </>
                    ),
                },
            ]}
        >
            <Callout from={[26, 104]} to={[26, 36]} text="Dry towel" note={'lifts the film\nof oil on top'} color={INK.sky} />
            <Callout from={[180, 144]} to={[180, 36]} text="Liquid cleaner" note={'loosens the grime\nin the grooves'} />
            <Stroke
                points={[
                    [180, 260],
                    [180, 240],
                ]}
                color={INK.text}
                arrow="end"
            />
            <Label at={[180, 274]} text="Neither" size={16} bold />
            <Label at={[180, 294]} text="reaches oil absorbed into the cover" />
        </SurfaceProfile>
    ),
};
