import { DEGREES_PER_INCH, Mark, PIN_OUT_INCHES } from '../../figures/ballFace';
import { BallSection, Diameter } from '../../figures/ballSection';
import { Callout, circleArc, Disc, INK, Label, polar, shift, Stroke, type Point } from '../../kit';
import type { PlateSource } from '../../plate';

const ball = { centre: [134, 184], radius: 122 } as const;
const PIN_DEGREES = 85;
const cgDegrees = PIN_DEGREES - PIN_OUT_INCHES * DEGREES_PER_INCH;
const pin = polar(ball.centre, ball.radius, PIN_DEGREES);
const cg = polar(ball.centre, ball.radius, cgDegrees);
const coreCentre: Point = [pin[0], ball.centre[1] - 10];
const massCentre = polar(ball.centre, 15, cgDegrees);

export const plate: PlateSource = {
    title: 'Pin-Out Distance and Top Weight',
    body: `A core rarely sits dead center, and its offset is exaggerated here. One line follows the core's axis out to the pin.
        The other starts at the middle of the ball, passes through the true center of mass and reaches the cover at the CG mark.
        The distance between the two marks, 3 inches over the surface in this example, is the pin-out. Top weight is how much
        heavier the half around the CG mark is than the opposite half before drilling.

        Both figures are usually printed on the box, and both vary between balls of one model. They tell a driller which layouts
        will keep that ball within the balance limits. A 3 inch pin is easily mistaken for a 3 inch pin-to-PAP distance, but it
        was fixed at the factory and involves no bowler at all.`,
    description: `A cutaway ball with an off-center core. The pin tops the core and the CG mark sits over the
        center of mass, 3 inches away across the surface.`,
    related: ['ball-markings', 'static-weights', 'pin-to-pap'],
    figure: (
        <>
            <BallSection {...ball} core="symmetric" coreCentre={coreCentre}>
                <polygon
                    points={circleArc(ball.centre, ball.radius, cgDegrees - 90, cgDegrees + 90).join(' ')}
                    fill={INK.text}
                    fillOpacity={0.18}
                />
            </BallSection>
            <Diameter {...ball} degrees={cgDegrees + 90} color={INK.text} width={1} dashed />
            <Stroke points={[shift(coreCentre, 0, 84), pin]} color={INK.deep} width={1.6} />
            <Stroke points={[ball.centre, cg]} color={INK.deep} width={1.6} />
            <Stroke
                points={circleArc(ball.centre, ball.radius + 15, PIN_DEGREES, cgDegrees)}
                color={INK.amber}
                width={2}
                arrow="both"
            />
            <Label at={[196, 36]} text="Pin-out 3 in" align="start" size={18} color={INK.amber} bold />
            <Label at={shift(pin, -20, -13)} text="Pin" size={14} color={INK.amber} bold />
            <Callout from={cg} to={[272, 112]} text="CG mark" color={INK.text} />
            <Callout from={massCentre} to={[272, massCentre[1]]} text="Center" note="of mass" color={INK.mint} />
            <Callout from={[222, 228]} to={[268, 250]} text="Top weight" note={'the extra in\nthe pale half'} color={INK.sky} />
            <Disc at={ball.centre} r={3} fill={INK.deep} />
            <Disc at={massCentre} r={4.5} fill={INK.mint} stroke={INK.deep} strokeWidth={1.5} />
            <Mark kind="pin" at={pin} />
            <Mark kind="cg" at={cg} />
        </>
    ),
};
