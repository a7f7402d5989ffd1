import { LANE } from '@downlane/shared';
import { Curve, Dot, Graph, Guide, Note, Region, sample } from '../../figures/graph';
import { INK } from '../../kit';
import type { PlateSource } from '../../plate';

/** A steady loss all the way, and a further one while the ball hooks. The trip averages 17 mph. */
const mphAt = (feet: number): number => 18 - 0.024 * feet - 1.07 / (1 + Math.exp((46.5 - feet) / 2.5));

export const plate: PlateSource = {
    title: 'Release, Average and Monitor Speed',
    body: `A ball slows all the way down the lane, so its speed depends on where it is measured. The example shot leaves the hand
        at 18 mph, loses a little through the oil and more on the dry back end, and reaches the pins at 15.5. A stopwatch from
        foul line to head pin reads 2.41 seconds, and 40.91 divided by that time gives the average for the trip: 17 mph.

        All three numbers are correct. Scoring monitors take their reading near the pins, so they usually show the lowest, about 2
        to 2.5 mph under release speed. A bowler who notes 15.5 from a monitor one week and 17 from a stopwatch the next may have
        changed nothing. Speeds can be compared only when they come from the same kind of measurement.`,
    description: `A curve of speed against distance starts at 18 mph and ends at 15.5, falling most steeply after the oil ends at
        40 feet. A dashed line marks the 17 mph average.`,
    related: ['speed-rev-balance', 'weight-and-speed', 'skid-hook-roll'],
    figure: (
        <Graph
            x={{ domain: [0, LANE.headPinFeet], ticks: [0, 10, 20, 30, 40, 50, 60], title: 'Feet from the foul line' }}
            y={{ domain: [14.5, 19], ticks: [15, 16, 17, 18], title: 'Miles per hour' }}
        >
            <Region
                corners={[
                    [0, 14.5],
                    [0, 19],
                    [40, 19],
                    [40, 14.5],
                ]}
            />
            <Note at={[40, 19]} side="belowLeft" size={12} text="Oil" color={INK.muted} />
            <Note at={[40, 19]} side="belowRight" size={12} text="Dry" color={INK.muted} />
            <Guide from={[0, 17]} to={[60, 17]} color={INK.mint} />
            <Curve points={sample(mphAt, 0, LANE.headPinFeet)} />
            <Dot at={[0, 18]} side="aboveRight" text="Release 18" note="off the hand" />
            <Note at={[0, 17]} side="belowRight" gap={8} text="Average 17" note="stopwatch, 2.41 s" color={INK.mint} />
            <Dot at={[60, 15.5]} side="belowLeft" text="Monitor 15.5" note="near the pins" />
        </Graph>
    ),
};
