import { PinDeck, POCKET } from '../../figures/pinDeck';
import { shift } from '../../kit';
import type { PlateSource } from '../../plate';

const ENTRIES = [
    { entry: 1.4, note: 'straight-ball limit', tone: 'blue' },
    { entry: 4, note: '0.79 boards a foot', tone: 'subject' },
    { entry: 6, note: '1.19 boards a foot', tone: 'subject' },
] as const;

export const plate: PlateSource = {
    title: 'Entry Angle at True Scale',
    body: `Entry angle is measured between the boards and the ball's path as it reaches the pins. Most lane diagrams squeeze the
        length and make it look dramatic. Here the last 5 feet are drawn without any stretching, and three paths finish on board
        17.5.

        A straight ball rolled from the very edge of the lane manages only about 1.4 degrees. Pocket hits strike most often from
        roughly 4 to 6 degrees, and that takes hook: the ball is crossing 0.79 to 1.19 boards in every foot. Even so, the paths
        lean only slightly from the dashed line of the boards. The values are the same from the left side. Angle describes the
        finish alone, so a ball that covers many boards overall can still arrive at a shallow one.`,
    description: `Three true-scale strips of the last five feet of lane, with balls entering the pocket at 1.4, 4 and 6 degrees.
        Even the steepest path leans only slightly.`,
    related: ['pocket-board', 'launch-angle', 'arc-and-flip', 'ball-deflection'],
    figure: (
        <>
            {ENTRIES.map(({ entry, note, tone }, index) => (
                <PinDeck
                    key={entry}
                    view={{ box: { x: 6 + index * 118, y: 6, width: 112, height: 254 }, top: [0, -14.6], scale: 3.4 }}
                    standing={[1, 2, 3]}
                    guides={[[POCKET, shift(POCKET, 0, 60)]]}
                    balls={[{ at: POCKET, entry, tone }]}
                    spans={index === 0 ? [{ from: [-9, 0], to: [-9, 60] }] : []}
                    tags={index === 0 ? [{ at: [-9, 30], text: '5 ft', tone: 'plain' }] : []}
                    notes={[{ text: `${entry}°`, note, tone }]}
                />
            ))}
        </>
    ),
};
