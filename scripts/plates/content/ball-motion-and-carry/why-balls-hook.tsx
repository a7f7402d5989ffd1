import { RollFromAbove, TRAVEL_LENGTH } from '../../figures/ballAxis';
import { Comparison, heading, INK, Label, polar, shift, Stroke, type Point } from '../../kit';
import type { PlateSource } from '../../plate';

const slipping: Point = [102, 166];
const rolling: Point = [272, 166];
const ROLL_LENGTH = 96;
const rollTip = polar(slipping, ROLL_LENGTH, 135);
// Friction opposes the slip, which is travel minus roll.
const friction = heading(polar(slipping, TRAVEL_LENGTH, 90), rollTip);
const STATES = [
    { name: 'Hooking', note: 'Roll and travel differ,\nso the cover slips', color: INK.text, centre: slipping, rotation: 45 },
    { name: 'Rolling', note: 'They agree, and\nthe path is straight', color: INK.text, centre: rolling, rotation: 0 },
];

export const plate: PlateSource = {
    title: 'Why a Ball Hooks',
    body: `A hooking ball is traveling in one direction while rolling in another. On the left, seen from above, a right-hander's
        ball heads down the lane with its roll aimed 45 degrees to the inside. The cover has to slip across the boards, and
        friction pushes back against that slip. Part of the push slows the ball and part moves it sideways, bending the path to
        the left. For a left-hander the arrows are mirrored.

        Friction also pulls the roll around toward the line of travel. Once the two agree in direction and speed, as on the
        right, nothing slips and the ball runs straight along its new heading. Oil postpones all this by keeping friction low.
        The core influences how it unfolds, but a core alone does not steer the ball; the sideways force comes from the lane.`,
    description: `Two balls from above. On the first, travel and roll arrows are 45 degrees apart and friction points left and
        back. On the second, travel and roll point the same way.`,
    related: ['axis-rotation', 'skid-hook-roll', 'roll-out'],
    figure: (
        <>
            <Comparison
                cases={STATES}
                draw={({ centre, rotation }) => (
                    <RollFromAbove centre={centre} radius={50} rotation={rotation} rollLength={ROLL_LENGTH} />
                )}
            />
            <Stroke points={[slipping, polar(slipping, 88, friction)]} color={INK.coral} width={3.4} arrow="end" />
            <Label at={shift(polar(slipping, 88, friction), 8, 13)} text="Friction" color={INK.coral} bold />
            <Label at={polar(slipping, 66, 112)} text="45°" bold />
        </>
    ),
};
