import type { ReactElement, SVGAttributes } from 'react';
import { heading, polar } from '../../kit';
import type { BallView, Spot } from './sphere';

export interface SurfacePatchProps extends SVGAttributes<SVGPolygonElement> {
    ball: BallView;
    outline: readonly Spot[];
}

/** An area of the cover. Where its outline passes behind the ball, it follows the rim. */
export function SurfacePatch({ ball, outline, ...paint }: SurfacePatchProps): ReactElement {
    const points = outline.map((place) =>
        ball.shows(place) ? ball.at(place) : polar(ball.centre, ball.radius, heading(ball.centre, ball.at(place)))
    );
    return <polygon points={points.join(' ')} strokeLinejoin="round" {...paint} />;
}
