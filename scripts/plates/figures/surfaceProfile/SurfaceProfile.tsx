import { PLATE_SIZE } from '@downlane/shared';
import type { ReactElement, ReactNode } from 'react';
import { Card, CARD_GAP, INK, Label } from '../../kit';
import { Layer } from './Layer';
import type { Trace } from './traces';

interface Strip {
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

const PADDING = 12;

/** Magnified slices through a ball's cover, one above another. */
export function SurfaceProfile({ strips, headroom = 32, children }: SurfaceProfileProps): ReactElement {
    const width = PLATE_SIZE.width - 2 * CARD_GAP;
    const pitch = (PLATE_SIZE.height - CARD_GAP) / strips.length;
    return (
        <>
            {strips.map(({ name, note, trace, before, detail }, index) => {
                const y = CARD_GAP + index * pitch;
                return (
                    <g key={index}>
                        <Card box={{ x: CARD_GAP, y, width, height: pitch - CARD_GAP }}>
                            <g transform={`translate(0 ${y + headroom})`}>
                                {before && <Layer top={before} color={INK.panel} />}
                                <Layer top={trace} color={INK.cobalt} />
                                {detail}
                                <Layer top={trace} color="none" edge={INK.text} />
                            </g>
                        </Card>
                        {name && (
                            <Label at={[CARD_GAP + PADDING, y + 17]} text={name} align="start" size={16} color={INK.amber} bold />
                        )}
                        {note && <Label at={[CARD_GAP + width - PADDING, y + 18]} text={note} align="end" color={INK.muted} />}
                    </g>
                );
            })}
            {children}
        </>
    );
}
