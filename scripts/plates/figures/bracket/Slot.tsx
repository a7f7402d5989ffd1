import type { ReactElement } from 'react';
import { INK, Label, type Box } from '../../kit';

export interface SlotProps {
    box: Box;
    name: string;
    score?: number;
    fill: string;
}

/** One bowler's line in a match. */
export function Slot({ box, name, score, fill }: SlotProps): ReactElement {
    const isDim = fill === INK.deep;
    const text = { color: isDim ? INK.muted : INK.deep, bold: !isDim };
    const y = box.y + box.height / 2;
    return (
        <>
            <rect {...box} rx={4} fill={fill} />
            <Label at={[box.x + 8, y]} text={name} align="start" {...text} />
            {score !== undefined && <Label at={[box.x + box.width - 8, y]} text={score} align="end" {...text} />}
        </>
    );
}
