import { Curve, Dot, Graph, Guide, Note } from '../../figures/graph';
import { INK, type Point } from '../../kit';
import type { PlateSource } from '../../plate';

const PAR = 200;
const GAMES = [215, 188, 234, 179, 201, 223];
const STANDINGS = GAMES.map((_, index): Point => [
    index + 1,
    GAMES.slice(0, index + 1).reduce((sum, score) => sum + score - PAR, 0),
]);
const SIDES = ['above', 'right', 'above', 'below', 'below', 'above'] as const;

export const plate: PlateSource = {
    title: 'Plus and Minus on a Standings Sheet',
    body: `Tournament standings usually treat 200 a game as par and list each bowler by the running distance from it. In the
        example, an opening 215 is +15. A 188 gives back 12, leaving +3, and a 234 lifts the total to +37. Games of 179, 201 and
        223 bring it to +16, +17 and finally +40. The line climbs after any game above 200 and falls after any below.

        To recover the pinfall, multiply the games by 200 and add the figure: six games at +40 is 1,240 pins, and −40 would be
        1,160. Unlike golf, plus is good. The number is a total for the whole block, so +40 here is an average a little under 207.
        It says nothing about the cut, which can fall on either side of zero.`,
    description: `A line of running totals above a zero line marked par. After games of 215, 188, 234, 179, 201 and 223 it reads
        plus 15, 3, 37, 16, 17 and 40.`,
    related: ['match-play-bonus', 'league-average', 'stepladder-finals'],
    figure: (
        <Graph
            x={{
                domain: [0, 6.5],
                ticks: STANDINGS.map(([game]) => game),
                format: (game) => String(GAMES[game - 1]),
                title: 'Scores of games 1 to 6',
            }}
            y={{ domain: [-12, 50], ticks: [-10, 0, 10, 20, 30, 40], title: 'Running pins over or under' }}
        >
            <Guide from={[0, 0]} to={[6.5, 0]} color={INK.sky} />
            <Curve points={[[0, 0], ...STANDINGS]} />
            {STANDINGS.map((at, index) => (
                <Dot key={index} at={at} side={SIDES[index]} gap={10} size={16} text={`+${at[1]}`} />
            ))}
            <Note at={[6.5, 0]} side="belowLeft" gap={8} text={`Par: ${PAR} a game`} color={INK.sky} />
        </Graph>
    ),
};
