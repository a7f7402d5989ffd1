import { Knockout } from '../../figures/bracket';
import { Caption, INK } from '../../kit';
import type { PlateSource } from '../../plate';

export const plate: PlateSource = {
    title: 'How Side Brackets Work',
    body: `A side bracket needs no extra bowling. Eight entrants are drawn into pairs, and the league or tournament games they
        are already rolling decide the matches. Game 1 cuts the field to four, game 2 to two, and game 3 picks the winner.

        In this example entry A's 235 is the second-best score of the round, and it goes out to B's 240. C advances with 185
        against 180, then wins twice more. Nothing carries from one round to the next, so a big game helps only if it comes
        against the right opponent at the right time. One bowler can enter several brackets and get different results from the
        same three scores. Brackets may be run scratch or with handicap.`,
    description: `An eight-bowler bracket over three games. In game 1 a 235 loses to a 240, while a 185 beats a 180 and that
        bowler goes on to win.`,
    related: ['stepladder-finals', 'handicap', 'match-play-bonus'],
    figure: (
        <>
            <Knockout
                scores={{
                    'Entry A': [235],
                    'Entry B': [240, 192],
                    'Entry C': [185, 204, 216],
                    'Entry D': [180],
                    'Entry E': [201, 188],
                    'Entry F': [196],
                    'Entry G': [174],
                    'Entry H': [210, 221, 199],
                }}
                fills={{ 'Entry A': INK.coral, 'Entry C': INK.amber }}
            />
            <Caption at={[303, 76]} size={16} color={INK.coral} text="235 is out" note="in game 1" />
            <Caption at={[303, 250]} size={16} text="185 survives" note="and goes on to win" />
        </>
    ),
};
