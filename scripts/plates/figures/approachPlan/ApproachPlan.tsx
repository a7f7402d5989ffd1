import { LANE } from '@downlane/shared';
import type { ReactElement } from 'react';
import { LanePlan, type LanePlanProps } from '../lanePlan';

/** The approach from above, from behind the last row of dots to just past the foul line. */
export function ApproachPlan(props: LanePlanProps): ReactElement {
    return <LanePlan feet={[-LANE.approachFeet - 1, 1.2]} {...props} />;
}
