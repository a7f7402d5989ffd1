import { plural } from '../basics/text';
import { EVENT_DONE_LABELS } from '../records/labels';
import type { SurfaceEvent } from '../records/surfaceEvent';

export const COMMON_PADS: readonly number[] = [180, 360, 500, 1000, 2000, 3000, 4000];

/** Stands for a factory polish, which comes with no number. */
export const POLISHED_GRIT = 5000;

/** A ball's cover at one place in its lineage. */
export interface Surface {
    grit: number;
    polished: boolean;
    gamesSinceResurface: number;
    totalGames: number;
}

export function formatFinish({ grit, polished }: Pick<Surface, 'grit' | 'polished'>): string {
    return polished ? `${grit}, polished` : String(grit);
}

export function describeEvent({ type, grit, games }: Pick<SurfaceEvent, 'type' | 'grit' | 'games'>): string {
    if (games !== null) return plural(games, 'game');
    return grit === null ? EVENT_DONE_LABELS[type] : `${EVENT_DONE_LABELS[type]} to ${grit}`;
}
