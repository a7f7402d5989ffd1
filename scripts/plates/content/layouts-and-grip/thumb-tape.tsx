import { BallSection, drill, strip } from '../../figures/ballSection';
import { THUMB } from '../../figures/gripSection';
import { Callout, Card, INK, Label, Stroke } from '../../kit';
import type { PlateSource } from '../../plate';

const ball = { centre: [180, 442], radius: 380 } as const;
const bore = drill(ball, { ...THUMB, degrees: 90 });
const { at } = bore;
const wall = THUMB.width / 2;
const TAPE = 0.065;

export const plate: PlateSource = {
    title: 'Tape in the Thumb Hole',
    body: `A thumb changes size with the weather, the time of day and the number of games bowled, while its hole stays as it was
        drilled. Tape takes up the difference. Textured pieces usually go on the side nearest the fingers, where the pad of the
        thumb presses, and smooth pieces on the nail side. The example has three of the first and one of the second, drawn far
        thicker than life and set just below the bevel so that their edges do not catch.

        The arrangement is the same for either hand. A count of pieces makes a simple record of that day's fit, and a count that
        drifts over a season shows a lasting change in the thumb. Tape in the hole is distinct from tape worn on the skin,
        though both take up room.`,
    description: `A cutaway thumb hole with three layers of textured tape on the pad side and one smooth piece on the nail side,
        all starting just below the beveled rim.`,
    related: ['inserts-and-slugs', 'forward-reverse-pitch', 'surface-rule'],
    figure: (
        <>
            <Card box={{ x: 6, y: 6, width: 348, height: 308 }}>
                <BallSection {...ball} bores={[bore]} />
            </Card>
            <polygon
                points={[at(-wall - 0.18, -0.02), at(wall + 0.18, -0.02), at(wall, 0.22), at(-wall, 0.22)].join(' ')}
                fill={INK.deep}
            />
            {[0, 1, 2].map((layer) => (
                <polygon
                    key={layer}
                    points={strip(bore, wall - layer * TAPE, wall - (layer + 1) * TAPE, 0.3 + 0.08 * layer, 2)}
                    fill={INK.amber}
                    stroke={INK.deep}
                />
            ))}
            <Stroke points={[at(wall - 3 * TAPE, 0.5), at(wall - 3 * TAPE, 1.98)]} color={INK.amber} width={2.4} dashed />
            <polygon points={strip(bore, -wall, TAPE - wall, 0.3, 2)} fill={INK.mint} stroke={INK.deep} />
            <Callout from={at(wall, 1.25)} to={at(0.85, 1.25)} text="Textured" note={'pad side,\nthree pieces'} />
            <Callout from={at(-wall, 1.25)} to={at(-0.85, 1.25)} text="Smooth" note={'nail side,\none piece'} color={INK.mint} />
            <Callout from={at(-wall - 0.06, 0.13)} to={[100, 34]} text="Bevel" color={INK.text} />
            <Label at={[306, 34]} text="Toward the fingers" align="end" color={INK.muted} />
            <Stroke
                points={[
                    [313, 35],
                    [340, 35],
                ]}
                arrow="end"
            />
        </>
    ),
};
