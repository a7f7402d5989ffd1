import type { ReactElement } from 'react';
import { boardsIn, Patch, useLane } from '../lanePlan';
import { HOUSE, type Profile } from '../oilProfile';

export interface OilFilmProps {
    profile?: Profile;
    length?: number;
}

export const OIL_INK = '#4aa3f5';

/** How much of the oil is left in each equal stretch of the pattern, front to back. */
const TAPER = [1, 0.92, 0.8, 0.66, 0.52];

/** Shades the lane by its oil: the 40 ft house sample unless told otherwise. */
export function OilFilm({ profile = HOUSE, length = 40 }: OilFilmProps): ReactElement {
    const boards = boardsIn(useLane().boards);
    const stretch = length / TAPER.length;
    return (
        <g shapeRendering="crispEdges">
            {TAPER.map((share, index) =>
                boards.map((board) => (
                    <Patch
                        key={board}
                        boards={[board, board]}
                        feet={[index * stretch, (index + 1) * stretch]}
                        color={OIL_INK}
                        opacity={0.17 + 0.0055 * share * profile(board)}
                    />
                ))
            )}
        </g>
    );
}
