import type { ReactElement, ReactNode } from 'react';
import { Callout, Label, trace, type CalloutProps, type LabelProps } from '../../kit';
import { BALL_RIM, Ball } from './Ball';
import type { Hole } from './layout';
import { Mark, type MarkKind } from './Mark';
import { ring, travel, type BallView, type Spot } from './sphere';
import { SurfaceLine, type Line } from './SurfaceLine';
import { SurfacePatch } from './SurfacePatch';

/** A wedge that opens anticlockwise from the line between `vertex` and `from`. */
interface Angle {
    vertex: Spot;
    from: Spot;
    degrees: number;
    inches: number;
    color: string;
}

export interface BallFaceProps {
    ball: BallView;
    holes?: readonly Hole[];
    angles?: readonly Angle[];
    lines?: readonly Line[];
    marks?: Partial<Record<MarkKind, Spot>>;
    /** Writes each mark's name beside it. */
    named?: boolean;
    /** Words written on the ball itself. */
    tags?: readonly (Omit<LabelProps, 'at'> & { on: Spot })[];
    callouts?: readonly (Omit<CalloutProps, 'from'> & { on: Spot })[];
    /** Drawn on the cover, beneath everything else. */
    children?: ReactNode;
}

const HOLE = '#080f20';

export function BallFace({ ball, holes, angles, lines, marks = {}, named, tags, callouts, children }: BallFaceProps): ReactElement {
    return (
        <>
            <Ball {...ball} />
            {children}
            {holes?.map(({ middle, inches }, index) => (
                <SurfacePatch key={index} ball={ball} outline={ring(middle, inches / 2)} fill={HOLE} stroke={BALL_RIM} />
            ))}
            {angles?.map(({ vertex, from, degrees, inches, color }, index) => (
                <SurfacePatch
                    key={index}
                    ball={ball}
                    outline={[
                        ...trace((share) => travel(vertex, from, inches * share)),
                        ...trace((share) => travel(vertex, from, inches, degrees * share)),
                        ...trace((share) => travel(vertex, from, inches * (1 - share), degrees)),
                    ]}
                    fill={color}
                    fillOpacity={0.22}
                    strokeWidth={1.6}
                    stroke={color}
                />
            ))}
            {lines?.map((line, index) => (
                <SurfaceLine key={index} ball={ball} {...line} />
            ))}
            {callouts?.map(({ on, ...callout }, index) => (
                <Callout key={index} from={ball.at(on)} {...callout} />
            ))}
            {Object.entries(marks).map(([kind, place]) => (
                <Mark key={kind} kind={kind as MarkKind} at={ball.at(place)} named={named} />
            ))}
            {tags?.map(({ on, ...label }, index) => (
                <Label key={index} at={ball.at(on)} size={14} bold {...label} />
            ))}
        </>
    );
}
