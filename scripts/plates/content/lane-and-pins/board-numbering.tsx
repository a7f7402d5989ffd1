import { APPROACH_DOT_BOARDS, LANE } from '@downlane/shared';
import { BoardRuler, CLOSE_UP, LanePlan, Patch, Tag } from '../../figures/lanePlan';
import { INK, Label } from '../../kit';
import type { PlateSource } from '../../plate';

const RULER = [1, ...APPROACH_DOT_BOARDS, LANE.boards];

export const plate: PlateSource = {
    title: 'Counting Boards From Either Side',
    body: `A lane has 39 boards, each a little over an inch wide, and board 1 is whichever lies beside the gutter on the
        bowling-hand side. Right-handers count from the right, as on the lower ruler. Left-handers count from the left, as on the
        upper one. For both, inside means toward higher numbers and outside means toward board 1.

        The two counts agree only on board 20, under the middle arrow. Everywhere else they add up to 40, so the amber strip is a
        right-hander's 10 and a left-hander's 30. This is why teammates of opposite hands can both say they are playing 10 while
        rolling 20 boards apart. Pin numbers are different: they never flip, and the 7 is at the back left for everyone.`,
    description: `The first 16 ft of a lane with a left-hander's board ruler above and a right-hander's below. The center board
        is 20 on both; a second highlighted board is 10 on one and 30 on the other.`,
    related: ['target-arrows', 'pin-boards', 'writing-a-line'],
    figure: (
        <LanePlan
            box={{ ...CLOSE_UP, y: 54, height: 212 }}
            feet={[-0.3, 17]}
            surface={
                <>
                    <Patch boards={[10, 10]} />
                    <Patch boards={[20, 20]} color={INK.sky} />
                </>
            }
        >
            <Label at={[24, 18]} text="Left-hander counts from the left" align="start" size={14} bold />
            <BoardRuler boards={RULER} stressed={[30]} hand="left" above />
            <Tag at={[20, 7]} text="20 for both" tone="blue" />
            <Tag at={[10, 10.3]} text="Left hand: 30" />
            <Tag at={[10, 3]} text="Right hand: 10" />
            <BoardRuler boards={RULER} stressed={[10]} />
            <Label at={[336, 302]} text="Right-hander counts from the right" align="end" size={14} bold />
        </LanePlan>
    ),
};
