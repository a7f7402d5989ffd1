import { Findings, frameGain, row, Scoresheet } from '../../figures/scoresheet';
import { INK, Label } from '../../kit';
import type { PlateSource } from '../../plate';

const GAME = 'X 7/ 9- X X 81 9/ X X X9/';

export const plate: PlateSource = {
    title: 'How Strikes and Spares Add Up',
    body: `A strike is worth ten plus the next two balls, and a spare ten plus the next one. An open frame is worth only the
        pins that fell.

        In this example game the opening strike collects the 7 and the 3 that follow it, for 20. The spare in the second frame
        collects the 9, for 19, and the open third adds its own 9 to reach 48. Bonuses overlap when strikes come together. The 8
        in the sixth frame is counted there, in the fifth and in the fourth, three times in all. Nothing is literally doubled,
        and the bonus is measured in balls, not frames. That is why a total can stay blank until two more frames have been
        started.`,
    description: `A 203 game in two rows, with each frame's value beneath it. Arrows run from the first strike to the next two
        balls and from the first spare to the next ball.`,
    related: ['tenth-frame', 'stringing-strikes', 'cost-of-an-open', 'foul-scoring'],
    figure: (
        <>
            <Label at={[10, 18]} align="start" text="Strike: 2 balls" size={14} color={INK.amber} bold />
            <Label at={[132, 18]} align="start" text="Spare: 1 ball" size={14} color={INK.sky} bold />
            <Scoresheet marks={GAME} frames={[1, 5]} box={row(56, 70)} numbered={false} bonuses={[1, 2]} under={frameGain} />
            <Scoresheet marks={GAME} frames={[6, 10]} box={row(158, 70)} numbered={false} under={frameGain} />
            <Findings
                items={[
                    ['10 + 7 + 3 = 20', 'the strike in frame 1'],
                    ['10 + 9 = 19', 'the spare in frame 2'],
                ]}
            />
        </>
    ),
};
