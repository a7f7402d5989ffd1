import { BallSection, pointsPerInch } from '../../figures/ballSection';
import { acrossFingers } from '../../figures/gripSection';
import { BALL_DIAMETER_INCHES, Comparison, Dimension, Disc, INK, Label, shift, Stroke } from '../../kit';
import type { PlateSource } from '../../plate';

const DRILLINGS = [
    { name: 'No side pitch', note: 'The holes run together\nunder the bridge', color: INK.sky, pitch: 0 },
    { name: 'Pitched apart', note: 'The axes pass left\nand right of center', color: INK.amber, pitch: 0.625 },
];

export const plate: PlateSource = {
    title: 'Lateral Pitch and the Bridge',
    body: `Lateral pitch aims a hole to the left or right of the ball's center. Partly it follows the hand, since fingers and
        thumbs seldom close in a perfectly straight line. For the fingers it also solves a problem of geometry. Two neighboring
        holes aimed at the center converge, as on the left, and the wall between them thins to nothing. Pitched apart, as on the
        right, their axes pass either side of the center and the wall survives.

        The top of that wall is the bridge, which warranties ask to be at least 1/4 inch wide. Both examples have that much, so
        the surface alone does not show what lies beneath. Left and right are directions on the ball: a fit mirrored for the
        other hand has its lateral pitches reversed.`,
    description: `Two sections across the finger holes, each with a quarter inch bridge. Holes aimed at the ball's center run
        together; holes pitched left and right keep a wall between them.`,
    related: ['forward-reverse-pitch', 'cracks-and-temperature', 'inserts-and-slugs'],
    figure: (
        <Comparison
            cases={DRILLINGS}
            draw={({ pitch, color }, [x]) => {
                const ball = { centre: [x, 216], radius: 160 } as const;
                const bores = acrossFingers(ball, pitch);
                const halfBridge = pointsPerInch(ball) / 8;
                return (
                    <>
                        <BallSection {...ball} bores={bores} />
                        {bores.map(({ at, degrees }) => (
                            <Stroke
                                key={degrees}
                                points={[at(0, 0), at(0, BALL_DIAMETER_INCHES / 2)]}
                                color={color}
                                width={1.8}
                                dashed
                            />
                        ))}
                        <Dimension from={[x - halfBridge, 47]} to={[x + halfBridge, 47]} color={INK.text} />
                        <Label at={[x, 29]} text="Bridge 1/4 in" size={14} bold />
                        <Disc at={ball.centre} r={4} fill={INK.text} />
                        <Label at={shift(ball.centre, 0, 14)} text="Ball center" size={12} />
                    </>
                );
            }}
        />
    ),
};
