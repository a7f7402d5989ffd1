import type { ReactElement } from 'react';
import { INK, type Point } from '../../kit';
import { usePlot } from './plot';

export interface RegionProps {
    corners: readonly Point[];
    color?: string;
}

export function Region({ corners, color = INK.sky }: RegionProps): ReactElement {
    return <polygon points={corners.map(usePlot().place).join(' ')} fill={color} opacity={0.18} />;
}
