import { BallPath, BoardRuler, CrossLine, LanePlan, Note, on, straight, Tag } from '../../figures/lanePlan';
import type { PlateSource } from '../../plate';

const RAYS = [
    { laydown: 12, angle: '0°', tone: 'blue', noteFeet: 39 },
    { laydown: 14, angle: '0.7°', tone: 'green', noteFeet: 32 },
    { laydown: 16, angle: '1.4°', tone: 'subject', noteFeet: 25 },
] as const;

export const plate: PlateSource = {
    title: 'Launch Angle in Boards and Degrees',
    body: `Launch angle is the direction in which the ball sets off, and it can be read as the boards between laydown and target.
        All three example shots cross 12 at the arrows, counted from either hand's own gutter. Laid down on 12, the ball runs
        parallel to the boards. From 14 it heads outward at 0.7 degrees, and from 16 at 1.4 degrees.

        Angles that small are hard to see at the foul line, but the lane is long. Carried straight on to 42 ft, the three are on
        12, 8.4 and 4.8, so each board of laydown has become 1.8 boards the other way. A shot can hit its arrow exactly and still
        be far off line. These rays ignore hook, and the widened lane makes them look much steeper than they are.`,
    description: `Three straight rays from laydown boards 12, 14 and 16 cross board 12 at the arrows and spread to boards 12, 8.4
        and 4.8 at 42 ft.`,
    related: ['laydown-point', 'focal-point', 'feet-only-move'],
    figure: (
        <LanePlan box={{ x: 44, y: 14, width: 176, height: 278 }} boards={[1, 19]} feet={[0, 47]} distances={[0, 15, 42]}>
            <CrossLine feet={42} />
            {RAYS.map(({ laydown, angle, tone, noteFeet }) => {
                const line = straight(laydown, 12);
                return (
                    <g key={laydown}>
                        <BallPath line={line} to={42} tone={tone} />
                        <Tag at={on(line, 42)} text={Number(line(42).toFixed(1))} tone={tone} drop={-10} />
                        <Note at={on(line, noteFeet)} text={angle} note={`from laydown ${laydown}`} tone={tone} />
                    </g>
                );
            })}
            <Note at={[12, 15]} text="Target 12" note="for all three" tone="plain" />
            <BoardRuler boards={[5, 12, 14, 16]} stressed={[12, 14, 16]} />
        </LanePlan>
    ),
};
