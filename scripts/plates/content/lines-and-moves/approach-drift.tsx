import { ApproachPlan, Footsteps } from '../../figures/approachPlan';
import { abreast, BoardRuler, LaneCaption, Rule } from '../../figures/lanePlan';
import type { PlateSource } from '../../plate';

const WALKS = [
    { slide: 20, text: '2 outside', tone: 'blue' },
    { slide: 22, text: 'No drift', tone: 'green' },
    { slide: 26, text: '4 inside', tone: 'subject' },
] as const;

export const plate: PlateSource = {
    title: 'Drift Between Stance and Slide',
    body: `Few bowlers finish on exactly the board where they started. Subtracting the stance board from the slide board gives
        the drift. All three example walks begin on 22, the dashed line. The first slides on 20, a drift of two boards outside.
        The second stays on 22. The third ends on 26, four boards inside. The steps are a right-hander's; for a left-hander,
        inside is to the right.

        Each of these bowlers would write "feet 22," yet their slides cover a six-board range, and over a shared target their
        balls head in clearly different directions. A drift that repeats is simply part of a bowler's line and is already built
        into their own numbers. One that changes from shot to shot alters the launch without leaving any trace in the notes.`,
    description: `Three trails of footsteps that all start on board 22 and slide on 20, 22 and 26, for drifts of two outside,
        none and four inside.`,
    related: ['feet-board', 'laydown-point', 'move-arithmetic'],
    figure: (
        <>
            {WALKS.map(({ slide, text, tone }, index) => (
                <ApproachPlan key={slide} box={{ ...abreast(index, 3, 232), y: 26 }} boards={[14, 32]}>
                    <BoardRuler boards={[slide]} stressed={[slide]} above />
                    <Rule from={[slide, -1.8]} to={[slide, 1.2]} tone={tone} />
                    <Footsteps stance={22} slide={slide} tone={tone} />
                    <BoardRuler boards={[22]} />
                    <LaneCaption text={text} note={`from 22 to ${slide}`} tone={tone} drop={17} />
                </ApproachPlan>
            ))}
        </>
    ),
};
