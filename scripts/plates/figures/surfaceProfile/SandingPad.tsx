import type { ReactElement } from 'react';
import { INK } from '../../kit';
import { Layer } from './Layer';
import { level, type Trace } from './traces';

export interface SandingPadProps {
    /** The scratches that the grains cut when new, which is their own outline. */
    grains: Trace;
    worn?: boolean;
}

const BACKING = -56;
const FACE = -44;
const WORN_TIPS = -24;

/** An abrasive held just above the cover. */
export function SandingPad({ grains, worn = false }: SandingPadProps): ReactElement {
    const tips: Trace = (x) => Math.min(FACE + grains(x), worn ? WORN_TIPS : 0);
    return (
        <g transform={worn ? 'translate(0 10)' : undefined}>
            {worn && <Layer top={level(FACE)} bottom={level(WORN_TIPS - 5)} color={INK.coral} />}
            <Layer top={level(FACE)} bottom={tips} color={INK.maple} />
            <Layer top={level(BACKING)} bottom={level(FACE)} color={INK.rule} />
        </g>
    );
}
