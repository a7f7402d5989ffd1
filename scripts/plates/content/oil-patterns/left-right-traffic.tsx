import { BallPath, leftHanded, relaunched, Stretch, TRACK_LINE } from '../../figures/lanePlan';
import { OilMap, WornTrack } from '../../figures/oilMap';
import type { PlateSource } from '../../plate';

const RIGHT = [-4, -3, -2, -1, 0, 1, 2, 3].map((step) => relaunched(TRACK_LINE, 1.2 * step, 0.9 * step));
const LEFT = [relaunched(TRACK_LINE, -5, -3.75), TRACK_LINE].map(leftHanded);

export const plate: PlateSource = {
    title: 'Why the Two Sides Change Differently',
    body: `Most patterns start out the same on both sides of board 20. They do not stay that way. Here ten example bowlers share
        a lane, eight right-handed and two left-handed. The eight paths overlap into one broad worn strip, and each of those
        bowlers is using up oil that the other seven rely on. The left side takes a quarter as many shots and keeps more of its
        original shape.

        A reminder such as "move in game two" quietly assumes the same company every week. The count of shots through one's own
        part of the lane is the better clock. Handedness is only a rough guide to it: a left-hander among several others may see
        quick changes, and a right-hander playing well away from the crowd may see few.`,
    description: `One oiled lane with eight overlapping paths wearing a broad strip on the right and two paths leaving narrow
        traces on the left.`,
    related: ['oil-breakdown', 'transition-trail', 'fresh-and-burn'],
    figure: (
        <OilMap
            box={{ x: 94, y: 14, width: 172, height: 292 }}
            surface={[...RIGHT, ...LEFT].map((line, index) => (
                <WornTrack key={index} line={line} />
            ))}
        >
            {RIGHT.map((line, index) => (
                <BallPath key={index} line={line} width={1} />
            ))}
            {LEFT.map((line, index) => (
                <BallPath key={index} line={line} width={1.2} tone="blue" />
            ))}
            <Stretch feet={[0, 40]} text="Left: 2" note={'light wear,\nslow\nchange'} tone="blue" side="left" />
            <Stretch feet={[0, 40]} text="Right: 8" note={'heavy wear,\nquick\nchange'} />
        </OilMap>
    ),
};
