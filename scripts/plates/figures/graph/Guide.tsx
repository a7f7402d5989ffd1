import type { ReactElement } from 'react';
import { Stroke, type Point } from '../../kit';
import { usePlot } from './plot';

export interface GuideProps {
    from: Point;
    to: Point;
    color?: string;
    /** A solid arrow in place of a dashed line. */
    arrow?: 'end' | 'both';
}

export function Guide({ from, to, color, arrow }: GuideProps): ReactElement {
    return <Stroke points={[from, to].map(usePlot().place)} color={color} width={1.4} arrow={arrow} dashed={!arrow} />;
}
