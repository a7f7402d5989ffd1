import type { ReactElement } from 'react';
import { INK } from '../../kit';
import { boardsIn, Patch, useLane, type Range } from '../lanePlan';
import type { Profile } from './profiles';

export interface OilBarsProps {
    profile: Profile;
    boards?: Range;
    color?: string;
}

const SEAM_POINTS = 1;

export function OilBars({ profile, boards, color = INK.sky }: OilBarsProps): ReactElement {
    const view = useLane();
    const inset = SEAM_POINTS / view.boardWidth / 2;
    return (
        <>
            {boardsIn(boards ?? view.boards).map((board) => (
                <Patch key={board} boards={[board + inset, board - inset]} feet={[0, profile(board)]} color={color} opacity={1} />
            ))}
        </>
    );
}
