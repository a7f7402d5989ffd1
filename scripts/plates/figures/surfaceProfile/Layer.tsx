import { PLATE_SIZE } from '@downlane/shared';
import { area } from 'd3-shape';
import type { ReactElement } from 'react';
import { level, type Trace } from './traces';

export interface LayerProps {
    top: Trace;
    bottom?: Trace;
    color: string;
    edge?: string;
}

const PLACES = Array.from({ length: 2 * PLATE_SIZE.width }, (_, index) => index / 2);

/** The material between two traces. */
export function Layer({ top, bottom = level(PLATE_SIZE.height), color, edge }: LayerProps): ReactElement {
    const outline = area<number>((x) => x, bottom, top);
    return <path d={outline(PLACES) ?? ''} fill={color} stroke={edge} strokeWidth={1.6} strokeLinejoin="round" />;
}
