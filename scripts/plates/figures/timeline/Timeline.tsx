import type { ReactElement } from 'react';
import { Bars, type BarsProps } from '../bars';
import { Milestone, type MilestoneProps } from './Milestone';

export interface TimelineProps extends Pick<BarsProps, 'axis' | 'rows' | 'children'> {
    milestones: readonly MilestoneProps[];
}

const MILESTONE_ROOM = 62;

/** Spans along games or dates, under the moments that divide them. */
export function Timeline({ milestones, children, ...bars }: TimelineProps): ReactElement {
    return (
        <Bars
            {...bars}
            top={MILESTONE_ROOM}
            behind={milestones.map((milestone) => (
                <Milestone key={milestone.at} {...milestone} />
            ))}
        >
            {children}
        </Bars>
    );
}
