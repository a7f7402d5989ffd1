import { Bars } from '../../figures/bars';
import type { PlateSource } from '../../plate';

const [AVERAGE, GAME_SPREAD] = [195, 28];

export const plate: PlateSource = {
    title: 'How Many Games Make an Average',
    body: `An average is an estimate of how well someone bowls, and a few games make a loose one. Each bar shows the true levels
        that could plausibly have produced a 195. After three games the range is 32 pins either way. Nine games narrow it to 18,
        thirty to 10 and ninety to 6. Halving the range always takes four times the games.

        One night with each of two balls therefore settles little: even a 20-pin difference in average sits well inside the top
        bar. The ranges are 95 percent intervals, and they assume that single games typically stray about 28 pins from the
        average. A steadier bowler's bars would be shorter. They also assume nothing else changed, so mixing centers or patterns
        adds doubt that more games will not remove.`,
    description: `Four range bars centered on 195. They shrink from plus or minus 32 pins for 3 games to 18 for 9 games, 10 for 30
        and 6 for 90.`,
    related: ['comparing-like-with-like', 'conversion-sample-size', 'league-average'],
    figure: (
        <Bars
            mark={AVERAGE}
            axis={{
                domain: [155, 235],
                ticks: [165, 180, AVERAGE, 210, 225],
                title: `Likely true level behind a ${AVERAGE} average`,
            }}
            rows={[3, 9, 30, 90].map((games) => {
                const margin = (1.96 * GAME_SPREAD) / Math.sqrt(games);
                return {
                    name: `${games} games`,
                    value: `± ${Math.round(margin)} pins`,
                    parts: [{ from: AVERAGE - margin, to: AVERAGE + margin }],
                };
            })}
        />
    ),
};
