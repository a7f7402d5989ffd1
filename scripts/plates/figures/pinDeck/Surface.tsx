import { LANE } from '@downlane/shared';
import type { ReactElement } from 'react';
import { INK, TONES } from '../../kit';
import { EDGE_X, onBoard, PIT_Y, WALL_X } from './geometry';
import type { DeckBand } from './marks';
import { project, type DeckView } from './view';

export interface SurfaceProps {
    view: DeckView;
    bands?: readonly DeckBand[];
}

const WALL_INCHES = 1.6;
/** Drawn much nearer than a real cushion, to keep it in view. */
export const CUSHION_Y = -41.5;

/** Boards, gutters, side walls and rear cushion. */
export function Surface({ view, bands = [] }: SurfaceProps): ReactElement {
    const slab = (left: number, right: number, fill: string, back = PIT_Y): ReactElement => {
        const [x, y] = project(view, [left, back]);
        const top = Math.max(y, view.box.y);
        return <rect key={left} x={x} y={top} width={(right - left) * view.scale} height={view.box.height} fill={fill} />;
    };
    const boards = (low: number, high: number, fill: string): ReactElement => slab(onBoard(high)[0], onBoard(low)[0], fill);
    return (
        <>
            {slab(-WALL_X - WALL_INCHES, WALL_X + WALL_INCHES, INK.rule, CUSHION_Y - WALL_INCHES)}
            {slab(-WALL_X, WALL_X, INK.deep, CUSHION_Y)}
            {slab(-WALL_X, WALL_X, INK.panel)}
            {slab(-EDGE_X, EDGE_X, INK.maple)}
            <g opacity={0.32}>
                {Array.from({ length: Math.floor(LANE.boards / 2) }, (_, index) =>
                    boards(2 * index + 1.5, 2 * index + 2.5, INK.mapleSeam)
                )}
            </g>
            <g opacity={0.5}>{bands.map((band) => boards(...band.boards, TONES[band.tone ?? 'subject'].onGround))}</g>
        </>
    );
}
