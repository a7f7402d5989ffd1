import type { ReactElement, SVGAttributes } from 'react';
import type { Point } from './point';

export interface DiscProps extends SVGAttributes<SVGCircleElement> {
    at: Point;
}

export function Disc({ at: [cx, cy], ...paint }: DiscProps): ReactElement {
    return <circle cx={cx} cy={cy} {...paint} />;
}
