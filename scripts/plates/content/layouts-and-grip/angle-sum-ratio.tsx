import { Bars } from '../../figures/bars';
import { INK, Label } from '../../kit';
import type { PlateSource } from '../../plate';

const LAYOUTS = [
    { name: 'Quick to roll', drilling: 30, val: 30 },
    { name: 'More skid, shorter hook', drilling: 65, val: 35 },
    { name: 'Less skid, longer hook', drilling: 35, val: 65 },
    { name: 'Slow to roll', drilling: 70, val: 70 },
];

export const plate: PlateSource = {
    title: 'Angle Sum and Angle Ratio',
    body: `The two angles of a dual angle layout are often read together. Their sum, the whole length of each bar, suggests how
        long the ball takes to reach its roll. Sums typically run from about 30 to 160 degrees, so the 60 at the top is a quick
        layout and the 140 at the bottom a slow one.

        The middle bars both total 100 and spend it differently. With 65 + 35, the larger drilling angle points to more skid and
        the smaller VAL angle to a short, quick hook. With 35 + 65, the ball tends to start sooner and curve for longer. The
        numbers mean the same for either hand. They are a rule of thumb, and degrees do not convert to feet: cover, surface and
        oil can each outweigh them.`,
    description: `Four stacked bars of drilling angle plus VAL angle: 30 and 30, 65 and 35, 35 and 65, and 70 and 70. The middle
        two are equally long but divided differently.`,
    related: ['dual-angle-notation', 'drilling-angle', 'val-angle', 'skid-hook-roll'],
    figure: (
        <Bars
            top={36}
            axis={{ domain: [0, 140] }}
            rows={LAYOUTS.map(({ name, drilling, val }) => ({
                name,
                value: `sum ${drilling + val}°`,
                parts: [
                    { from: 0, to: drilling, text: `${drilling}°`, color: INK.sky },
                    { from: drilling, to: drilling + val, text: `${val}°`, color: INK.mint },
                ],
            }))}
        >
            <Label at={[178, 20]} text="Drilling angle" align="end" size={16} color={INK.sky} bold />
            <Label at={[184, 20]} text="+ VAL angle" align="start" size={16} color={INK.mint} bold />
        </Bars>
    ),
};
