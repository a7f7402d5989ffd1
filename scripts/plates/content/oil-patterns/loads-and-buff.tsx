import { CrossLine, LanePlan, Note, Patch, Stretch } from '../../figures/lanePlan';
import { OIL_INK } from '../../figures/oilMap';
import type { PlateSource } from '../../plate';

const LOADS = [
    { board: 2, end: 8 },
    { board: 7, end: 16 },
    { board: 11, end: 25 },
];

export const plate: PlateSource = {
    title: 'Loads and the Buff Zone',
    body: `One sweep of oil across the lane is a load, named for the boards where it starts and stops, each counted from its own
        gutter. A 2-to-2 load covers nearly the full width, while an 11-to-11 wets only the middle. In this simplified example
        the widest loads end at 8 ft, the 7-to-7 at 16 ft and the narrowest at 25 ft. Layering them builds the peak in the
        center.

        From there to 40 ft the machine typically adds nothing and only brushes, or buffs, what it carries into a fading film.
        That stretch still counts in the pattern's length, so "40 ft" does not mean 40 ft of heavy oil. A greater share of 2-to-2
        loads raises the edges toward the middle, and the lane plays harder.`,
    description: `Three nested blocks of oil: 2-to-2 ending at 8 ft, 7-to-7 at 16 ft and 11-to-11 at 25 ft. A brushed film fades
        from there to 40 ft.`,
    related: ['forward-reverse-oil', 'lengthwise-taper', 'oil-ratio'],
    figure: (
        <LanePlan
            feet={[0, 45]}
            distances={[0, 8, 16, 25, 40]}
            surface={
                <>
                    {[28, 31, 34, 37, 40].map((end) => (
                        <Patch key={end} boards={[2, 38]} feet={[0, end]} color={OIL_INK} opacity={end === 40 ? 0.13 : 0.05} />
                    ))}
                    {LOADS.map(({ board, end }) => (
                        <Patch key={board} boards={[board, 40 - board]} feet={[0, end]} color={OIL_INK} opacity={0.5} />
                    ))}
                </>
            }
        >
            <CrossLine feet={40} />
            <Stretch feet={[25, 40]} text="Buff zone" note="brush only" />
            {LOADS.map(({ board, end }) => (
                <Note
                    key={board}
                    at={[board + 1, end - 4.5]}
                    text={`${board}-to-${board}`}
                    note={`loads end at ${end} ft`}
                    tone="blue"
                />
            ))}
        </LanePlan>
    ),
};
