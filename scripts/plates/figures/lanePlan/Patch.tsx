import type { ReactElement } from 'react';
import { INK } from '../../kit';
import { useLane, type Range } from './view';

export interface PatchProps {
    /** The first and last board covered. This and `feet` default to the whole view. */
    boards?: Range;
    feet?: Range;
    color?: string;
    opacity?: number;
}

export function Patch({ boards, feet, color = INK.amber, opacity = 0.75 }: PatchProps): ReactElement {
    const view = useLane();
    const [first, last] = boards ?? view.boards;
    const [near, far] = feet ?? view.feet;
    const [left, top] = view.at([last + 0.5, far]);
    const [right, bottom] = view.at([first - 0.5, near]);
    return <rect x={left} y={top} width={right - left} height={bottom - top} fill={color} fillOpacity={opacity} />;
}
