import type { ReactElement } from 'react';
import { Card, INK, Label, Stroke, trace } from '../../kit';
import { arc, BallFace, GRIP_CENTER, TOP, travel, viewBall } from '../ballFace';

export interface FilmStripProps {
    top: number;
    /** Video frames that one turn takes. */
    frames: number;
}

const across = (share: number): number => 44 + 272 * share;

/** One turn of a taped ball at each quarter, seen along its axis, over a count of frames. */
export function FilmStrip({ top, frames }: FilmStripProps): ReactElement {
    return (
        <>
            <Card box={{ x: 6, y: top, width: 348, height: 126 }} />
            {[9, 117].map((dy) => (
                <path key={dy} d={`M17 ${top + dy}H344`} stroke={INK.rule} strokeWidth={6} strokeDasharray="8 6.5" />
            ))}
            {trace(
                (share) => (
                    <g key={share}>
                        <BallFace
                            ball={viewBall([across(share), top + 53], 30)}
                            lines={[{ path: arc(GRIP_CENTER, travel(GRIP_CENTER, TOP, 4.5, 360 * share)), width: 5 }]}
                        />
                        <Label at={[across(share), top + 98]} text={`${360 * share}°`} size={14} bold />
                        <Stroke
                            points={[
                                [across(share), top + 134],
                                [across(share), top + 148],
                            ]}
                            color={INK.sky}
                            width={2}
                        />
                        <Label
                            at={[across(share), top + 160]}
                            text={share === 0 ? 'Frame 0' : frames * share}
                            color={INK.sky}
                            bold
                        />
                    </g>
                ),
                4
            )}
            <path d={trace((share) => `M${across(share)} ${top + 134}v8`, frames).join('')} stroke={INK.sky} />
        </>
    );
}
