import { CLOSE_UP, LaneCaption } from '../../figures/lanePlan';
import { HOUSE, OilBars, OilOutline, OilProfile, scaled, worn } from '../../figures/oilProfile';
import { Callout, INK } from '../../kit';
import type { PlateSource } from '../../plate';

const LATE = worn(scaled(HOUSE, 0.95), [9, 15], 0.75);

export const plate: PlateSource = {
    title: 'Breakdown: Where the Oil Goes',
    body: `The rings of oil on a returning ball came off the lane. One shot removes very little, but a league sends shot after
        shot along nearly the same strip. In this example the white outline is the fresh house pattern and the blue bars are what
        remains at the end of the night. Most boards are almost untouched, but the amber oil is gone, leaving a trough from 9 to
        15 on the right-handers' side.

        A ball rolling in that trough meets friction sooner, starts its hook sooner and tends to finish high. Just inside it, the
        oil is close to new. Breakdown is thus local: it is not the whole lane drying with time. Left-handers wear a trough of
        their own, and its depth depends on how many of them there are and what they throw.`,
    description: `An outline of the fresh house profile over bars of the oil left at the end of the night. A deep trough has been
        worn between boards 9 and 15.`,
    related: ['carrydown', 'two-and-one-move', 'left-right-traffic', 'transition-trail'],
    figure: (
        <OilProfile box={{ ...CLOSE_UP, y: 44, height: 220 }} ruler={[5, 9, 15, 20, 25, 30, 35]} stressed={[9, 15]}>
            <OilBars profile={HOUSE} boards={[9, 15]} color={INK.amber} />
            <OilBars profile={LATE} />
            <OilOutline profile={HOUSE} />
            <Callout from={[160, 44]} to={[96, 44]} text="Fresh oil" color={INK.text} />
            <Callout from={[122, 116]} to={[104, 116]} text="End of night" color={INK.sky} />
            <Callout from={[236, 104]} to={[260, 104]} text="Oil removed" note={'where the\nballs rolled'} />
            <LaneCaption text="Boards" tone="plain" drop={25} />
        </OilProfile>
    ),
};
