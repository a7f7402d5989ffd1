import { CLOSE_UP } from '../../figures/lanePlan';
import { HOUSE, OilBars, OilProfile } from '../../figures/oilProfile';
import { INK, Label } from '../../kit';
import type { PlateSource } from '../../plate';

export const plate: PlateSource = {
    title: 'Oil Volume Is Not Oil Length',
    body: `All the oil on a lane would fit in a tablespoon or two. Volume is that total in milliliters: an ordinary night has
        roughly 18 to 22, while 26 counts as medium. The two example profiles cut across the lane, one bar to a board. They share a
        shape, a ratio and a 40 ft length, but every bar of the 30 mL pattern stands one and a half times as tall as its partner
        at 20 mL.

        "Heavy" and "long" often get used as if they were one thing. They are set separately. A large volume can be packed into a
        short pattern, and a small one spread thinly down a long pattern. Nor does the total say which boards received it, so the
        outside of a high-volume lane may still be nearly dry.`,
    description: `Two bar profiles of oil across the lane with the same shape and 40 ft length. The 30 mL profile is one and a
        half times as tall as the 20 mL one.`,
    related: ['pattern-sheet', 'pattern-length', 'oil-ratio'],
    figure: (
        <>
            <Label at={[24, 28]} text="20 mL" align="start" size={22} color={INK.sky} bold />
            <Label at={[24, 49]} text="40 ft long" align="start" color={INK.muted} />
            <OilProfile box={{ ...CLOSE_UP, y: 22, height: 82 }}>
                <OilBars profile={HOUSE} />
            </OilProfile>
            <Label at={[24, 164]} text="30 mL" align="start" size={22} color={INK.amber} bold />
            <Label at={[24, 185]} text="40 ft long" align="start" color={INK.muted} />
            <Label at={[336, 168]} text={'1.5 × the oil\non every board'} align="end" />
            <OilProfile box={{ ...CLOSE_UP, y: 158, height: 82 * 1.5 }}>
                <OilBars profile={HOUSE} color={INK.amber} />
            </OilProfile>
        </>
    ),
};
