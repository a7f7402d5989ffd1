import { CLOSE_UP, LaneCaption } from '../../figures/lanePlan';
import { banded, HOUSE, OilBars, OilProfile } from '../../figures/oilProfile';
import { INK, Label, Stroke } from '../../kit';
import type { PlateSource } from '../../plate';

export const plate: PlateSource = {
    title: 'Forward Oil and Reverse Oil',
    body: `A lane machine makes a round trip, and it can lay oil in both directions. What it applies on the way to the pins is
        forward oil; what it adds on the way back to the foul line is reverse oil. A sheet's composite graph stacks the two for
        each board. Here the example house pattern has been given an invented division, blue for forward and amber for reverse,
        and the top of each bar is that board's total.

        What the stack cannot show is distance. A tall bar might be a deep deposit in the first few yards or a thinner one
        carried most of the pattern's length. Two patterns with matching composites can therefore differ in the midlane, which
        only the overhead map or the load table reveals.`,
    description: `Stacked bars of oil across the lane, forward oil below and reverse oil on top. A key shows the machine
        traveling from the foul line to the pins and back.`,
    related: ['loads-and-buff', 'lengthwise-taper', 'pattern-sheet'],
    figure: (
        <OilProfile box={{ ...CLOSE_UP, y: 100, height: 164 }}>
            <Label at={[24, 49]} text="Foul line" align="start" />
            <Label at={[336, 49]} text="Pins" align="end" />
            <Label at={[180, 23]} text="Reverse: coming back" size={14} color={INK.amber} bold />
            <Stroke
                points={[
                    [296, 41],
                    [84, 41],
                ]}
                color={INK.amber}
                width={2.5}
                arrow="end"
            />
            <Stroke
                points={[
                    [84, 57],
                    [296, 57],
                ]}
                color={INK.sky}
                width={2.5}
                arrow="end"
            />
            <Label at={[180, 74]} text="Forward: going out" size={14} color={INK.sky} bold />
            <OilBars profile={HOUSE} color={INK.amber} />
            <OilBars profile={banded([3, 6, 28, 52, 58])} />
            <LaneCaption text="Total on each board" tone="plain" drop={25} />
        </OilProfile>
    ),
};
