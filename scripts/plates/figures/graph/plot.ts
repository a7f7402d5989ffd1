import { scaleLinear, scaleLog } from 'd3-scale';
import { createContext, use } from 'react';
import { trace, type Box, type Point } from '../../kit';

export interface Axis {
    domain: readonly [from: number, to: number];
    title?: string;
    ticks?: readonly number[];
    format?: (value: number) => string;
    /** Words for the two ends of an axis that has no numbers. */
    ends?: readonly [low: string, high: string];
    log?: boolean;
}

interface Plot {
    box: Box;
    /** Turns a pair of axis values into a place on the plate. */
    place: (values: Point) => Point;
}

export const PlotContext = createContext<Plot | null>(null);

export function usePlot(): Plot {
    const plot = use(PlotContext);
    if (!plot) throw new Error('A mark needs a Graph or Bars around it');
    return plot;
}

export function scaleOf({ domain, log }: Axis, from: number, to: number): (value: number) => number {
    return log ? scaleLog(domain, [from, to]) : scaleLinear(domain, [from, to]);
}

const SAMPLES = 48;

/** Evenly spaced points on a formula's curve. */
export function sample(formula: (x: number) => number, from: number, to: number): Point[] {
    return trace(scaleLinear([from, to]), SAMPLES).map((x) => [x, formula(x)]);
}
