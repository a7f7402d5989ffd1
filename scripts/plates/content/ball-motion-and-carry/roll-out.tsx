import { abreast, BallPath, Dot, hooking, LaneCaption, LanePlan, on, Patch, Tag } from '../../figures/lanePlan';
import { INK } from '../../kit';
import type { PlateSource } from '../../plate';

const EARLY = hooking({ laydown: 15, target: 11.5, bendFeet: 18, breakFeet: 31, rollFeet: 45, finish: 15.3 });
const LATE = hooking({ laydown: 15, target: 14.6, bendFeet: 52, breakFeet: 53, rollFeet: 60, finish: 15.3 });
const SHOTS = [
    { text: 'Roll-out', note: 'hook is over by 45 ft', tag: 'Hook ends', feet: 45, tone: 'subject', line: EARLY },
    { text: 'Too much skid', note: 'no bend until 52 ft', tag: 'Hook starts', feet: 52, tone: 'blue', line: LATE },
] as const;

export const plate: PlateSource = {
    title: 'Roll-Out Versus Too Much Skid',
    body: `Both example shots arrive light and hit without much effect, and from the pins alone they could be twins. The left
        ball found friction early. It did its turning in the midlane, finished by 45 ft, and rolled the rest of the way on a
        straight, shallow line. That is usually called roll-out. The right ball slid through the midlane and was only starting to
        bend at 52 ft, so it ran out of lane.

        Each looks like a ball that will not hook, and it is natural to blame oil for both. But the first has met too much
        friction and the second too little, so whatever helps one tends to worsen the other. For either hand, the evidence lies
        around 20 to 45 ft: one path curves there and the other does not.`,
    description: `Two lanes with the midlane shaded and a light hit on each. One path curves in the midlane and is straight from
        45 ft; the other is straight until 52 ft.`,
    related: ['skid-hook-roll', 'lane-zones', 'ball-change', 'flat-ten'],
    figure: (
        <>
            {SHOTS.map(({ text, note, tag, feet, tone, line }, index) => (
                <LanePlan key={text} box={abreast(index, 2)} surface={<Patch feet={[20, 45]} color={INK.marking} opacity={0.14} />}>
                    <BallPath line={line} tone={tone} />
                    <Dot at={on(line, feet)} tone={tone} />
                    <Tag at={[line(feet) + 12.5, feet]} text={tag} tone={tone} />
                    <Tag at={[29, 26]} text="Midlane" tone="plain" />
                    <LaneCaption text={text} note={note} tone={tone} />
                </LanePlan>
            ))}
        </>
    ),
};
