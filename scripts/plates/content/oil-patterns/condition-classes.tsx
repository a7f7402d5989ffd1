import { Bars } from '../../figures/bars';
import { INK } from '../../kit';
import type { PlateSource } from '../../plate';

export const plate: PlateSource = {
    title: 'Standard, Challenge and Sport Leagues',
    body: `USBC puts every league in one of three classes, because the same bowler scores differently as the oil gets flatter. The
        scale is the ratio of oil in the middle of the lane to oil on the outside. Sport conditions run to about 4:1, and averages
        on them are typically 20 or more pins below standard. Challenge covers roughly 4:1 to 7:1 and typically costs 10 to 19.
        Anything steeper is standard, the familiar house shot.

        The class travels with the average: sport and challenge averages are converted upward for standard events. The borders are
        softer than the bars make them look. Some descriptions start house patterns at 6:1, and a league that rotates through a
        mix of patterns can be classed as challenge.`,
    description: `Three bars on an oil ratio scale from 1:1 to 12:1. Sport reaches about 4:1 with averages 20 or more pins lower,
        challenge about 7:1 with averages 10 to 19 lower, and standard covers the rest.`,
    related: ['oil-ratio', 'house-pattern', 'sport-pattern', 'entering-average'],
    figure: (
        <Bars
            heading="Class, and the typical effect on an average"
            axis={{ domain: [1, 12], ticks: [1, 4, 7, 10, 12], format: (ratio) => `${ratio}:1`, title: 'Oil ratio, flat to steep' }}
            rows={[
                {
                    name: 'Sport',
                    value: '20 or more pins lower',
                    parts: [{ from: 1, to: 4, text: 'to about 4', color: INK.coral }],
                },
                { name: 'Challenge', value: '10 to 19 pins lower', parts: [{ from: 4, to: 7, text: 'about 4 to 7' }] },
                { name: 'Standard', value: 'the baseline', parts: [{ from: 7, to: 12, text: 'steeper', color: INK.sky }] },
            ]}
        />
    ),
};
