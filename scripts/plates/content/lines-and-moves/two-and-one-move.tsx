import { MovePlan, Patch, Rule, Tag } from '../../figures/lanePlan';
import { OilFilm } from '../../figures/oilMap';
import { INK } from '../../kit';
import type { PlateSource } from '../../plate';

export const plate: PlateSource = {
    title: 'The 2-and-1 Move',
    body: `Moves are named feet first, so 2-and-1 means two boards with the stance and one with the target, both the same way.
        Going inside, that is left for a right-hander and right for a left-hander. In the example the dashed line has worn a
        strip in the oil. The new line starts beside that strip, is one board inside at the arrows, and closes on the old path
        until they meet at 45 ft.

        That explains the move's popularity: the front of the lane changes while the breakpoint hardly does. The exact meeting
        place assumes a walk along the new line. For a bowler who walks straight ahead, the paths cross sooner and the new one is
        0.8 of a board outside at 42 ft. A wide worn area can outlast one such move.`,
    description: `A dashed line lies on a worn strip in the oil. A solid line starts 2 boards inside it, is 1 inside at the
        arrows and meets it at 45 ft.`,
    related: ['larger-moves', 'oil-breakdown', 'parallel-move', 'move-arithmetic'],
    figure: (
        <MovePlan
            move={[2, 1]}
            readings={[15, 45]}
            stressed={[45]}
            surface={
                <>
                    <OilFilm />
                    <Patch boards={[9.2, 10.1]} feet={[0, 40]} color={INK.maple} opacity={1} />
                </>
            }
        >
            <Rule from={[9.2, 26]} to={[6, 26]} />
            <Tag at={[4.6, 26]} text="Worn strip" tone="plain" />
        </MovePlan>
    ),
};
