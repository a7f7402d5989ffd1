import type { ReactElement } from 'react';
import { circleArc, Disc, INK, Label, shift, type Point } from '../../kit';
import { MATERIAL } from './section';

const RADIUS = 48;

/** The ball's edge, magnified until the largest and smallest legal sizes come apart. */
export function EdgeLens({ at }: { at: Point }): ReactElement {
    const segment = (degrees: number): string => circleArc(at, RADIUS, 180 - degrees, 360 + degrees).join(' ');
    return (
        <>
            <Disc at={at} r={RADIUS} fill={INK.deep} />
            <polygon points={segment(8)} fill={INK.amber} />
            <polygon points={segment(-8)} fill={MATERIAL.cover} />
            <Disc at={at} r={RADIUS} fill="none" stroke={INK.text} strokeWidth={1.5} />
            <Label at={shift(at, 0, -18)} text="Largest" bold />
            <Label at={shift(at, 0, 18)} text="Smallest" bold />
        </>
    );
}
