import { BallDot, Graph, Guide, Note, Region } from '../../figures/graph';
import { INK } from '../../kit';
import type { PlateSource } from '../../plate';

export const plate: PlateSource = {
    title: 'Speed-Dominant and Rev-Dominant',
    body: `Speed carries a ball down the lane before friction can act, and revs give friction something to work with. What shapes
        the shot is the proportion between them. Anywhere along the diagonal band the two are matched, whether both are low or
        both are high. Above it a bowler is called rev-dominant, and the ball tends to hook early. Below it the word is
        speed-dominant, and the ball tends to skid long.

        The two marked bowlers have the same rev rate and land on opposite sides through speed alone. Given the same ball on the
        same lane, one would call it early and the other weak. The axes carry no numbers because there is no agreed boundary, and
        axis tilt, axis rotation and oil all change how a given balance looks.`,
    description: `Rev rate against ball speed, without numbers. A diagonal band is labeled matched; two balls at the same rev rate
        sit in the rev-dominant area above it and the speed-dominant area below.`,
    related: ['ball-speed', 'rev-rate', 'roll-out'],
    figure: (
        <Graph x={{ domain: [0, 10], ends: ['slower', 'faster'], title: 'Ball speed' }} y={{ domain: [0, 10], title: 'Rev rate' }}>
            <Region
                corners={[
                    [0, 0],
                    [0, 2],
                    [8, 10],
                    [10, 10],
                    [10, 8],
                    [2, 0],
                ]}
                color={INK.mint}
            />
            <Note at={[7.9, 7.9]} size={16} text="Matched" color={INK.mint} />
            <Note at={[0.4, 8.7]} side="right" size={16} text="Rev-dominant" note="tends to hook early" />
            <Note at={[9.7, 1.3]} side="left" size={16} text="Speed-dominant" note="tends to skid long" color={INK.sky} />
            <Guide from={[1.5, 5]} to={[8.5, 5]} />
            <Note at={[5.3, 5]} side="above" gap={4} size={12} text="same revs" color={INK.text} />
            <BallDot at={[1.5, 5]} color={INK.amber} />
            <BallDot at={[8.5, 5]} color={INK.sky} />
        </Graph>
    ),
};
