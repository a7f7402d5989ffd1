import { LANE } from '@downlane/shared';
import { Shoe } from '../../figures/approachPlan';
import { abreast, BallPath, Dot, LaneCaption, LanePlan, moved, on, Tag, TRACK_LINE } from '../../figures/lanePlan';
import type { PlateSource } from '../../plate';

const PAIR = [
    { text: 'Odd lane', frames: '1, 3, 5, 7, 9', stance: 22, line: TRACK_LINE, tone: 'subject' },
    { text: 'Even lane', frames: '2, 4, 6, 8, 10', stance: 24, line: moved(TRACK_LINE, 2, 1), tone: 'blue' },
] as const;

export const plate: PlateSource = {
    title: 'Two Lanes, Two Lines',
    body: `League games are normally bowled on two lanes, switching after every frame. A bowler who starts on the odd lane, at
        left, has the odd frames there and the even frames next door. The lanes get the same pattern, but differences in
        flatness, wear and traffic can pull them apart. In this example the odd lane takes feet 22 and target 12, while the even
        lane hooks more and takes 24 and 13.

        The shot freshest in memory is usually from the other lane. A high hit in the fourth frame is evidence about the sixth,
        and may say little about the fifth. With only five frames a game on each lane, a single line written for the pair can
        blur a steady difference into what looks like inconsistency.`,
    description: `Two neighboring lanes. The odd lane shows feet 22 and target 12 above frames 1, 3, 5, 7 and 9; the even lane
        shows feet 24 and target 13 above frames 2, 4, 6, 8 and 10.`,
    related: ['lane-topography', 'two-and-one-move', 'transition-trail'],
    figure: (
        <>
            {PAIR.map(({ text, frames, stance, line, tone }, index) => (
                <LanePlan key={text} box={abreast(index, 2)} feet={[-9, LANE.pitFeet]} approachHeight={42}>
                    <BallPath line={line} tone={tone} />
                    <Dot at={on(line, 15)} tone={tone} />
                    <Tag at={[23, 21]} text={`Target ${line(15)}`} tone={tone} />
                    <Shoe at={[stance, -4.2]} tone={tone} boardsWide={2.8} />
                    <Tag at={[stance - 9, -5.2]} text={`Feet ${stance}`} tone={tone} />
                    <LaneCaption text={text} note={`frames ${frames}`} tone={tone} />
                </LanePlan>
            ))}
        </>
    ),
};
