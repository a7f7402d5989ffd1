import { abreast, BallPath, CrossLine, Dot, hooking, LaneCaption, LanePlan, on, Tag, TRACK_SHAPE } from '../../figures/lanePlan';
import type { PlateSource } from '../../plate';

const FINISHES = [
    { text: '500 grit', note: 'early, smooth', tone: 'subject', bendFeet: 19, breakFeet: 34, rollFeet: 58 },
    { text: '2000 grit', note: 'in between', tone: 'green', bendFeet: 28, breakFeet: 42 },
    { text: 'Polished', note: 'late, sharp', tone: 'blue', bendFeet: 38, breakFeet: 46, rollFeet: 53 },
] as const;

export const plate: PlateSource = {
    title: 'Surface Moves the Hook Point',
    body: `One ball can act like three, depending on its finish. Each example lane has an identical launch, and the dashed line
        marks where the path starts to bend. Sanded at 500 grit, the cover bites through the oil soonest and makes a long,
        rounded curve. At 2000 the bend begins farther on. Polished, the ball skids longest and packs its turn into the last part
        of the lane. The distances are illustrative, and the order holds for either hand.

        Because the shiny ball's move is the most visible, it is often believed to hook the most. Timing is the more dependable
        difference. Whether an earlier start also covers more boards depends on the oil: on a dry lane, a rough surface can
        finish hooking well before the pins.`,
    description: `Three lanes with the same launch. The path starts to bend earliest at 500 grit, later at 2000 grit, and latest
        and most sharply when polished.`,
    related: ['grit-numbers', 'polish-and-compound', 'lane-shine', 'arc-and-flip'],
    figure: (
        <>
            {FINISHES.map(({ text, note, tone, ...shape }, index) => {
                const line = hooking({ ...TRACK_SHAPE, ...shape });
                return (
                    <LanePlan key={text} box={abreast(index, 3)} boards={[1, 27]}>
                        <CrossLine feet={shape.bendFeet} />
                        <BallPath line={line} to={shape.bendFeet} tone="plain" width={1.5} />
                        <BallPath line={line} from={shape.bendFeet} tone={tone} width={3} />
                        <Dot at={on(line, shape.bendFeet)} tone={tone} />
                        <Tag at={[20.5, shape.bendFeet]} text="Bend" tone={tone} />
                        <LaneCaption text={text} note={note} tone={tone} />
                    </LanePlan>
                );
            })}
        </>
    ),
};
