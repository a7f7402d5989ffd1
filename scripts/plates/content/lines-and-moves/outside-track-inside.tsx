import { BallPath, DEEP_LINE, LanePlan, Note, on, OUTSIDE_LINE, Tag, TRACK_LINE } from '../../figures/lanePlan';
import type { PlateSource } from '../../plate';

const LINES = [
    { text: 'Deep', line: DEEP_LINE, tone: 'green', breakFeet: 45, drop: -30 },
    { text: 'Track', line: TRACK_LINE, tone: 'subject', breakFeet: 42, drop: 0 },
    { text: 'Outside', line: OUTSIDE_LINE, tone: 'blue', breakFeet: 38, drop: 25 },
] as const;

export const plate: PlateSource = {
    title: 'Outside, Track and Deep Lines',
    body: `Bowlers sort lines by where they cross the arrows. An outside line stays near the first arrow, a track line runs
        around the second or a little inside it, and a deep line starts from the middle of the lane or beyond. The three examples
        cross 6, 12 and 20, counted from either hand's own gutter.

        From the approach they look like different games, with 14 boards between the extremes. Down the lane they gather: the
        breakpoints are 5, 8 and 10, a spread of only five boards, and all end in the same pocket. What really separates them is
        the oil they travel through on the way. Playing deep is often taken to mean a sharper entry, yet here the deep line
        arrives at 3.8 degrees and the outside line at 4.7.`,
    description: `Three paths cross the arrows on boards 6, 12 and 20, narrow to breakpoints on 5, 8 and 10, and meet in the
        pocket.`,
    related: ['writing-a-line', 'larger-moves', 'entry-angle'],
    figure: (
        <LanePlan>
            {LINES.map(({ text, line, tone }) => (
                <BallPath key={text} line={line} tone={tone} />
            ))}
            {LINES.map(({ text, line, tone, breakFeet, drop }) => (
                <g key={text}>
                    <Tag at={on(line, 15)} text={line(15)} tone={tone} />
                    <Note
                        at={on(line, breakFeet)}
                        text={text}
                        note={`breaks on ${Math.round(line(breakFeet))} at ${breakFeet} ft`}
                        tone={tone}
                        drop={drop}
                    />
                </g>
            ))}
            <Note at={[3.8, 15]} text="14 boards apart" note="at the arrows" tone="plain" bare />
        </LanePlan>
    ),
};
