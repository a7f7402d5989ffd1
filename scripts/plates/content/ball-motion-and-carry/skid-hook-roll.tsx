import { BallPath, CrossLine, LanePlan, Stretch, TRACK_LINE } from '../../figures/lanePlan';
import type { PlateSource } from '../../plate';

const PHASES = [
    { text: 'Skid', note: 'straight, sliding', feet: [0, 28], tone: 'blue' },
    { text: 'Hook', note: 'curving as it grips', feet: [28, 55], tone: 'subject' },
    { text: 'Roll', note: 'straight again', feet: [55, 60], tone: 'green' },
] as const;

export const plate: PlateSource = {
    title: 'Skid, Hook and Roll',
    body: `A hook is not one long curve. The ball first skids, sliding through the oil along its launch line, here for 28 ft. As
        friction builds it hooks, bending until its rotation and its travel agree. From then on it rolls, straight once more but
        in a new direction, which in this example covers the last 5 ft to the pocket. The order never changes, for either hand.

        The hook phase begins well before it is obvious. This ball is already curving at 30 ft, though it keeps moving toward the
        gutter until 42. Cover, surface, core, speed and oil all shift the two boundaries, and words like early, long and smooth
        are mostly descriptions of where they fall. On a real lane each phase blends into the next.`,
    description: `One path in three colors: a straight skid to 28 ft, a curved hook to 55 ft and a short straight roll into the
        pocket.`,
    related: ['why-balls-hook', 'arc-and-flip', 'roll-out', 'lane-zones'],
    figure: (
        <LanePlan distances={[0, 28, 55, 60]}>
            <CrossLine feet={28} />
            <CrossLine feet={55} />
            {PHASES.map((phase) => (
                <g key={phase.text}>
                    <BallPath line={TRACK_LINE} from={phase.feet[0]} to={phase.feet[1]} tone={phase.tone} width={3.5} />
                    <Stretch {...phase} />
                </g>
            ))}
        </LanePlan>
    ),
};
