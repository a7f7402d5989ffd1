import { MovePlan } from '../../figures/lanePlan';
import type { PlateSource } from '../../plate';

export const plate: PlateSource = {
    title: 'Moving the Target Only',
    body: `With the feet left where they were, the stance becomes the hinge and the line opens like a gate in the direction the
        eyes moved. A target one board inside puts the example path 1.9 boards inside at 42 ft and 2.5 inside at the pins. Inside
        is to the left for a right-hander, as drawn, and to the right for a left-hander.

        By comparison, one board with the feet alone is worth 1.5 at the pins, and in the opposite direction, so the two kinds of
        move are not interchangeable. These figures describe a straight ball and a bowler who walks along the new line. If the
        laydown stays put, that single board at the arrows becomes four at the pins, which is also what an accidental one-board
        miss costs.`,
    description: `Two straight lines leave one stance. They are 1 board apart at the arrows, 1.9 at 42 ft and 2.5 at the pins.`,
    related: ['feet-only-move', 'parallel-move', 'two-four-six'],
    figure: <MovePlan move={[0, 1]} readings={[15, 42, 60]} stressed={[42, 60]} />,
};
