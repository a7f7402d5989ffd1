import { LaneBed, PIN_HEIGHT_INCHES, StandingPin } from '../../figures/sideView';
import { Caption, Comparison, INK, Label, sin, Stroke, trace, type Point } from '../../kit';
import type { PlateSource } from '../../plate';

const MACHINES = [
    { name: 'Free-fall', note: 'Loose pins are swept\naway and sorted', color: INK.sky, corded: false },
    { name: 'String', note: 'Certified since\nAugust 2023', corded: true },
];
const SCALE = 8.4;
const DECK = 226;
const MACHINE = 38;
const drop = DECK - PIN_HEIGHT_INCHES * SCALE - MACHINE;
const cord = (x: number): Point[] =>
    trace((share) => [x - 26 * sin(540 * share) * sin(180 * share) - 22 * sin(180 * share), MACHINE + drop * share]);

export const plate: PlateSource = {
    title: 'String Pins and Free-Fall Pins',
    body: `A free-fall pinsetter sweeps loose pins into the pit, sorts them and sets a new rack. A string machine keeps each pin
        on a cord fixed to its head and simply hoists it back into place. During the shot the cord hangs slack. For certified
        play it must be at least 54 inches long, far more than fits in the drawing, so that a struck pin has room to fly.

        USBC has certified string pinsetters since August 1, 2023. They began as a separate category, and later study found that
        averages made on them need no adjustment. Matching averages do not mean that every shot falls alike: a cord can
        occasionally tug at a neighbor or check a pin crossing the deck. Knowing the machine helps to explain a strange leave or
        an unlikely conversion.`,
    description: `A free-standing pin beside a pin whose head is tied to the machine above by a slack cord, labeled 54 inches
        minimum.`,
    related: ['messengers', 'legal-pinfall', 'pin-shape'],
    figure: (
        <Comparison
            cases={MACHINES}
            draw={({ corded }, [x]) => (
                <>
                    <rect x={x - 90} width={180} height={MACHINE} fill={INK.rule} />
                    <Label at={[x, 22]} text="Pinsetter" bold />
                    <LaneBed at={[x, DECK]} width={144} />
                    {corded && <Stroke points={cord(x)} color={INK.amber} width={2} />}
                    {corded && <Caption at={[x + 20, 62]} align="start" size={18} text="54 in" note="minimum" />}
                    <StandingPin base={[x, DECK]} scale={SCALE} />
                </>
            )}
        />
    ),
};
