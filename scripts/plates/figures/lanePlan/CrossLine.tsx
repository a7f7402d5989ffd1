import type { ReactElement } from 'react';
import { Rule } from './Rule';
import { useLane } from './view';

/** A dashed line across the lane at one distance. */
export function CrossLine({ feet }: { feet: number }): ReactElement {
    const [first, last] = useLane().boards;
    return <Rule from={[first - 0.5, feet]} to={[last + 0.5, feet]} width={0.8} dashed />;
}
