import { CLOSE_UP, LaneCaption } from '../../figures/lanePlan';
import { CHALLENGE, OilBars, OilMean, OilProfile } from '../../figures/oilProfile';
import { INK, Label } from '../../kit';
import type { PlateSource } from '../../plate';

export const plate: PlateSource = {
    title: 'How Oil Ratio Is Worked Out',
    body: `A pattern's ratio comes from two five-board samples. The oil on boards 18 to 22 is averaged, then divided by the
        average on boards 3 to 7. In this example the middle band stands at 100 and the outer band at 20, giving 5:1. The profile
        is symmetric, so a left-hander's 3 to 7 gives the same answer. About 4:1 or flatter is sport territory, and house
        patterns are usually steeper than this one.

        Doubling every bar would leave the ratio unchanged, as would running the oil farther down the lane. The calculation also
        skips boards 8 to 17, where many lines actually travel. Some sheets compare other bands, so two published ratios are
        comparable only when they were taken from the same boards.`,
    description: `A bar profile of oil with boards 18 to 22 highlighted at height 100 and boards 3 to 7 at height 20. Above it,
        100 divided by 20 gives 5 to 1.`,
    related: ['condition-classes', 'house-pattern', 'sport-pattern', 'pattern-sheet'],
    figure: (
        <OilProfile box={{ ...CLOSE_UP, y: 92, height: 172 }} ruler={[3, 7, 18, 22, 30, 35]} stressed={[3, 7, 18, 22]}>
            <Label at={[180, 30]} text="100 ÷ 20 = 5:1" size={28} bold />
            <OilBars profile={CHALLENGE} color={INK.rule} />
            <OilMean profile={CHALLENGE} boards={[18, 22]} />
            <OilMean profile={CHALLENGE} boards={[3, 7]} />
            <LaneCaption text="Boards" tone="plain" drop={25} />
        </OilProfile>
    ),
};
