import { LoftFlight } from '../../figures/sideView';
import { Caption, Card, INK, Label } from '../../kit';
import type { PlateSource } from '../../plate';

const WORN_FEET = [3.2, 6.8] as const;

export const plate: PlateSource = {
    title: 'What Loft Takes Out of Play',
    body: `Loft is how far past the foul line the ball first touches down. Until then it has no friction to respond to, so it
        neither hooks nor gives up speed to the lane. In the upper example the ball lands at 2 feet and has to cross a patch
        where the oil has worn away. In the lower one it lands at 8 feet and never meets that patch. It also has 6 feet less
        lane to work with: 52 feet to the head pin instead of 58.

        The effect is the same for either hand, and board numbers do not capture it. Two shots with identical feet and target
        can react differently because of loft alone. Height is a separate matter: a high, short toss skips no more lane than a
        low one landing on the same spot.`,
    description: `Two side views of the front of a lane. A ball landing at 2 feet goes on across a worn patch; a ball landing at
        8 feet flies over it.`,
    related: ['lane-zones', 'oil-breakdown', 'laydown-point', 'skid-hook-roll'],
    figure: (
        <>
            <Card box={{ x: 6, y: 6, width: 348, height: 139 }} />
            <Caption at={[18, 24]} align="start" size={16} text="Short loft" color={INK.sky} />
            <LoftFlight y={106} landingFeet={2} wornFeet={WORN_FEET} color={INK.sky} />
            <Card box={{ x: 6, y: 151, width: 348, height: 163 }} />
            <Caption at={[18, 169]} align="start" size={16} text="Long loft" />
            <LoftFlight y={275} landingFeet={8} wornFeet={WORN_FEET} color={INK.amber} />
            <Label at={[160, 240]} text="No friction in the air" />
        </>
    ),
};
