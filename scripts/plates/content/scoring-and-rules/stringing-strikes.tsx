import { Findings, frameGain, row, Scoresheet } from '../../figures/scoresheet';
import type { PlateSource } from '../../plate';

export const plate: PlateSource = {
    title: 'Why Strikes in a Row Pay More',
    body: `Counting marks does not settle a score, because a strike's value depends on what comes next. Followed by a spare it
        is worth 20. Followed by two more strikes it is worth 30.

        Both example games contain five strikes, five nine-count spares and a nine on the fill ball. In the upper one the
        strikes come together, and the first four frames earn 30, 30, 30 and 29. In the lower one they alternate with spares,
        and no frame earns more than 20. The totals are 234 and 199. A game without an open frame can therefore still finish
        below 200, and two bowlers with the same strike percentage on a night can be far apart on the sheet.`,
    description: `Two score sheets with five strikes and five spares each. Strikes in a row total 234, and alternating strikes
        and spares total 199.`,
    related: ['strike-spare-bonuses', 'strike-percentage', 'strikes-spares-average'],
    figure: (
        <>
            <Scoresheet title="Five in a row" marks="X X X X X 9/ 9/ 9/ 9/ 9/9" box={row(54, 50)} lit="X" under={frameGain} />
            <Scoresheet title="Five apart" marks="X 9/ X 9/ X 9/ X 9/ X 9/9" box={row(180, 50)} lit="X" under={frameGain} />
            <Findings items={[['35 pins from order alone', 'five strikes and five spares in each game']]} />
        </>
    ),
};
