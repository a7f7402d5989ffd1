import { ApproachPlan, Shoe } from '../../figures/approachPlan';
import { BoardRuler, Note, Patch } from '../../figures/lanePlan';
import { INK } from '../../kit';
import type { PlateSource } from '../../plate';

export const plate: PlateSource = {
    title: 'Reading Your Feet Board',
    body: `A board is about an inch wide and a shoe spans roughly four of them, so "standing on 22" needs a second piece of
        information: which part of which shoe. The outline is a right-hander's sliding shoe, the left. Read at its inside edge,
        it is on board 22. Read at the center of the toe, the very same stance is 24. A left-hander slides on the right shoe, and
        the picture flips with the numbers unchanged.

        Neither reading is more correct. A notebook stays useful as long as one of them is used throughout, while switching
        between them records a two-board move that never happened. The same gap appears when bowlers trade numbers, and it grows
        larger if one of them is reading the other foot.`,
    description: `The outline of a left shoe over numbered approach boards. Its inside edge is on board 22 and the center of its
        toe on board 24.`,
    related: ['writing-a-line', 'approach-dots', 'approach-drift'],
    figure: (
        <ApproachPlan
            box={{ x: 18, y: 14, width: 209, height: 276 }}
            boards={[18, 28]}
            feet={[-13.2, -11.9]}
            surface={
                <>
                    <Patch boards={[22, 22]} />
                    <Patch boards={[24, 24]} color={INK.sky} />
                </>
            }
        >
            <Shoe at={[22, -12.4]} tone="plain" />
            <Note at={[24, -12.096]} text="Toe center: 24" note="one reading" tone="blue" />
            <Note at={[22, -12.4]} text="Inside edge: 22" note={'another reading,\nsame stance'} />
            <BoardRuler boards={[18, 20, 22, 24, 26, 28]} stressed={[22, 24]} />
        </ApproachPlan>
    ),
};
