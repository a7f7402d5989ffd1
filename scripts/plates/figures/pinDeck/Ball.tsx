import type { ReactElement } from 'react';
import { Disc, polar, Stroke, TONES } from '../../kit';
import { BALL_RADIUS, EDGE_X } from './geometry';
import type { DeckBall } from './marks';
import { Trail } from './Trail';
import { project, type DeckView } from './view';

export interface BallProps extends DeckBall {
    view: DeckView;
}

export function Ball({ view, at, onward, entry, ghost = false, tone = 'subject' }: BallProps): ReactElement {
    const centre = project(view, at);
    const { onLane, onGround } = TONES[tone];
    const outline = Math.abs(at[0]) > EDGE_X ? onGround : onLane;
    const paint = ghost ? { fillOpacity: 0.12, stroke: outline, strokeWidth: 1.6, strokeDasharray: '4 3' } : {};
    return (
        <>
            {entry !== undefined && (
                <Stroke
                    points={[centre, polar(centre, view.box.height, entry - 90)]}
                    color={onLane}
                    width={ghost ? 1.8 : 2.4}
                    dashed={ghost}
                />
            )}
            {onward && <Trail view={view} points={[at, ...onward]} tone={tone} dashed={ghost} />}
            <Disc at={centre} r={BALL_RADIUS * view.scale} fill={onLane} {...paint} />
            <Disc at={centre} r={2.5} fill={ghost ? outline : onGround} />
        </>
    );
}
