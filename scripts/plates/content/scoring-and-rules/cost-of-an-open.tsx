import { Findings, frameGain, row, Scoresheet } from '../../figures/scoresheet';
import type { PlateSource } from '../../plate';

export const plate: PlateSource = {
    title: 'What One Missed Spare Costs',
    body: `One pin left standing costs much more than one pin, because the spare's bonus goes with it. These two example games
        are identical except for the second ball of the fifth frame. Converted, that frame earns 19. Missed, it earns 9, and the
        gap of 10 is carried to the end: 190 against 180.

        In general the loss is the pin itself plus whatever the next ball knocks down. That makes it 11 when a strike follows.
        It rises to 12 if a strike also came just before, since the missed pin belonged to that bonus too. The familiar figure
        of about 11 pins per open is thus a fair summary for single pins, but it understates a miss that leaves several
        standing.`,
    description: `Two score sheets of nine-count spares with the fifth frame highlighted. Making that spare gives 190 and
        missing it gives 180.`,
    related: ['strike-spare-bonuses', 'costliest-leaves', 'single-pin-window', 'count-after-strikes'],
    figure: (
        <>
            <Scoresheet
                title="Every spare made"
                marks="9/ 9/ 9/ 9/ 9/ 9/ 9/ 9/ 9/ 9/9"
                box={row(54, 50)}
                focus={[5]}
                under={frameGain}
            />
            <Scoresheet
                title="One single pin missed"
                marks="9/ 9/ 9/ 9/ 9- 9/ 9/ 9/ 9/ 9/9"
                box={row(180, 50)}
                focus={[5]}
                under={frameGain}
            />
            <Findings items={[['1 + 9 = 10 pins lost', 'the pin itself and the bonus ball']]} />
        </>
    ),
};
