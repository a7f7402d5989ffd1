import { LANE } from '@downlane/shared';
import { abreast, BallPath, Dot, LaneCaption, LanePlan, on, Rule, straight, Tag } from '../../figures/lanePlan';
import type { PlateSource } from '../../plate';

const WALKS = [
    { text: 'Straight walk', laydown: 2, tone: 'subject' },
    { text: 'Angled walk', laydown: 1, tone: 'blue' },
] as const;

export const plate: PlateSource = {
    title: 'Why Move Charts Disagree',
    body: `One chart says a board with the feet is worth three at the pins, and another says one and a half. Both can be right.
        Each example bowler moves two boards inside and keeps the same arrow. The first walks straight ahead, so the laydown also
        moves two boards, and the ball ends six outside the old line. The second walks toward the target, gives back one board on
        the way to the foul line, and ends three outside.

        The ball knows only where it was put down and which way it was sent. Most bowlers of either hand fall somewhere between
        these two walks, so a borrowed chart is an approximation even before hook and oil are counted. The other move plates in
        this handbook use the angled walk.`,
    description: `The same two-board feet move on two lanes. Walking straight moves the laydown 2 boards and the ball 6 at the
        pins; walking along the new line moves them 1 and 3.`,
    related: ['feet-only-move', 'approach-drift', 'laydown-point', 'larger-moves'],
    figure: (
        <>
            {WALKS.map(({ text, laydown, tone }, index) => {
                const line = straight(10 + laydown, 10);
                return (
                    <LanePlan key={text} box={abreast(index, 2)} boards={[1, 28]} feet={[-20, LANE.pitFeet]} approachDots={[]}>
                        <BallPath line={straight(10, 10)} from={-15} dashed />
                        <Rule from={[12, -15]} to={[line(0), -1.5]} tone={tone} width={1.6} arrow="end" />
                        <BallPath line={line} tone={tone} />
                        <Dot at={[12, -15]} tone={tone} />
                        {[0, 15, 60].map((feet) => (
                            <Dot key={feet} at={on(line, feet)} tone={tone} />
                        ))}
                        <Tag at={[19, -15]} text="Feet +2" tone="plain" />
                        <Tag at={[20.7, 0]} text={`Laydown +${laydown}`} tone={tone} />
                        <Rule from={[10, 60]} to={[line(60) + 0.8, 60]} tone={tone} arrow="end" />
                        <Tag at={[17.5, 53]} text={`${10 - line(60)} outside`} tone={tone} />
                        <LaneCaption text={text} note={`${10 - line(60)} boards at the pins`} tone={tone} />
                    </LanePlan>
                );
            })}
        </>
    ),
};
