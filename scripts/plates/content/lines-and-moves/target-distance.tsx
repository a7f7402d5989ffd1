import { BallPath, BoardRuler, LanePlan, Note, on, TRACK_LINE } from '../../figures/lanePlan';
import type { PlateSource } from '../../plate';

export const plate: PlateSource = {
    title: 'Near Targets and Far Targets',
    body: `Some bowlers watch the foul line, some the dots, many the arrows and a few a spot well beyond them. Four such bowlers
        could roll this one example shot and report four targets: 15 at the line, 13.6 at the dots, 12 at the arrows and 10 at 25
        ft. The ball is simply moving outward by one board every 5 ft, and would do the same on a left-hander's side.

        Only a shot parallel to the boards keeps one number all the way. For any other, keeping the board while looking nearer or
        farther changes the line itself: from this laydown, 12 at the dots is about twice the angle of 12 at the arrows. A target
        written without a distance is normally taken to mean the arrows.`,
    description: `One angled path over the first 28 ft, marked on board 15 at the foul line, 13.6 at the dots, 12 at the arrows
        and 10 at 25 ft.`,
    related: ['target-arrows', 'guide-dots', 'launch-angle'],
    figure: (
        <LanePlan box={{ x: 24, y: 14, width: 190, height: 278 }} boards={[1, 22]} feet={[-2, 28]}>
            <BallPath line={TRACK_LINE} />
            <Note at={on(TRACK_LINE, 25)} text="Board 10" note="at 25 ft" />
            <Note at={on(TRACK_LINE, 15)} text="Board 12" note="at the arrows, 15 ft" />
            <Note at={on(TRACK_LINE, 7)} text="Board 13.6" note="at the dots, 7 ft" drop={-10} />
            <Note at={on(TRACK_LINE, 0)} text="Board 15" note="at the foul line" drop={-10} />
            <BoardRuler boards={[5, 10, 15, 20]} />
        </LanePlan>
    ),
};
