import { RollFromAbove } from '../../figures/ballAxis';
import { Comparison, Label, shift } from '../../kit';
import type { PlateSource } from '../../plate';

const ROLLS = [
    { rotation: 0, note: 'End over end' },
    { rotation: 45, note: 'Part forward,\npart sideways' },
    { rotation: 90, note: 'Full side roll' },
].map((roll) => ({ ...roll, name: `${roll.rotation}°` }));

export const plate: PlateSource = {
    title: 'Axis Rotation, Seen From Above',
    body: `Looking straight down on a ball, compare the way it is going with the way it is rolling. The angle between them is
        axis rotation. At 0 degrees the white axis lies across the lane and the ball tumbles end over end. At 45 the roll aims
        diagonally inside. At 90 the axis points down the lane and the roll is entirely sideways. These are a right-hander's
        angles; a left-hander's roll turns to the right.

        More rotation stores more change of direction for friction to release later, and the angle shrinks as the ball hooks. It
        is easily confused with rev rate, which says how fast the ball spins and nothing about which way. A very fast
        end-over-end roll can go nearly straight, while a slower one with some side turn curves.`,
    description: `Three balls from above, each traveling up the page, with the roll arrow and spin axis turned 0, 45 and 90
        degrees to the left.`,
    related: ['why-balls-hook', 'axis-tilt', 'arc-and-flip'],
    figure: (
        <>
            <Comparison
                cases={ROLLS}
                draw={({ rotation }, middle) => (
                    <RollFromAbove
                        centre={shift(middle, rotation / 8, 44)}
                        radius={39}
                        rotation={rotation}
                        rollLength={60}
                        showsAxis
                    />
                )}
            />
            <Label at={[150, 220]} text="Axis" bold />
        </>
    ),
};
