import type { ReactElement } from 'react';
import { INK, TONES, type Tone } from '../../kit';
import { useLane, type Side, type Spot } from '../lanePlan';

export interface ShoeProps {
    /** The inside edge, at the ball of the foot. */
    at: Spot;
    /** A right-hander lines up and slides with the left. */
    foot?: Side;
    tone?: Tone;
    boardsWide?: number;
    faint?: boolean;
}

/** A left shoe 40 units wide, with its inside edge on x = 0 and its toe on x = -20. */
const SOLE = 'M0 0C0-18-8-34-20-34C-32-34-40-16-40 2C-40 18-35 28-34 42L-11 42C-11 26 0 16 0 0Z';
const HEEL = 'M-34 46L-11 46L-9.5 62C-9 78-36 78-35.5 62Z';
const UNITS_WIDE = 40;

export function Shoe({ at, foot = 'left', tone = 'subject', boardsWide = 4, faint = false }: ShoeProps): ReactElement {
    const view = useLane();
    const scale = (boardsWide * view.boardWidth) / UNITS_WIDE;
    return (
        <path
            d={SOLE + HEEL}
            transform={`translate(${view.at(at).join(' ')}) scale(${foot === 'left' ? scale : -scale} ${scale})`}
            fill={TONES[tone].onLane}
            fillOpacity={faint ? 0.25 : 1}
            stroke={faint ? TONES[tone].onLane : INK.maple}
            strokeWidth={0.8 / scale}
        />
    );
}
