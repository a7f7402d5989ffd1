import type { ReactElement } from 'react';
import { INK, Stroke } from '../../kit';
import { boardsIn, useLane } from '../lanePlan';
import type { Profile } from './profiles';

export function OilOutline({ profile }: { profile: Profile }): ReactElement {
    const { boards, at } = useLane();
    const points = boardsIn(boards).flatMap((board) => [-0.5, 0.5].map((side) => at([board + side, profile(board)])));
    return <Stroke points={points} color={INK.text} width={1.5} />;
}
