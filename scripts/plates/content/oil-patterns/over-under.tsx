import { CLOSE_UP } from '../../figures/lanePlan';
import { BallOnOil, OilBars, OilProfile, ramp } from '../../figures/oilProfile';
import { Label } from '../../kit';
import type { PlateSource } from '../../plate';

const CLIFF = ramp([9, 10]);
const BLEND = ramp([2, 18]);

export const plate: PlateSource = {
    title: 'Wet-Dry Edges and Over-Under',
    body: `Two shots only two boards apart can meet completely different lanes. The upper example profile drops like a cliff at
        board 10. A ball on 11 rides the full depth of oil and skids, while a ball on 9 has almost none and jumps. The lower
        profile makes the same descent gradually, so those two boards differ only a little and so do the reactions.

        Bowlers call the first case over-under, or wet-dry: one shot overreacts, the next underreacts, and there seems to be
        nothing between. It can arise on either side of the lane. It is easily mistaken for an erratic release, and it makes
        single shots misleading, because a correction for the last miss may simply land the next ball on the other side of the
        edge.`,
    description: `Two oil profiles with balls above boards 9 and 11. Where the oil drops abruptly at board 10 one ball skids and
        the other jumps; on a blended slope they meet similar oil.`,
    related: ['house-pattern', 'oil-ratio', 'oil-breakdown'],
    figure: (
        <>
            <OilProfile box={{ ...CLOSE_UP, height: 114 }} boards={[1, 19]} ceiling={150} ruler={[5, 10, 15]} stressed={[10]}>
                <OilBars profile={CLIFF} />
                <BallOnOil profile={CLIFF} board={11} text="Skids" side="left" tone="subject" />
                <BallOnOil profile={CLIFF} board={9} text="Jumps" side="right" tone="subject" />
                <Label at={[336, 78]} text="Cliff" align="end" size={18} bold />
            </OilProfile>
            <OilProfile box={{ ...CLOSE_UP, y: 170, height: 114 }} boards={[1, 19]} ceiling={150} ruler={[5, 10, 15]}>
                <OilBars profile={BLEND} />
                <BallOnOil profile={BLEND} board={11} text="A little later" side="left" tone="green" />
                <BallOnOil profile={BLEND} board={9} text="A little sooner" side="right" tone="green" />
                <Label at={[336, 234]} text="Blend" align="end" size={18} bold />
            </OilProfile>
        </>
    ),
};
