import { Curve, Dot, Graph, Note, Region, sample } from '../../figures/graph';
import { INK } from '../../kit';
import type { PlateSource } from '../../plate';

const exitBoard = (feet: number): number => feet - 31;

export const plate: PlateSource = {
    title: 'The Rule of 31',
    body: `Take 31 from a pattern's length in feet, and what remains is a rough board for the ball to be on as it leaves the oil.
        A 36-foot pattern gives board 5, 40 feet gives 9 and 44 feet gives 13. The line rises because longer oil leaves less dry
        lane in which to hook back. Boards count from the right gutter for a right-hander and from the left for a left-hander, so
        the arithmetic is the same for both.

        The band around the line stands for everything the rule leaves out: ratio, volume, the lane surface and the games already
        bowled. It also fails at the extremes, pointing off the lane below 32 feet and inside the pocket above 48. Its answer is
        an exit point far down the lane, which is easily mistaken for a target at the arrows.`,
    description: `A straight line in a soft band rises with pattern length. Marked points show board 5 at 36 feet, board 9 at 40
        feet and board 13 at 44 feet.`,
    related: ['breakpoint-and-exit', 'pattern-length', 'short-patterns', 'long-patterns'],
    figure: (
        <Graph
            x={{ domain: [34, 48], ticks: [34, 36, 38, 40, 42, 44, 46, 48], title: 'Pattern length in feet' }}
            y={{ domain: [0, 20], ticks: [5, 10, 15, 20], title: 'Board where the ball leaves the oil' }}
        >
            {[1, 2].map((spread) => (
                <Region
                    key={spread}
                    corners={[
                        ...sample((feet) => exitBoard(feet) + spread, 34, 48),
                        ...sample((feet) => exitBoard(feet) - spread, 48, 34),
                    ]}
                />
            ))}
            <Curve points={sample(exitBoard, 34, 48)} />
            {[36, 40, 44].map((feet) => (
                <Dot
                    key={feet}
                    at={[feet, exitBoard(feet)]}
                    side="belowRight"
                    gap={14}
                    text={`Board ${exitBoard(feet)}`}
                    note={`${feet} − 31 = ${exitBoard(feet)}`}
                />
            ))}
            <Note at={[34.4, 17.4]} side="right" text="A first estimate" note="nearby boards may play better" color={INK.sky} />
        </Graph>
    ),
};
