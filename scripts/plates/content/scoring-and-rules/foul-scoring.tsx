import { Findings, row, Scoresheet } from '../../figures/scoresheet';
import { Callout } from '../../kit';
import type { PlateSource } from '../../plate';

export const plate: PlateSource = {
    title: 'How a Foul Is Scored',
    body: `A foul occurs when part of the bowler's body touches on or beyond the foul line during a delivery. The ball counts as
        thrown, and whatever it knocked down counts as zero.

        The second frame of this example starts with a foul. A full rack goes back up, and clearing it with the next ball makes a
        spare, not a strike. The opening strike still gets 20, from a zero and a ten. In the third frame the foul comes on the
        second ball, so the first ball's 8 stands and nothing is added, for a total of 46. A foul does not wipe out the whole
        frame, and there is no further penalty beyond the pins of that one ball.`,
    description: `Three frames totaling 46: a strike, a foul followed by a spare, and an eight followed by a foul. Both fouls
        are called out.`,
    related: ['legal-pinfall', 'strike-spare-bonuses', 'lane-dimensions'],
    figure: (
        <>
            <Callout from={[151, 90]} to={[132, 30]} text="First-ball foul" note="the rack is reset" />
            <Callout from={[323, 90]} to={[304, 30]} text="Second-ball foul" note="the 8 still counts" />
            <Scoresheet
                marks="X F/ 8F"
                box={row(92, 126)}
                numbered={false}
                lit="F"
                under={({ number }) => ['10 + 0 + 10', '0 + 10 + 8', '8 + 0'][number - 1]}
            />
            <Findings items={[['F is a ball worth zero', 'all ten on the next ball make only a spare']]} />
        </>
    ),
};
