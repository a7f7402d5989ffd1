import type { ReactElement } from 'react';
import { INK, type Point } from '../../kit';

export interface VerdictProps {
    at: Point;
    legal: boolean;
}

export function Verdict({ at, legal }: VerdictProps): ReactElement {
    return (
        <g transform={`translate(${at.join(' ')})`} strokeWidth={3} strokeLinecap="round" strokeLinejoin="round">
            <circle r={15} fill={legal ? INK.mint : INK.coral} />
            <path d={legal ? 'M-7 1-2 6 7-5' : 'M-6-6 6 6M6-6-6 6'} fill="none" stroke={INK.deep} />
        </g>
    );
}
