import { BallPath, hooking, Note, on } from '../../figures/lanePlan';
import { OilMap } from '../../figures/oilMap';
import type { PlateSource } from '../../plate';

const ARC = hooking({ laydown: 15, target: 13.3, bendFeet: 25, breakFeet: 35, rollFeet: 58 });
const FLIP = hooking({ laydown: 15, target: 12.4, bendFeet: 42, breakFeet: 45, rollFeet: 52 });

export const plate: PlateSource = {
    title: 'Smooth Arc Versus Skid-Flip',
    body: `Two balls can start on one board and end in one pocket by quite different routes. The blue example begins bending at
        25 ft and spreads its turn over most of the remaining lane, a shape called an arc. The orange one holds its launch line
        to 42 ft, gets farther outside, and then changes direction within a few yards. That is skid-flip. Left-handed versions
        are mirror images.

        The eye notices sudden turns, so the flip usually gets called the bigger hook. Yet the arcing ball was the one gripping
        while still in the oil, and the flipping ball slid until it reached dry boards. On heavier oil the quiet-looking ball may
        well hook more. Shape also depends on release and pattern, so it is never a property of the ball alone.`,
    description: `Two paths from the same laydown to the pocket. One bends gently from 25 ft; the other runs straight to 42 ft,
        past the end of the oil, and turns sharply.`,
    related: ['skid-hook-roll', 'dull-and-shiny', 'solid-pearl-hybrid'],
    figure: (
        <OilMap boards={[1, 27]} distances={[0, 25, 42, 60]}>
            <BallPath line={ARC} tone="blue" />
            <BallPath line={FLIP} />
            <Note at={on(FLIP, 42)} text="Skid-flip" note={'straight to 42 ft,\nthen a hard turn'} />
            <Note at={on(ARC, 25)} text="Smooth arc" note={'bends gently\nfrom 25 ft'} tone="blue" />
            <Note at={on(ARC, 0)} text="Same laydown" tone="plain" drop={-12} />
        </OilMap>
    ),
};
