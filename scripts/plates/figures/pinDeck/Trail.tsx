import type { ReactElement } from 'react';
import { INK, Stroke, TONES } from '../../kit';
import { EDGE_X, PIT_Y } from './geometry';
import type { DeckPath } from './marks';
import { project, type DeckView } from './view';

export interface TrailProps extends DeckPath {
    view: DeckView;
}

/** An arrow that is dark over the maple and light where it leaves it. */
export function Trail({ view, points, tone = 'subject', dashed }: TrailProps): ReactElement {
    const line = { points: points.map((point) => project(view, point)), width: dashed ? 1.8 : 2.4, dashed, arrow: 'end' } as const;
    const [x, y] = project(view, [-EDGE_X, PIT_Y]);
    const id = `off-deck-${view.box.x}-${view.box.y}`;
    return (
        <>
            <Stroke {...line} color={TONES[tone].onLane} />
            <mask id={id} maskUnits="userSpaceOnUse">
                <rect {...view.box} fill={INK.text} />
                <rect x={x} y={y} width={2 * EDGE_X * view.scale} height={view.box.y + view.box.height - y} fill="black" />
            </mask>
            <g mask={`url(#${id})`}>
                <Stroke {...line} color={TONES[tone].onGround} />
            </g>
        </>
    );
}
