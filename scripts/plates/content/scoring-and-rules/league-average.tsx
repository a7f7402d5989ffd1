import { Ruler } from '../../figures/bars';
import { INK } from '../../kit';
import type { PlateSource } from '../../plate';

const GAMES = 33;

export const plate: PlateSource = {
    title: 'How a League Average Is Figured',
    body: `A league average is total pins divided by games bowled, and any fraction is thrown away. The ruler magnifies the space
        between 190 and 191 for an example bowler with 33 games. A total of 6,270 pins is exactly 190. Another 29 pins makes
        6,299, which works out to 190.88 and still goes on the sheet as 190. The average turns over only at 6,303.

        Ordinary rounding would call 190.88 a 191, so a calculator or a display with decimals can seem to disagree with the
        standings. The dropped pins are not lost. They stay in the total, and the division is done afresh each week. One point of
        average takes as many pins as there are games, which is why it moves so slowly late in a season.`,
    description: `A ruler from 190 to 191 for 33 games. Totals of 6,270 and 6,299 pins both fall in the stretch that counts as
        190; 6,303 pins reaches 191.`,
    related: ['entering-average', 'handicap', 'average-sample-size'],
    figure: (
        <Ruler
            axis={{ domain: [189.96, 191], ticks: [190, 190.25, 190.5, 190.75, 191], title: `Pins ÷ ${GAMES} games` }}
            readings={[6270, 6299, 6303].map((pins) => {
                const average = pins / GAMES;
                const turnsOver = average >= 191;
                return {
                    at: average,
                    text: `${pins.toLocaleString('en-US')} pins`,
                    note: `${average.toFixed(2)}, listed as ${Math.floor(average)}`,
                    side: turnsOver ? 'right' : 'left',
                    color: turnsOver ? INK.mint : INK.amber,
                };
            })}
            spans={[{ from: 190, to: 6302 / GAMES, text: 'All 190', note: 'the fraction is\ndropped, never\nrounded up' }]}
        />
    ),
};
