import { Stepladder } from '../../figures/bracket';
import type { PlateSource } from '../../plate';

export const plate: PlateSource = {
    title: 'Stepladder Finals',
    body: `A stepladder turns qualifying order into a head start. With five finalists, the fifth seed meets the fourth, usually
        over a single game. The loser is out, and the winner climbs to face the third seed, then the second, then the leader.

        The top seed needs one victory and can finish no lower than second. The fifth seed needs four in a row. In exchange,
        whoever is climbing has just bowled on the pair and has watched its oil change, while each waiting seed arrives with
        only practice shots to go on. Qualifying pins normally do not carry into these matches, so a large lead and a one-pin
        lead buy the same rung. Events vary the number of finalists.`,
    description: `Four matches rise like stairs. Seeds 5 and 4 meet first, and each winner climbs to meet seed 3, seed 2 and
        finally seed 1 for the title.`,
    related: ['match-play-bonus', 'side-brackets', 'lane-pair', 'oil-breakdown'],
    figure: <Stepladder seeds={5} />,
};
