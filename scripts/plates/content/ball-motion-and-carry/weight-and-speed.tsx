import { Bars } from '../../figures/bars';
import { INK } from '../../kit';
import type { PlateSource } from '../../plate';

const KILOGRAMS_PER_POUND = 0.45359;
const METERS_PER_SECOND_PER_MPH = 0.44704;
const SHOTS = [
    { pounds: 16, mph: 17, text: 'one pound heavier', color: INK.sky },
    { pounds: 15, mph: 17, text: 'starting point', color: INK.rule },
    { pounds: 14, mph: 17, text: 'one pound lighter', color: INK.sky },
    { pounds: 15, mph: 16, text: 'one mph slower', color: INK.amber },
];

export const plate: PlateSource = {
    title: 'Ball Weight Against Ball Speed',
    body: `A ball's forward energy grows in step with its weight but with the square of its speed. At 17 mph, balls of 14, 15 and
        16 pounds carry 183, 196 and 210 joules, so each pound is worth about 7 percent. The bottom bar keeps the 15-pound ball
        and slows it by one mile per hour. That costs a little over 11 percent and leaves 174 joules, less than the 14-pounder has
        at full speed.

        A heavier ball therefore brings more energy only if it gives up very little speed. Energy is also just one part of carry.
        Extra weight reduces deflection as the ball drives through the rack, and these bars leave out rotation, entry angle and
        where the head pin is struck.`,
    description: `Four bars of forward energy. At 17 mph, 16, 15 and 14 pounds give 210, 196 and 183 joules; 15 pounds at 16 mph
        gives the least, 174.`,
    related: ['ball-speed', 'ball-deflection', 'core-numbers-by-weight'],
    figure: (
        <Bars
            axis={{ domain: [0, 220], ticks: [0, 50, 100, 150, 200], title: 'Forward energy in joules' }}
            rows={SHOTS.map(({ pounds, mph, ...part }) => {
                const joules = (pounds * KILOGRAMS_PER_POUND * (mph * METERS_PER_SECOND_PER_MPH) ** 2) / 2;
                return {
                    name: `${pounds} lb at ${mph} mph`,
                    value: `${Math.round(joules)} J`,
                    parts: [{ from: 0, to: joules, ...part }],
                };
            })}
        />
    ),
};
