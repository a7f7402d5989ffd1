import { PLATE_SIZE } from '@downlane/shared';
import type { ReactElement, ReactNode } from 'react';
import { Card, INK, Label } from '../../kit';
import { Layer } from './Layer';
import type { Trace } from './traces';

export interface Strip {
    name?: string;
    note?: string;
    trace: Trace;
    /** An earlier surface, shown as a shadow of what was taken off. */
    before?: Trace;
    /** Drawn with the cover, in the trace's own measure: down from its peaks. */
    detail?: ReactNode;
}

export interface SurfaceProfileProps {
    strips: readonly Strip[];
    /** The room between the top of a strip and the cover's peaks. */
    headroom?: number;
    children?: ReactNode;
}

const GAP = 6;
const PADDING = 12;

/** Magnified slices through a ball's cover, one above another. */
export function SurfaceProfile({ strips, headroom = 32, children }: SurfaceProfileProps): ReactElement {
    const width = PLATE_SIZE.width - 2 * GAP;
    const pitch = (PLATE_SIZE.height - GAP) / strips.length;
    return (
        <>
            {strips.map(({ name, note, trace, before, detail }, index) => {
                const y = GAP + index * pitch;
                return (
                    <g key={index}>
                        <Card box={{ x: GAP, y, width, height: pitch - GAP }}>
                            <g transform={`translate(0 ${y + headroom})`}>
                                {before && <Layer top={before} color={INK.panel} />}
                                <Layer top={trace} color={INK.cobalt} />
                                {detail}
                                <Layer top={trace} color="none" edge={INK.text} />
                            </g>
                        </Card>
                        {name && <Label at={[GAP + PADDING, y + 17]} text={name} align="start" size={16} color={INK.amber} bold />}
                        {note && <Label at={[GAP + width - PADDING, y + 18]} text={note} align="end" color={INK.muted} />}
                    </g>
                );
            })}
            {children}
        </>
    );
}
