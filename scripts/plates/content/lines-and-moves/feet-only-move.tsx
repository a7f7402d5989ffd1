import { MovePlan } from '../../figures/lanePlan';
import type { PlateSource } from '../../plate';

export const plate: PlateSource = {
    title: 'Moving the Feet Only',
    body: `Keeping the target while moving the feet swings the whole line around that target like a seesaw. In the example the
        stance moves two boards inside. Walking along the new line, the bowler lays the ball down one board inside, crosses the
        same arrow, and is three boards outside the old path at the pins.

        So feet that go left send the ball right, and the reverse, whichever hand is bowling. That is the reasoning in the old
        saying about moving in the direction of the miss. The figures assume a straight ball and a stance 15 ft behind the foul
        line. A bowler who walks straight ahead after moving gets twice the change, and a hooking ball that reaches drier boards
        may give some of it back.`,
    description: `A dashed line and a solid one cross at the second arrow. The solid line starts 2 boards inside in the stance,
        is 1 inside at the foul line and ends 3 outside at the pins.`,
    related: ['target-only-move', 'move-arithmetic', 'three-six-nine'],
    figure: <MovePlan move={[2, 0]} readings={[0, 15, 60]} stressed={[60]} />,
};
