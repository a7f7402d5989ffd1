import type { ReactElement } from 'react';
import { INK, Stroke } from '../../kit';
import { on, useLane, type Line } from '../lanePlan';

const WORN_FEET = 40;
const BOARDS_WIDE = 2.6;

/** The strip of oil that one bowler's shots have thinned. Overlapping strips add up. */
export function WornTrack({ line }: { line: Line }): ReactElement {
    const { at, boardWidth } = useLane();
    const points = Array.from({ length: WORN_FEET + 1 }, (_, feet) => at(on(line, feet)));
    return (
        <g opacity={0.5}>
            <Stroke points={points} color={INK.maple} width={BOARDS_WIDE * boardWidth} />
        </g>
    );
}
