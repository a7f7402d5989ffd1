import { LANE } from '@downlane/shared';
import type { ReactElement } from 'react';
import { BALL_DIAMETER_INCHES, Dimension, heading, INK, Label, polar, shift, Stroke, trace, type Point } from '../../kit';
import { Ball } from '../ballFace';

/** Height from 0 to 1, by place across the lane from -1 to 1. */
const SHAPES = {
    crown: (across: number): number => 1 - across ** 2,
    depression: (across: number): number => across ** 2,
    tilt: (across: number): number => (1 - across) / 2,
};

export interface LaneSlopeProps {
    /** The middle of the lane at the level of its lowest point. */
    at: Point;
    shape: keyof typeof SHAPES;
}

const SLOPE = { width: 200, rise: 18 };
const BALL_ACROSS = -0.5;
const BALL_RADIUS = (SLOPE.width * BALL_DIAMETER_INCHES) / LANE.widthInches / 2;

/** The lane from gutter to gutter with its height exaggerated, and the way a ball on it is drawn. */
export function LaneSlope({ at, shape }: LaneSlopeProps): ReactElement {
    const surface = (across: number): Point => shift(at, (across * SLOPE.width) / 2, -SLOPE.rise * SHAPES[shape](across));
    const edges = (dy: number): Point[] => [1, -1].map((side) => shift(at, (side * SLOPE.width) / 2, dy));
    const slope = heading(surface(BALL_ACROSS - 0.01), surface(BALL_ACROSS + 0.01));
    const centre = polar(surface(BALL_ACROSS), BALL_RADIUS, slope + 90);
    const downhill = slope > 0 ? slope + 180 : slope;
    const gauge = shift(at, SLOPE.width / 2 + 8, 0);
    return (
        <>
            <Stroke points={edges(-SLOPE.rise)} width={0.8} dashed />
            <polygon points={[...trace((share) => surface(2 * share - 1)), ...edges(10)].join(' ')} fill={INK.maple} />
            <Ball centre={centre} radius={BALL_RADIUS} />
            <Stroke points={[centre, polar(centre, 46, downhill)]} color={INK.amber} width={2.6} arrow="end" />
            <Dimension from={gauge} to={shift(gauge, 0, -SLOPE.rise)} color={INK.text} />
            <Label at={shift(gauge, 4, -SLOPE.rise - 12)} text="0.040 in limit" align="end" size={12} />
        </>
    );
}
