import { LANE } from '@downlane/shared';
import { BallPath, LanePlan, Note, on, Patch, pinAt, straight, straightTo } from '../../figures/lanePlan';
import type { PlateSource } from '../../plate';

const [, PIN_FEET] = pinAt(10);
const ACROSS = straightTo(25, [5, PIN_FEET]);

export const plate: PlateSource = {
    title: 'Corner Pins and the Cross-Lane Line',
    body: `A lone pin in mid-lane can be touched by a ball anywhere in a band 12.6 boards wide. The 10 pin stands so near the
        edge that part of its band is gutter, leaving 8.9 boards, from the edge to board 9.4. The 7 pin has the same window on
        the other side, and either hand has to deal with both.

        Both example paths arrive on board 5. The dashed one runs beside the gutter for the whole trip, so an early wander
        outward ends it. The solid one starts on 25, passes over the middle arrow and nears the edge only in the last few feet.
        Crossing the lane does not make the window any wider; it provides room on the way there. A ball that drops off first
        scores nothing, even if it bounces out.`,
    description: `Two straight paths reach board 5 beside a lone 10 pin, one along the gutter and one from board 25 over the
        middle arrow. A band 8.9 boards wide is highlighted at the pin.`,
    related: ['single-pin-window', 'straight-or-hook-spares', 'flat-ten', 'legal-pinfall'],
    leaves: ['10', '7'],
    figure: (
        <LanePlan standing={[10]} numberedPins={[10]} surface={<Patch boards={[1, 8.9]} feet={[60, LANE.pitFeet]} />}>
            <BallPath line={straight(5, 5)} to={PIN_FEET} dashed />
            <BallPath line={ACROSS} to={PIN_FEET} />
            <Note at={[0.5, 60.6]} text="8.9-board window" note="edge to board 9.4" bare />
            <Note at={[5, 36]} text="Down board 5" note={'beside the gutter\nall the way'} tone="plain" />
            <Note at={on(ACROSS, 16)} text="Cross-lane" note={'from 25, over the\nmiddle arrow'} drop={-10} />
        </LanePlan>
    ),
};
