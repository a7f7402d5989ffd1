import { APPROACH_DOT_BOARDS, CENTER_BOARD } from '@downlane/shared';
import { ApproachPlan } from '../../figures/approachPlan';
import { abreast, BoardRuler, Dot, LaneCaption, Rule, Tag } from '../../figures/lanePlan';
import type { PlateSource } from '../../plate';

const LAYOUTS = [
    { name: 'Five dots', dots: APPROACH_DOT_BOARDS.slice(1, -1) },
    { name: 'Seven dots', dots: APPROACH_DOT_BOARDS },
];

export const plate: PlateSource = {
    title: 'Five-Dot and Seven-Dot Approaches',
    body: `Approach dots come five boards apart and line up with the arrows, but centers differ in how many there are. A five-dot
        row, on the left, runs from board 10 to board 30. A seven-dot row adds one at each end and runs from 5 to 35. The middle
        dot marks board 20 in both, for either hand.

        Trouble starts when a stance is remembered by counting from the end. "Second dot" is board 15 on the first approach and
        board 10 on the other, a five-board error before the ball has been picked up. Distance has the same catch: one row usually
        lies by the foul line and two more roughly 12 and 15 ft back, but their exact places vary from one building to the next.`,
    description: `Two approaches side by side. Both have a center dot on board 20, but the end dot is board 10 in the five-dot
        rows and board 5 in the seven-dot rows.`,
    related: ['feet-board', 'guide-dots', 'board-numbering'],
    figure: (
        <>
            {LAYOUTS.map(({ name, dots }, index) => {
                const end = Math.min(...dots);
                return (
                    <ApproachPlan key={name} box={abreast(index, 2, 242)} feet={[-16, 2]} approachDots={dots}>
                        <Tag at={[CENTER_BOARD, 0.9]} text="Foul line" tone="plain" />
                        <Rule from={[CENTER_BOARD, -12]} to={[CENTER_BOARD, -6]} tone="blue" />
                        <Dot at={[CENTER_BOARD, -12]} tone="blue" />
                        <Tag at={[CENTER_BOARD, -6]} text="Center: 20" tone="blue" />
                        <Rule from={[end, -12]} to={[end, -9.5]} tone="subject" />
                        <Dot at={[end, -12]} />
                        <Tag at={[10, -9.5]} text={`End: ${end}`} />
                        <BoardRuler boards={dots} stressed={[end]} />
                        <LaneCaption text={name} note={`second dot is board ${dots[1]}`} tone="plain" drop={19} />
                    </ApproachPlan>
                );
            })}
        </>
    ),
};
