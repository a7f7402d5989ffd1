import { BallSection } from '../../figures/ballSection';
import { alongGrip, SpanArc } from '../../figures/gripSection';
import { Comparison, INK, Label, shift, Stroke } from '../../kit';
import type { PlateSource } from '../../plate';

const GRIPS = [
    { name: 'Conventional', note: 'Fingers in to the\nsecond joint', span: 3.3, depth: 2.1, text: 'Shorter span' },
    { name: 'Fingertip', note: 'Fingers in to the\nfirst joint', span: 4.4, depth: 1.1, text: 'Longer span' },
];

export const plate: PlateSource = {
    title: 'Fingertip and Conventional Grips',
    body: `The two common grips differ in how far the fingers go in. A conventional grip takes them to the second joint, so the
        holes are deep and sit fairly close to the thumb. A fingertip grip takes them only to the first joint. More of each
        finger then lies on the outside of the ball, and the span grows by about that length. The thumb goes fully in with both.

        Conventional drilling is what house balls have, and it tends to feel more secure. Fingertip drilling tends to keep the
        fingers in the ball longer after the thumb has left, which makes revolutions easier to produce. The sections are
        examples and hold for either hand. Since the same hand needs a different span for each grip, measurements taken for one
        cannot be carried over to the other.`,
    description: `Two cutaway grips. The conventional one has a shorter span and a finger hole to the second joint; the
        fingertip one has a longer span and a hole to the first joint.`,
    related: ['span-measurement', 'inserts-and-slugs', 'rev-rate'],
    figure: (
        <Comparison
            stacked
            cases={GRIPS}
            draw={({ span, depth, text }, middle) => {
                const ball = { centre: shift(middle, 0, 76), radius: 110 };
                const { thumb, finger } = alongGrip(ball, span, depth);
                return (
                    <>
                        <BallSection {...ball} bores={[thumb, finger]} />
                        <Stroke
                            points={[finger.at(0, 0.05), finger.at(0, depth - 0.1)]}
                            color={INK.amber}
                            width={2.6}
                            arrow="end"
                        />
                        <SpanArc {...ball} thumb={thumb} finger={finger} lift={9} text={text} color={INK.sky} />
                        <Label at={thumb.at(0, -0.5)} text="Thumb" size={12} align="end" />
                        <Label at={finger.at(0, -0.5)} text="Finger" size={12} align="start" />
                    </>
                );
            }}
        />
    ),
};
