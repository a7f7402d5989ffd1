import { ARROWS, LANE } from '@downlane/shared';
import { BoardRuler, CLOSE_UP, CrossLine, Dot, LaneCaption, LanePlan, Patch, Tag } from '../../figures/lanePlan';
import type { PlateSource } from '../../plate';

const ORDINALS = ['1st', '2nd', '3rd', '4th', '5th', '6th', '7th'];

export const plate: PlateSource = {
    title: 'The Seven Arrows',
    body: `Seven arrows sit on every fifth board, so multiplying an arrow's place by five names its board. Second arrow is 10,
        third is 15, and the fourth, in the middle, is 20. They are numbered here from a right-hander's gutter; a left-hander's
        first arrow is the one on the far left.

        Targets between arrows are read by counting on from the nearest one. The marked spot is two boards inside the second
        arrow, which makes it 12. The arrows do not share a distance: they form a V from about 12 to 16 ft past the foul line,
        typically with the center one farthest away. Calculations in this handbook take every target at 15 ft, the dashed line.
        On most lines the difference is well under a board.`,
    description: `A close view of the seven arrows in a V, labeled first to seventh from the right above boards 5 to 35. A dot
        marks board 12 on a dashed line at 15 ft.`,
    related: ['board-numbering', 'guide-dots', 'target-distance'],
    figure: (
        <LanePlan
            box={{ ...CLOSE_UP, x: 48, width: 292 }}
            feet={[10, 18]}
            distances={[12, 15, 16]}
            surface={<Patch boards={[12, 12]} opacity={0.5} />}
        >
            <CrossLine feet={LANE.arrowsFeet} />
            {ARROWS.map(({ board, feet }, index) => (
                <Tag key={board} at={[board, feet]} text={ORDINALS[index] ?? ''} tone="plain" drop={30} />
            ))}
            <Dot at={[12, LANE.arrowsFeet]} />
            <Tag at={[12, LANE.arrowsFeet]} text="12 at the arrows" drop={-40} />
            <BoardRuler />
            <LaneCaption text="Arrow number × 5 = board" tone="plain" drop={20} />
        </LanePlan>
    ),
};
