import { BallPath, LanePlan, Patch, Stretch, TRACK_LINE } from '../../figures/lanePlan';
import { TONES } from '../../kit';
import type { PlateSource } from '../../plate';

const ZONES = [
    { text: 'Heads', feet: [0, 20], tone: 'blue' },
    { text: 'Midlane', feet: [20, 45], tone: 'green' },
    { text: 'Back end', feet: [45, 60], tone: 'subject' },
] as const;
const FEATHER = [-2, -1, 0, 1, 2];

export const plate: PlateSource = {
    title: 'Heads, Midlane and Back End',
    body: `Bowlers divide the 60 ft into three stretches. The heads are roughly the first 20 ft and include the arrows. The
        midlane runs from there to about 45 ft, and the back end covers what remains before the pins. The example shot goes
        straight through the heads, bends and reaches its outermost board in the midlane, and makes its visible move in the back
        end.

        The names sharpen a note. A ball that grabs in the heads and one that turns a few feet sooner in the midlane could both
        be said to hook early, yet they point to friction in very different places. Nothing on the lane marks these borders, and
        writers put them at different distances, which is why the bands here fade into one another.`,
    description: `A lane tinted in three soft-edged bands: heads to 20 ft, midlane to 45 ft and back end to 60 ft. One hooking
        path crosses all three.`,
    related: ['skid-hook-roll', 'lengthwise-taper', 'roll-out'],
    figure: (
        <LanePlan
            distances={[0, 20, 45, 60]}
            surface={ZONES.map(({ feet: [near, far], tone }) =>
                FEATHER.map((spread) => (
                    <Patch
                        key={spread}
                        feet={[near && near - spread, Math.min(60, far + spread)]}
                        color={TONES[tone].onGround}
                        opacity={0.17}
                    />
                ))
            )}
        >
            <BallPath line={TRACK_LINE} tone="plain" />
            {ZONES.map((zone) => (
                <Stretch key={zone.text} {...zone} note={`about ${zone.feet.join(' to ')} ft`} />
            ))}
        </LanePlan>
    ),
};
