import { LANE } from '@downlane/shared';
import { BallPath, hooking, LanePlan, Note, on, TRACK_LINE, TRACK_SHAPE } from '../../figures/lanePlan';
import type { PlateSource } from '../../plate';

const BALLS = [
    { text: 'Weaker ball', tone: 'blue', breakFeet: 46, finish: 15, drop: -22 },
    { text: 'Stronger ball', tone: 'green', breakFeet: 38, finish: 20, drop: 22 },
    { text: 'Current ball', tone: 'subject', breakFeet: 42, finish: LANE.pocketBoard, drop: 0 },
] as const;

export const plate: PlateSource = {
    title: 'Balling Up and Balling Down',
    body: `Changing balls adjusts a shot in a direction the feet cannot: nearer or farther. All three example paths share a
        launch, 15 at the foul line and 12 at the arrows. The current ball turns at 42 ft and hits the pocket. Balling up, to one
        that grips sooner, brings the turn back to 38 ft and the finish high. Balling down delays it to 46 ft and the finish is
        light. The order is the same for either hand.

        Stronger here means earlier, which is not always more hook at the pins; on dry lanes a strong ball can use itself up.
        When a ball change and a move are made on the same shot, the result belongs to the pair, and the notes cannot later
        credit either one.`,
    description: `Three paths share a launch line. The stronger ball turns at 38 ft and finishes high, the current ball at 42 ft
        hits the pocket, and the weaker ball at 46 ft finishes light.`,
    related: ['dull-and-shiny', 'benchmark-ball', 'roll-out', 'two-and-one-move'],
    figure: (
        <LanePlan feet={[10, LANE.pitFeet]} boards={[1, 27]} distances={[15, 38, 42, 46, 60]}>
            {BALLS.map(({ text, tone, breakFeet, finish, drop }) => {
                const line = hooking({ ...TRACK_SHAPE, bendFeet: breakFeet - 14, breakFeet, finish });
                return (
                    <g key={text}>
                        <BallPath line={line} tone={tone} />
                        <Note at={on(line, breakFeet)} text={text} note={`turns at ${breakFeet} ft`} tone={tone} drop={drop} />
                    </g>
                );
            })}
            <Note at={on(TRACK_LINE, 15)} text="Same launch" note="12 at the arrows" tone="plain" />
        </LanePlan>
    ),
};
