import type { ReactElement, ReactNode } from 'react';
import { INK, type Box } from '../../kit';
import { ALL_BOARDS, BoardRuler, createView, LaneContext, type Range } from '../lanePlan';

export interface OilProfileProps {
    box: Box;
    boards?: Range;
    /** The oil height at the top of the box. */
    ceiling?: number;
    ruler?: readonly number[];
    stressed?: readonly number[];
    children: ReactNode;
}

const BED_HEIGHT = 7;

/** A cut across the lane as the bowler faces it. Its children take an oil height where a lane plan's take feet. */
export function OilProfile({ box, boards = ALL_BOARDS, ceiling = 100, ruler, stressed, children }: OilProfileProps): ReactElement {
    const view = createView({ box, boards, feet: [0, ceiling], trueDeck: true });
    return (
        <>
            <rect {...box} y={box.y + box.height} height={BED_HEIGHT} fill={INK.maple} />
            <LaneContext value={{ ...view, box: { ...box, height: box.height + BED_HEIGHT } }}>
                <BoardRuler boards={ruler} stressed={stressed} />
            </LaneContext>
            <LaneContext value={view}>{children}</LaneContext>
        </>
    );
}
