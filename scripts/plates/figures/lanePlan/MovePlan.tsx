import { LANE } from '@downlane/shared';
import type { ReactElement } from 'react';
import { BallPath } from './BallPath';
import { BoardRuler } from './BoardRuler';
import { Dot } from './Dot';
import { LanePlan, type LanePlanProps } from './LanePlan';
import { moved, on, straight } from './lines';
import { Note } from './Note';
import { Tag } from './Tag';

export interface MovePlanProps extends Pick<LanePlanProps, 'surface' | 'children'> {
    /** Boards inside with the feet, then with the target. */
    move: readonly [feet: number, target: number];
    /** Distances at which the two lines are compared, besides the stance. */
    readings: readonly number[];
    /** Those of the readings that the plate is about. */
    stressed: readonly number[];
}

const STANCE_FEET = -LANE.approachFeet;
const BEFORE = straight(10, 10);
const PLACES: Record<number, string> = {
    [STANCE_FEET]: 'in the stance',
    0: 'at the foul line',
    [LANE.arrowsFeet]: 'at the arrows',
    [LANE.headPinFeet]: 'at the pins, 60 ft',
};

function describeShift(boards: number): string {
    const size = Number(Math.abs(boards).toFixed(1));
    return size === 0 ? 'Same board' : `${size} ${boards > 0 ? 'inside' : 'outside'}`;
}

/** A straight line up the second arrow, dashed, and the line that a move turns it into. */
export function MovePlan({ move, readings, stressed, surface, children }: MovePlanProps): ReactElement {
    const after = moved(BEFORE, ...move);
    return (
        <LanePlan
            box={{ x: 24, y: 14, width: 192, height: 278 }}
            boards={[1, 21]}
            feet={[STANCE_FEET - 2.5, LANE.pitFeet]}
            numberedPins={[1, 10]}
            surface={surface}
        >
            <BallPath line={BEFORE} from={STANCE_FEET} dashed />
            <BallPath line={after} from={STANCE_FEET} />
            {[STANCE_FEET, ...readings].map((feet) => (
                <g key={feet}>
                    <Note
                        at={on(after, feet)}
                        text={describeShift(after(feet) - BEFORE(feet))}
                        note={PLACES[feet] ?? `at ${feet} ft`}
                        tone={stressed.includes(feet) ? 'subject' : 'plain'}
                        bare
                    />
                    <Dot at={on(BEFORE, feet)} tone="plain" />
                    <Dot at={on(after, feet)} />
                </g>
            ))}
            <Tag at={[BEFORE(-7) - 3.3, -7]} text="Before" tone="plain" />
            <Tag at={[after(-7) + 3.2, -7]} text="After" />
            <BoardRuler boards={[5, 10, 15, 20]} />
            {children}
        </LanePlan>
    );
}
