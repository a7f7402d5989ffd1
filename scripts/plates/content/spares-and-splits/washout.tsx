import { Cut, WALL_TO_WALL } from '../../figures/pinDeck';
import type { PlateSource } from '../../plate';

export const plate: PlateSource = {
    title: 'The Washout',
    body: `A washout has the gap of a split with the head pin still standing, and that one pin keeps it from being circled. It
        usually comes from missing the head pin outside: 1-2-4-10 or 1-2-10 for a right-hander, 1-3-6-7 or 1-3-7 for a
        left-hander.

        The head pin is also what makes it convertible. A ball near board 23 strikes its left side and sends it off at 30
        degrees, along the empty edge of the rack to the 10. The ball carries on into the 2 and 4. Since the head pin has a full
        36 inches to travel, a slight change in contact sends it wide, and taking everything except the far corner is a familiar
        result.`,
    description: `The 1, 2, 4 and 10 stand. A ball near board 23 sends the head pin at 30 degrees to the 10 and continues toward
        the 2 and 4.`,
    related: ['picket-fence', 'split-definition', 'two-ten-family'],
    leaves: ['1-2-4-10', '1-2-10', '1-3-6-7', '1-3-7'],
    figure: (
        <Cut
            view={WALL_TO_WALL}
            standing={[1, 2, 4, 10]}
            focus={[1]}
            pin={1}
            target={10}
            arc={14}
            onward={[
                [-8.6, -5],
                [-12, -17.4],
            ]}
            tags={[{ at: [9, 5.8], text: 'Board 23.1' }]}
            notes={[{ text: 'The head pin travels', note: 'a gap, but not a split' }]}
            twin="left-hander"
        />
    ),
};
