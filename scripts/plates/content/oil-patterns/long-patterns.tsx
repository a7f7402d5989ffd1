import { BallPath, hooking, LONG_OIL_LINE, Note, on, Rule, Tag } from '../../figures/lanePlan';
import { OilMap } from '../../figures/oilMap';
import type { PlateSource } from '../../plate';

const WIDE = hooking({ laydown: 18, target: 13.5, bendFeet: 32, breakFeet: 48, finish: 10.5 });

export const plate: PlateSource = {
    title: 'How Long Patterns Tend to Play',
    body: `Oil to 44 ft leaves the ball just 16 ft in which to grip and turn, so it cannot come back from far away. Lines on long
        patterns tend to stay nearer the middle. The solid example crosses 16 at the arrows, leaves the oil around board 13 and
        needs only four and a half boards of hook to find the pocket.

        The dashed shot hooks by the same amount, but it has been sent out to board 6 first, and it finishes well wide of the
        head pin. A breakpoint that is comfortable on a house pattern can act like this for either hand. The successful line also
        enters at a shallow angle, about 2.4 degrees here, so a modest-looking hook is normal on long oil and need not mean a
        poor release.`,
    description: `A lane oiled to 44 ft. A solid path leaves the oil near board 13 and reaches the pocket; a dashed path goes out
        to board 6 and misses the head pin.`,
    related: ['short-patterns', 'rule-of-31', 'entry-angle', 'pattern-length'],
    figure: (
        <OilMap length={44} distances={[0, 15, 44, 60]}>
            <Rule from={[30, 44.3]} to={[30, 60]} arrow="both" />
            <Tag at={[30, 52]} text="16 ft dry" tone="plain" />
            <BallPath line={WIDE} dashed />
            <BallPath line={LONG_OIL_LINE} />
            <Note at={on(WIDE, 48)} text="Out to 6" note="misses the head pin" tone="plain" drop={-22} />
            <Note at={on(LONG_OIL_LINE, 44)} text="Exit near 13" note={'4.5 boards from\nthe pocket'} drop={14} />
            <Note at={on(LONG_OIL_LINE, 15)} text="Target 16" note="at the arrows" />
        </OilMap>
    ),
};
