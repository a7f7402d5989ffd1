import { BOARD_INCHES } from '@downlane/shared';
import type { ReactElement } from 'react';
import { BALL_DIAMETER_INCHES, Disc, INK } from '../../kit';
import { useLane, type Spot } from '../lanePlan';

/** A ball at its true width in boards. */
export function BallOutline({ at }: { at: Spot }): ReactElement {
    const view = useLane();
    return (
        <Disc
            at={view.at(at)}
            r={(view.boardWidth * BALL_DIAMETER_INCHES) / BOARD_INCHES / 2}
            fill={INK.rust}
            fillOpacity={0.25}
            stroke={INK.rust}
        />
    );
}
