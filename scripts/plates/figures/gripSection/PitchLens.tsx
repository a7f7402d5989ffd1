import type { ReactElement } from 'react';
import { Dimension, Disc, heading, INK, Label, polar, shift, Stroke, type Point } from '../../kit';
import { BallSection, drill, MATERIAL } from '../ballSection';
import { FINGER, THUMB } from './grip';

export interface PitchLensProps {
    centre: Point;
    /** 1 for a quarter inch forward, -1 for a quarter inch reverse. */
    quarters: -1 | 0 | 1;
}

const SPOT_RADIUS = 8;
const LENS_RADIUS = 45;
const QUARTER_IN_LENS = 18;

/** A thumb hole, and under it the ball's center magnified to show where the hole's axis passes. */
export function PitchLens({ centre, quarters }: PitchLensProps): ReactElement {
    const ball = { centre, radius: 50 };
    const thumb = drill(ball, { ...THUMB, degrees: 90, pitch: quarters / 4 });
    const lens = shift(centre, 0, 104);
    const passing = shift(lens, quarters * QUARTER_IN_LENS, 0);
    const halfChord = Math.sqrt(LENS_RADIUS ** 2 - (quarters * QUARTER_IN_LENS) ** 2) - 3;
    const aim = heading(thumb.at(0, 0), thumb.at(0, 1));
    return (
        <>
            <BallSection {...ball} bores={[thumb, drill(ball, { ...FINGER, degrees: 22 })]} />
            {[-1, 1].map((side) => (
                <Stroke
                    key={side}
                    points={[shift(centre, side * SPOT_RADIUS, 0), polar(lens, LENS_RADIUS, 90 - side * 71)]}
                    width={0.6}
                />
            ))}
            <Disc at={centre} r={SPOT_RADIUS} fill="none" stroke={INK.muted} />
            <Disc at={lens} r={LENS_RADIUS} fill={MATERIAL.filler} stroke={INK.muted} strokeWidth={1.5} />
            <Stroke points={[thumb.at(0, -0.5), thumb.at(0, 5.6)]} color={INK.amber} width={1.5} />
            <Stroke points={[polar(passing, halfChord, aim), polar(passing, -halfChord, aim)]} color={INK.amber} width={3} />
            {quarters !== 0 && <Dimension from={lens} to={passing} color={INK.text} />}
            {quarters !== 0 && <Label at={shift(lens, -6 * quarters, -15)} text="1/4 in" bold />}
            <Disc at={centre} r={1.6} fill={INK.text} />
            <Disc at={lens} r={4} fill={INK.text} />
            <Label at={shift(lens, quarters === 0 ? -23 : -6 * quarters, quarters === 0 ? -9 : 15)} text="center" size={12} />
            <Label at={shift(centre, -8, -67)} text="Thumb" size={12} color={INK.amber} />
            <Label at={shift(centre, 35, -54)} text="Finger" size={12} color={INK.muted} />
        </>
    );
}
