import {
    abreast,
    BallPath,
    Dot,
    hooking,
    LaneCaption,
    LanePlan,
    pinAt,
    relaunched,
    Rule,
    straightTo,
    Tag,
} from '../../figures/lanePlan';
import type { PlateSource } from '../../plate';

const PIN = pinAt(4);
const LANES = [
    { text: 'Oily', tone: 'blue', breakFeet: 44, finish: 14.5, tag: [15.5, 61.7] },
    { text: 'Dry', tone: 'violet', breakFeet: 27, finish: 28.5, tag: [31, 49] },
    { text: 'Normal', tone: 'green', breakFeet: 36, finish: 21.8, tag: [10.5, 57] },
] as const;

export const plate: PlateSource = {
    title: 'Straight and Hooking Spare Shots',
    body: `Both lanes show a right-hander's try at a lone 4 pin, the counterpart of a left-hander's 6. On the left, the ball goes
        where it was pointed. Friction hardly enters into it, so one stance and target serve on fresh oil, on worn lanes and in
        an unfamiliar center.

        On the right, a single hooking launch has three example endings. With the expected friction it covers the pin. On an
        oilier lane it skids by on one side, and on a drier lane it hooks past on the other, though the bowler did nothing
        different. A straight shot removes that variable but none of the error in aim. Hook also has its uses on some multi-pin
        leaves, where the ball's angle helps it drive through to a pin standing behind.`,
    description: `Two lanes with a lone 4 pin. A straight path hits it on one; on the other a hooking launch fans into three,
        missing right on oil, hitting on a normal lane and missing left on a dry one.`,
    related: ['plastic-covers', 'corner-pins', 'single-pin-window', 'sleepers'],
    figure: (
        <>
            <LanePlan box={abreast(0, 2)} standing={[4]} numberedPins={[4]}>
                <BallPath line={straightTo(12, PIN)} to={PIN[1]} />
                <Tag at={[14, 50]} text="Any oil" />
                <LaneCaption text="Straight" note="one finish" />
            </LanePlan>
            <LanePlan box={abreast(1, 2)} standing={[4]} numberedPins={[4]}>
                {LANES.map(({ text, tone, tag, ...shape }) => {
                    const line = relaunched(hooking({ laydown: 10, target: 10, bendFeet: 20, ...shape }), 0, 2);
                    return (
                        <g key={text}>
                            <BallPath line={line} to={PIN[1]} tone={tone} />
                            <Tag at={tag} text={text} tone={tone} />
                        </g>
                    );
                })}
                <Rule from={[24.2, 57]} to={[17, 57]} tone="green" />
                <Dot at={[24.2, 57]} tone="green" />
                <LaneCaption text="Hooking" note="one launch, three finishes" tone="plain" />
            </LanePlan>
        </>
    ),
};
