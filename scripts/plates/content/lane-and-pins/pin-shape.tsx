import { Ball } from '../../figures/ballFace';
import { BELLY, LaneBed, NECK, PIN_HEIGHT_INCHES, StandingPin } from '../../figures/sideView';
import {
    BALL_DIAMETER_INCHES,
    Callout,
    Dimension,
    Disc,
    INK,
    Label,
    PIN_DIAMETER_INCHES,
    shift,
    Stroke,
    type Point,
} from '../../kit';
import type { PlateSource } from '../../plate';

const SCALE = 17;
const base: Point = [208, 276];
const at = (across: number, up: number): Point => shift(base, across * SCALE, -up * SCALE);
const ballRadius = BALL_DIAMETER_INCHES / 2;
const contact = at(-PIN_DIAMETER_INCHES / 2, ballRadius);
const centre = shift(contact, -ballRadius * SCALE, 0);

export const plate: PlateSource = {
    title: 'Pin Shape, Weight and Contact Height',
    body: `A pin is 15 inches of coated maple, widest low down. Its belly is about 4.8 inches across and about 4.5 inches off
        the deck, while the neck narrows to roughly 1.8 inches. The ball beside it is drawn to the same scale. Its equator is
        4.3 inches up, so the two meet almost exactly at the widest part of each, and the pin is driven away from near its base.

        Pins weigh between 3 pounds 6 ounces and 3 pounds 10 ounces, which makes a 15 pound ball a little more than four times
        as heavy as any one of them. That advantage is easy to overrate. The ball is knocked off line by every pin it touches,
        and a full rack weighs more than twice what the ball does.`,
    description: `A 15 inch pin with a ball to the same scale touching its belly 4.3 inches above the deck. The widths of the
        neck and belly and both weights are marked.`,
    related: ['rack-spacing', 'single-pin-window', 'weight-and-speed', 'ball-deflection'],
    figure: (
        <>
            <LaneBed at={[180, base[1]]} width={340} />
            <Ball centre={centre} radius={ballRadius * SCALE} />
            <StandingPin base={base} scale={SCALE} />
            <Dimension from={at(7.8, 0)} to={at(7.8, PIN_HEIGHT_INCHES)} />
            <Stroke points={[at(0.6, PIN_HEIGHT_INCHES), at(7.8, PIN_HEIGHT_INCHES)]} width={0.8} dashed />
            <Label at={at(7.3, 14)} text="15 in" align="end" size={18} bold />
            {[NECK, BELLY].map(([height, width]) => (
                <Stroke
                    key={height}
                    points={[at(0.15 - width / 2, height), at(width / 2 - 0.15, height)]}
                    color={INK.deep}
                    width={1}
                    arrow="both"
                />
            ))}
            <Callout from={at(NECK[1] / 2, NECK[0])} to={at(3.1, NECK[0])} text="Neck" note="about 1.8 in" color={INK.sky} />
            <Callout from={at(BELLY[1] / 2, BELLY[0])} to={at(3.1, BELLY[0])} text="Belly" note="about 4.8 in" color={INK.sky} />
            <Callout from={contact} to={shift(centre, 20, 0)} text="Contact" note="4.3 in up" />
            <Disc at={contact} r={3.5} fill={INK.amber} stroke={INK.deep} />
            <Label at={[centre[0], 302]} text="15 lb" bold />
            <Label at={[base[0], 302]} text="3 lb 6 oz to 3 lb 10 oz" bold />
        </>
    ),
};
