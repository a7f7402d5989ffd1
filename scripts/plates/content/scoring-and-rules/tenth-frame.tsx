import { Scoresheet } from '../../figures/scoresheet';
import { Caption } from '../../kit';
import type { PlateSource } from '../../plate';

const TENTHS = [
    ['XXX', '10 + 10 + 10', 'strike, then two fill balls'],
    ['XX9', '10 + 10 + 9', 'the last pin costs only one'],
    ['X9/', '10 + 9 + 1', 'this spare earns no extra ball'],
    ['9/X', '9 + 1 + 10', 'spare, then one fill ball'],
    ['9-', '9 + 0', 'open, so no fill ball'],
] as const;

export const plate: PlateSource = {
    title: 'The Tenth Frame and Fill Balls',
    body: `A mark in the tenth frame has no later frame to borrow from, so the bowler rolls its bonus on the spot: two more
        balls after a strike, one after a spare. An open tenth ends at two balls.

        The five boxes show that the frame is simply the sum of its pins. Three strikes make 30, no more, because fill balls
        earn no bonus of their own. A strike and then a spare makes 20, and so does a spare and then a strike. Those two are
        equal only within the frame, though. The first ball of the tenth can also feed a mark in the ninth and a strike in the
        eighth, while the third ball is only ever counted once.`,
    description: `Five tenth frames: three strikes for 30, two strikes and a nine for 29, strike and spare for 20, spare and
        strike for 20, and an open nine.`,
    related: ['strike-spare-bonuses', 'maximum-score', 'strike-percentage'],
    figure: (
        <>
            {TENTHS.map(([marks, text, note], index) => (
                <g key={marks}>
                    <Scoresheet
                        marks={'-- '.repeat(9) + marks}
                        frames={[10, 10]}
                        box={{ x: 30, y: 10 + index * 62, width: 114, height: 52 }}
                        numbered={false}
                        lit="X"
                    />
                    <Caption at={[166, 27 + index * 62]} align="start" size={16} text={text} note={note} />
                </g>
            ))}
        </>
    ),
};
