import { Findings, row, Scoresheet } from '../../figures/scoresheet';
import type { PlateSource } from '../../plate';

export const plate: PlateSource = {
    title: 'The Baker Format',
    body: `In a Baker game a team of five produces one score. The first bowler rolls frames 1 and 6, the second takes 2 and 7, and
        so on down the order. The fifth, the anchor, has the highlighted frames 5 and 10, including any fill balls.

        Scoring is otherwise ordinary, which means bonuses pass between teammates. One bowler's strike is completed by the next
        bowler's shots, so the double that opens this example took two people. Each player sees only two frames, with four
        teammates' turns between them. A Baker total therefore describes the team. Entered among one person's games, it would
        credit that bowler and ball with eight frames rolled by others.`,
    description: `An example score sheet in two rows of five frames, labeled with bowlers 1 to 5 in each row. The fifth bowler's
        frames, 5 and 10, are highlighted.`,
    related: ['strike-spare-bonuses', 'tenth-frame', 'match-play-bonus', 'comparing-like-with-like'],
    figure: (
        <>
            {(
                [
                    [1, 5],
                    [6, 10],
                ] as const
            ).map((frames, index) => (
                <Scoresheet
                    key={index}
                    marks="X X 9/ X X 81 9/ X X X9/"
                    frames={frames}
                    box={{ ...row(32 + index * 122, 70), width: index ? 344 : 312.7 }}
                    focus={[5, 10]}
                    under={({ number }) => `Bowler ${number - frames[0] + 1}`}
                />
            ))}
            <Findings
                items={[
                    ['Five bowlers', 'two frames each'],
                    ['The anchor', 'rolls frames 5 and 10'],
                ]}
            />
        </>
    ),
};
