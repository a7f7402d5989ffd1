import type { ReactElement } from 'react';
import { INK, Label, shift, Stroke } from '../../kit';
import { boardsIn, useLane, type Range } from '../lanePlan';
import { OilBars } from './OilBars';
import type { Profile } from './profiles';

/** Picks out a band of boards and rules their mean height across it. */
export function OilMean({ profile, boards }: { profile: Profile; boards: Range }): ReactElement {
    const { at, boardWidth } = useLane();
    const heights = boardsIn(boards).map(profile);
    const mean = heights.reduce((sum, height) => sum + height) / heights.length;
    const top = at([(boards[0] + boards[1]) / 2, mean]);
    const reach = (heights.length * boardWidth) / 2;
    return (
        <>
            <OilBars profile={profile} boards={boards} color={INK.amber} />
            <Stroke points={[shift(top, -reach, 0), shift(top, reach, 0)]} color={INK.text} width={2} />
            <Label at={shift(top, 0, -29)} text="mean" size={12} color={INK.muted} />
            <Label at={shift(top, 0, -13)} text={mean} size={18} color={INK.amber} bold />
        </>
    );
}
