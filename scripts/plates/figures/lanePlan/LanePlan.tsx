import { APPROACH_DOT_BOARDS, FULL_RACK, LANE, type Pins } from '@downlane/shared';
import type { ReactElement, ReactNode } from 'react';
import { INK, Label, type Box } from '../../kit';
import { LaneBed } from './LaneBed';
import { Markings } from './Markings';
import { Rack } from './Rack';
import { ALL_BOARDS, createView, GUTTER_WIDTH, LaneContext, type Framing } from './view';

export interface LanePlanProps extends Partial<Framing> {
    /** Distances to print down the left side. */
    distances?: readonly number[];
    standing?: Pins;
    numberedPins?: Pins;
    approachDots?: readonly number[];
    /** Shading that lies on the boards, under the markings. */
    surface?: ReactNode;
    children?: ReactNode;
}

/** Both leave a column for notes on the right. */
const BESIDE_DISTANCES: Box = { x: 48, y: 14, width: 160, height: 292 };
const WITHOUT_DISTANCES: Box = { x: 24, y: 14, width: 184, height: 292 };

/** A stretch of lane from above, with the pins at the top. Its children place themselves by board and distance. */
export function LanePlan({
    distances,
    box = distances ? BESIDE_DISTANCES : WITHOUT_DISTANCES,
    boards = ALL_BOARDS,
    feet = [0, LANE.pitFeet],
    standing = FULL_RACK,
    numberedPins = [],
    approachDots = APPROACH_DOT_BOARDS,
    surface,
    children,
    ...framing
}: LanePlanProps): ReactElement {
    const view = createView({ box, boards, feet, ...framing });
    return (
        <LaneContext value={view}>
            <LaneBed />
            {/* A nested viewport crops what lies outside the stretch shown. */}
            <svg {...box} viewBox={`${box.x} ${box.y} ${box.width} ${box.height}`}>
                {surface}
                <Markings approachDots={approachDots} />
            </svg>
            {distances?.map((distance) => (
                <Label
                    key={distance}
                    at={[view.edge('left', GUTTER_WIDTH + 5), view.y(distance)]}
                    text={`${distance} ft`}
                    align="end"
                    size={12}
                    color={INK.muted}
                />
            ))}
            {children}
            {feet[1] >= LANE.pitFeet && <Rack standing={standing} numbered={numberedPins} />}
        </LaneContext>
    );
}
