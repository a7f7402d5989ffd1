import { Findings, frameGain, row, Scoresheet } from '../../figures/scoresheet';
import type { PlateSource } from '../../plate';

const GAME = 'X X 9/ X 81 X X X X XXX';

export const plate: PlateSource = {
    title: 'Working Out the Maximum Left',
    body: `No frame can be worth more than 30, which makes the best possible finish quick to work out. After an open frame every
        bonus has been settled, so adding 30 for every unplayed frame to the total gives the ceiling.

        The example stands at 97 after an open fifth. The dark frames fill the rest with strikes, adding 150 for a maximum of
        247. That takes seven strikes, since the tenth needs three. The shortcut changes when the latest frame is a mark,
        because the total on the sheet is then incomplete. A pending spare can become 20 and a pending strike 30, and those go
        in first. A maximum shows when a match is out of reach; it is no forecast.`,
    description: `A score sheet with five frames bowled for 97. The other five are ghosted as strikes, each adding 30, to reach
        247.`,
    related: ['tenth-frame', 'strike-spare-bonuses', 'over-and-under'],
    figure: (
        <>
            <Scoresheet title="After five frames" marks={GAME} frames={[1, 5]} box={row(38, 70)} numbered={false} focus={[5]} />
            <Scoresheet
                title="Striking out from there"
                marks={GAME}
                frames={[6, 10]}
                box={row(156, 70)}
                numbered={false}
                ghostFrom={6}
                under={frameGain}
            />
            <Findings items={[['97 + 5 × 30 = 247', 'running score plus 30 for each frame left']]} />
        </>
    ),
};
