import { Findings, RackCount, row, Scoresheet } from '../../figures/scoresheet';
import type { PlateSource } from '../../plate';

const GAME = 'X X 9/ X 81 X X 9/ X 9/X';
const HALVES = [
    { frames: [1, 5], box: row(14, 80) },
    { frames: [6, 10], box: row(138, 80) },
] as const;

export const plate: PlateSource = {
    title: 'Strike Percentage and Its Denominator',
    body: `A strike percentage is only as clear as the number it is divided by. Every game has ten frames, but the tenth can
        present one, two or three full racks, so a game holds 10 to 12 chances to strike.

        The discs under this example 206 count 11 of them, the last being the fill ball after the spare. Seven, in amber, were
        strikes. That is 64 percent of chances, or 70 percent if the same seven are divided by ten frames. The second method
        flatters, and it would rate a perfect game at 120 percent. Some records avoid that by ignoring fill balls altogether.
        Figures from two scoring systems can be compared only when both count the same way.`,
    description: `A 206 game with its eleven full-rack balls numbered and its seven strikes highlighted: 64 percent of chances,
        or 70 percent of frames.`,
    related: ['tenth-frame', 'pocket-and-carry', 'strikes-spares-average', 'stringing-strikes'],
    figure: (
        <>
            {HALVES.map((plan) => (
                <g key={plan.box.y}>
                    <Scoresheet marks={GAME} {...plan} numbered={false} lit="X" />
                    <RackCount marks={GAME} {...plan} />
                </g>
            ))}
            <Findings
                items={[
                    ['7 of 11 = 64%', 'by full racks'],
                    ['7 of 10 = 70%', 'by frames'],
                ]}
            />
        </>
    ),
};
