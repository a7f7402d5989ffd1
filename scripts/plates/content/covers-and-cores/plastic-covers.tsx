import { BallPath, hooking, Note, on, Tag, TRACK_LINE, TRACK_SHAPE } from '../../figures/lanePlan';
import { OilMap } from '../../figures/oilMap';
import type { PlateSource } from '../../plate';

const PLASTIC = hooking({ ...TRACK_SHAPE, bendFeet: 42, breakFeet: 70, rollFeet: 75 });

export const plate: PlateSource = {
    title: 'Plastic Covers',
    body: `Plastic, or polyester, has the least friction of the common covers and absorbs no oil. Given the same example release
        on a house pattern, it keeps company with a reactive ball through the front of the lane. The difference appears when the
        oil runs out. The dashed reactive grips and turns to the pocket, while the plastic ball barely notices the dry boards and
        carries on toward the corner: the 10 pin here, the 7 for a left-hander.

        That indifference is what bowlers want from a spare ball, since its path changes little between centers or from the first
        game to the third. Nearly straight is not perfectly straight, however. With slow speed, plenty of side rotation or very
        dry lanes, plastic still curves a little.`,
    description: `Two paths from one release on a house pattern. The plastic ball runs almost straight toward the right corner,
        while a dashed reactive path hooks to the pocket.`,
    related: ['straight-or-hook-spares', 'urethane-covers', 'reactive-covers'],
    figure: (
        <OilMap>
            <BallPath line={TRACK_LINE} dashed />
            <BallPath line={PLASTIC} />
            <Tag at={[20.5, 52]} text="Reactive" tone="plain" />
            <Note at={on(PLASTIC, 60)} text="Plastic" note={'nearly straight,\neven on dry boards'} />
            <Note at={[2, 40]} text="Oil ends" note="at 40 ft" tone="blue" bare />
            <Note at={on(PLASTIC, 15)} text="Same release" note="12 at the arrows" tone="plain" />
        </OilMap>
    ),
};
