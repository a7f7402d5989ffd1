import { LANE } from '@downlane/shared';
import { Curve, Graph, Note, Region } from '../../figures/graph';
import { INK, type Point } from '../../kit';
import type { PlateSource } from '../../plate';

const STEPPED: Point[] = [
    [0, 100],
    [40, 82],
    [40, 0],
];

export const plate: PlateSource = {
    title: 'Taper From Front to Back',
    body: `Taper is the way oil thins out on its way down the lane. Both example patterns here start with the same amount at the
        foul line and finish at 40 feet, so a sheet would give them the same length. The amber one has faded to almost nothing by
        then. The blue one is still heavy when it stops.

        On the fading pattern, friction arrives a little at a time and the ball tends to begin a smooth curve before the oil is
        gone. On the stepped one it skids to the edge and meets the dry lane all at once, which usually makes the turn later and
        sharper. A chart of oil across the boards shows none of this, and the taper in the middle of a lane can differ from the
        taper near either gutter.`,
    description: `A graph of oil against distance for two 40-foot patterns. One slopes steadily down to nothing; the other stays
        high and drops in a single step.`,
    related: ['pattern-length', 'loads-and-buff', 'arc-and-flip'],
    figure: (
        <Graph
            x={{ domain: [0, LANE.headPinFeet], ticks: [0, 10, 20, 30, 40, 50, 60], title: 'Feet from the foul line' }}
            y={{ domain: [0, 122], title: 'Amount of oil' }}
        >
            <Region corners={[[0, 0], ...STEPPED]} />
            <Curve points={STEPPED} color={INK.sky} />
            <Curve
                points={[
                    [0, 100],
                    [40, 0],
                ]}
            />
            <Note
                at={[22, 96]}
                side="aboveRight"
                text="Stays high, then a step"
                note="friction arrives all at once"
                color={INK.sky}
            />
            <Note at={[1.5, 20]} side="right" text="Fades steadily" note="friction builds gradually" />
            <Note at={[50, 44]} text="Dry back end" note={'both patterns\nstop at 40 ft'} color={INK.text} />
        </Graph>
    ),
};
