import { PinDeck, touching } from '../../figures/pinDeck';
import type { PlateSource } from '../../plate';

const HITS = [
    { text: 'High', board: 19, x: 6, y: 6, tone: 'blue' },
    { text: 'Flush', board: 17.5, x: 124, y: 6, tone: 'subject' },
    { text: 'Light', board: 16, x: 242, y: 6, tone: 'blue' },
    { text: 'Brooklyn', board: 22.5, x: 65, y: 162, tone: 'blue' },
    { text: 'Nose', board: 20, x: 183, y: 162, tone: 'blue' },
] as const;

export const plate: PlateSource = {
    title: 'Light, Flush, High and Brooklyn',
    body: `Bowlers name a first ball by how much of the head pin it caught. A light hit, on board 16 or lower, gets a thin piece.
        Flush is the pocket at 17.5. From 19 the hit is high, and on 20 it is dead center, on the nose. A ball that crosses over
        to the opposite pocket, around 22.5, is a Brooklyn.

        Compare each ball with the dashed center line. Some three boards separate light from high, less than half the width of the
        ball, yet the two tend to leave very different pins. The panels are a right-hander's; a left-hander's are mirrored and
        keep the same board numbers. High and light say nothing about loft or ball weight.`,
    description: `Five views of the front three pins, with the ball meeting the head pin on board 16 for light, 17.5 for flush,
        19 for high, 20 for nose and 22.5 for Brooklyn.`,
    related: ['pocket-board', 'high-four-pin', 'bucket', 'big-four'],
    figure: (
        <>
            {HITS.map(({ text, board, x, y, tone }) => (
                <PinDeck
                    key={text}
                    view={{ box: { x, y, width: 112, height: 114 }, top: [0, -14], scale: 4.3 }}
                    standing={[1, 2, 3]}
                    guides={[
                        [
                            [0, -14],
                            [0, 14],
                        ],
                    ]}
                    balls={[{ at: touching(1, board), tone }]}
                    notes={[{ text, note: `board ${board}`, tone }]}
                />
            ))}
        </>
    ),
};
