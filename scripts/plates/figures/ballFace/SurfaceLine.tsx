import type { ReactElement } from 'react';
import { INK, Stroke, type StrokeProps } from '../../kit';
import { visibleRuns, type BallView, type Spot } from './sphere';

export interface Line extends Omit<StrokeProps, 'points'> {
    path: readonly Spot[];
}

/** Solid lines are the subject and dashed ones are guides, unless told otherwise. */
export function SurfaceLine({ ball, path, ...stroke }: Line & { ball: BallView }): ReactElement {
    const weight = stroke.dashed ? {} : { color: INK.amber, width: 2.4 };
    return (
        <>
            {visibleRuns(ball, path).map((points, index) => (
                <Stroke key={index} points={points} {...weight} {...stroke} />
            ))}
        </>
    );
}
