import { BallFace, QUADRANT_INCHES, spot, THREE_HOLES, track, viewBall } from '../../figures/ballFace';
import { Comparison, INK, Label, shift, Stroke } from '../../kit';
import type { PlateSource } from '../../plate';

const ROLLS = [
    { name: 'Full roller', note: 'Full-size ring\nbetween fingers\nand thumb', path: track(spot(QUADRANT_INCHES, 2.8), 0) },
    { name: 'Semi-roller', note: 'Ring just beside\nthe holes', path: track(spot(6, 0.3), 15) },
    { name: 'Spinner', note: 'Small ring, far\nfrom the grip', path: track(spot(6.5, -0.5), 60) },
];

export const plate: PlateSource = {
    title: 'Full Roller, Semi-Roller and Spinner',
    body: `Lane oil prints a ring on the ball wherever it rolls, and the first ring gives a release its customary name. A full
        roller's ring is as large as the ball itself and passes between the fingers and the thumb. A semi-roller's is a little
        smaller and runs just beside all three holes. A spinner's is a small circle well away from the grip, the sign of a steeply
        tilted axis.

        Each right-handed ball appears twice, first from the grip and then turned to bring its left side into view. A
        left-hander's rings are the mirror images. The names describe a roll without ranking it, and semi-roller shades into
        spinner with no fixed border. Each type puts the axis somewhere different in relation to the holes, which is why layout
        numbers worked out for one do not transfer to another.`,
    description: `Three balls, each seen from the grip and from the side, with one oil ring: passing between fingers and thumb,
        running just left of the holes, and forming a small circle far from the grip.`,
    related: ['axis-tilt', 'track-flare', 'positive-axis-point'],
    figure: (
        <>
            <Comparison
                stacked
                cases={ROLLS}
                draw={({ path }, middle) => (
                    <>
                        {[viewBall(shift(middle, -66, 0), 44, spot(-1, 0)), viewBall(shift(middle, 66, 0), 44, spot(-6.2, 0))].map(
                            (ball, index) => (
                                <BallFace key={index} ball={ball} holes={THREE_HOLES} lines={[{ path }]} />
                            )
                        )}
                        <Label at={shift(middle, 0, -8)} text="turn" size={12} color={INK.muted} />
                        <Stroke points={[shift(middle, -12, 6), shift(middle, 12, 6)]} arrow="end" />
                    </>
                )}
            />
        </>
    ),
};
