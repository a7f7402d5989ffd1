import { Curve, Graph, Note, sample } from '../../figures/graph';
import { INK } from '../../kit';
import type { PlateSource } from '../../plate';

export const plate: PlateSource = {
    title: 'Lane Shine',
    body: `The lane is a mild abrasive, and every shot refinishes the ball a little. On a sanded ball it wears down the peaks
        until the track turns glossy, the effect known as lane shine. The amber curve drops fastest at the start, while the peaks
        are sharpest. A polished ball goes the other way, picking up scuffs that make it slightly rougher.

        Given enough play the two finishes drift toward each other, so balls that began far apart can come to react alike. The
        change can show within 7 to 14 games. The axes are unnumbered because no single settling grit has been established. The
        grit in a notebook dates from the last sanding, and it takes the count of games since then to say what the surface is like
        today.`,
    description: `Two curves of roughness against games. A sanded ball falls quickly and levels off, while a polished ball rises
        slightly toward it.`,
    related: ['track-wear', 'service-intervals', 'dull-and-shiny'],
    figure: (
        <Graph
            x={{ domain: [0, 10], ends: ['fresh', 'many'], title: 'Games since the finish was applied' }}
            y={{ domain: [0, 10], title: 'Roughness of the track' }}
        >
            <Curve points={sample((games) => 4 + 5.2 * Math.exp(-games / 2), 0, 10)} />
            <Curve points={sample((games) => 3.1 - 1.7 * Math.exp(-games / 3), 0, 10)} color={INK.sky} />
            <Note at={[1.3, 8]} side="right" size={16} text="Sanded ball" note="peaks wear smooth" />
            <Note at={[2.4, 1.2]} side="right" size={16} text="Polished ball" note="picks up scuffs" color={INK.sky} />
            <Note at={[9.9, 4.3]} side="aboveLeft" text="Finishes converge" color={INK.text} />
        </Graph>
    ),
};
