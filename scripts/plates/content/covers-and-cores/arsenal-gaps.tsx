import { ArsenalMap, Note, Outline } from '../../figures/graph';
import { INK } from '../../kit';
import type { PlateSource } from '../../plate';

export const plate: PlateSource = {
    title: 'Gaps and Overlaps in an Arsenal',
    body: `Four balls do not always make four choices. In this example, three of them crowd together: shape scores of 6 and 6.5 at
        2000 grit, and another 6 at 3000. Their covers and cores may read quite differently on paper, but their owner has seen
        them do nearly the same thing. The fourth, a spare ball, is far off at 1 and 5000.

        The dashed outline is the gap. When one of the three hooks too much, the other two probably will as well, and the next
        step down barely hooks at all. Empty space matters only if the lanes a bowler meets call for it. The dots also move: a
        change of surface shifts a ball up or down the map, and usually changes the shape it shows.`,
    description: `A map of shape score against surface grit. Three balls cluster near shape 6, a spare ball sits at shape 1, and a
        dashed outline marks the empty space between them.`,
    related: ['benchmark-ball', 'ball-change', 'solid-pearl-hybrid'],
    figure: (
        <ArsenalMap
            balls={[
                { at: [6, 2000], text: 'A', side: 'left' },
                { at: [6.5, 2000], text: 'B', side: 'right' },
                { at: [6, 3000], text: 'C', side: 'right' },
                { at: [1, 5000], text: 'Spare', side: 'above', color: INK.text },
            ]}
        >
            <Outline topLeft={[1.8, 5400]} bottomRight={[4.6, 2300]} color={INK.sky} />
            <Note at={[3.2, 3500]} size={18} text="Gap" note="no ball here" color={INK.sky} />
            <Outline topLeft={[4.85, 3600]} bottomRight={[7.7, 1650]} color={INK.amber} />
            <Note at={[6.3, 1650]} side="below" size={18} text="Overlap" note="three balls, one job" />
        </ArsenalMap>
    ),
};
