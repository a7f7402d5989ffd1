import { ARROWS, GUIDE_DOTS, HANDS, LANE } from '@downlane/shared';
import { BallPath, BoardRuler, CLOSE_UP, Dot, LaneCaption, LanePlan, Rule, Tag } from '../../figures/lanePlan';
import type { PlateSource } from '../../plate';

export const plate: PlateSource = {
    title: 'The Guide Dots Past the Foul Line',
    body: `About 7 ft past the foul line, a row of ten dots offers a nearer thing to look at than the arrows. They stand on
        boards 3, 5, 8, 11 and 14, counted in from each gutter, so both hands see the same arrangement and the middle of the lane
        has none.

        Follow the lines forward from the dots. On each side only the solid one, on board 5, runs into an arrow; the other four
        pass between arrows or outside them. The second dot therefore belongs with the first arrow, five boards from the second
        arrow on 10. It is easy to assume these dots repeat the five-board spacing of those on the approach, and a note that says
        only "third dot" could mean 8 here or 15 there.`,
    description: `Ten guide dots at 7 ft with lines run forward to the arrows. Only the lines from the dots five boards in from
        each gutter meet an arrow; the second dot is on 5 and the second arrow on 10.`,
    related: ['target-arrows', 'approach-dots', 'target-distance'],
    figure: (
        <LanePlan box={CLOSE_UP} feet={[-0.3, 18]}>
            {GUIDE_DOTS.map(({ board, feet }) => {
                const arrow = ARROWS.find((candidate) => candidate.board === board);
                return (
                    <BallPath
                        key={board}
                        line={() => board}
                        from={feet}
                        to={arrow ? arrow.feet - 0.8 : LANE.arrowsFeet}
                        dashed={!arrow}
                    />
                );
            })}
            <Rule from={[10, 14.3]} to={[10, 16.5]} tone="blue" />
            <Tag at={[10, 16.6]} text="Second arrow: 10" tone="blue" />
            <Rule from={[5, 7]} to={[5, 4.5]} tone="subject" />
            <Dot at={[5, 7]} />
            <Tag at={[7, 4.5]} text="Second dot: 5" />
            {HANDS.map((hand) => (
                <BoardRuler key={hand} boards={GUIDE_DOTS.slice(0, 5).map(({ board }) => board)} stressed={[5]} hand={hand} />
            ))}
            <LaneCaption text="Dot boards, counted from each gutter" tone="plain" drop={20} />
        </LanePlan>
    ),
};
