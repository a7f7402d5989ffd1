import type { ReactElement } from 'react';
import { circleArc, Disc, INK, Label, polar, shift, sin, Stroke, trace, type Point } from '../../kit';
import { MATERIAL } from './section';

export interface CoverWedgeProps {
    tip: Point;
    /** How many of the four rows of pores hold oil, from the surface inward. */
    oiledRows: number;
    warmed?: boolean;
}

const WEDGE_RADIUS = 162;
const HALF_ANGLE = 17;
const ROWS = [0, 1, 2, 3];
const ROW_DEPTH = 14;

/** A slice of ball, with the cover and its pores drawn far larger than life. */
export function CoverWedge({ tip, oiledRows, warmed = false }: CoverWedgeProps): ReactElement {
    const below = (rows: number): string =>
        [tip, ...circleArc(tip, WEDGE_RADIUS - rows * ROW_DEPTH, 90 - HALF_ANGLE, 90 + HALF_ANGLE)].join(' ');
    return (
        <>
            <polygon points={below(0)} fill="#233a86" />
            <polygon points={below(oiledRows)} fill={MATERIAL.cover} />
            <polygon points={below(ROWS.length)} fill={MATERIAL.filler} />
            {ROWS.map((row) =>
                trace(
                    (share) => (
                        <Disc
                            key={share}
                            at={polar(tip, WEDGE_RADIUS - (row + 0.5) * ROW_DEPTH, 90 + (share - 0.5) * (row % 2 ? 21 : 27))}
                            r={3}
                            fill={row < oiledRows ? INK.amber : INK.deep}
                        />
                    ),
                    4 - (row % 2)
                )
            )}
            {warmed ? (
                <>
                    {[-13, -4.5, 4.5, 13].map((turn) => (
                        <path
                            key={turn}
                            d={`M${polar(tip, WEDGE_RADIUS + 15, 90 + turn).join(' ')}l4 7.5a4.5 4.5 0 1 1-8 0Z`}
                            fill={INK.amber}
                        />
                    ))}
                    {[-24, 0, 24].map((dx) => (
                        <Stroke
                            key={dx}
                            points={trace((share) => shift(tip, dx + 3 * sin(540 * share), -WEDGE_RADIUS - 24 - 28 * share))}
                            color={INK.coral}
                            width={2}
                        />
                    ))}
                </>
            ) : (
                <Label at={shift(tip, 0, -WEDGE_RADIUS - 12)} text="Cover" size={12} color={INK.muted} />
            )}
            <Label at={shift(tip, 0, -86)} text="Filler" size={12} color={INK.muted} />
        </>
    );
}
