import { BoardTally } from '../../figures/bars';
import { Graph, Guide, Note } from '../../figures/graph';
import { INK } from '../../kit';
import type { PlateSource } from '../../plate';

const SHOTS: Record<number, number> = { 11: 2, 12: 4, 13: 8, 14: 4, 15: 2 };
const BOARDS = [9, 10, 11, 12, 13, 14, 15, 16, 17];

export const plate: PlateSource = {
    title: 'Measuring Accuracy at the Arrows',
    body: `A miss at the arrows has two parts, and a tally pulls them apart. In this example 20 shots were aimed at board 12, and
        each ball is stacked on the board it really crossed. The pile centers on 13, so there is a steady offset of one board to
        the inside. Around that center the shots scatter two boards each way, with 16 of the 20 within one.

        Counting only the four shots that hit 12 would make this bowler look much wilder than the pile does. Scores reveal neither
        part, since a forgiving pattern can return all of these shots to the pocket. The boards are drawn as a right-hander sees
        them; for a left-hander the picture is mirrored and the numbers stay. A tally is only as exact as the eye that read the
        boards.`,
    description: `Twenty balls stacked on lane boards 11 to 15 in piles of 2, 4, 8, 4 and 2. The target is marked on board 12 and
        the mean one board inside, on 13.`,
    related: ['target-arrows', 'approach-drift', 'target-distance', 'board-numbering'],
    figure: (
        <Graph
            x={{ domain: [17.5, 8.5], ticks: BOARDS, title: 'Board crossed at the arrows' }}
            y={{ domain: [0, 10.4], ticks: [2, 4, 6, 8], title: 'Shots, out of 20' }}
        >
            {BOARDS.map((board) => (
                <BoardTally key={board} board={board} shots={SHOTS[board] ?? 0} length={8.3} />
            ))}
            <Guide from={[13, 9.8]} to={[13, 8.4]} color={INK.amber} arrow="end" />
            <Note at={[13, 9.35]} side="left" gap={10} text="Mean 13" note="one board inside" />
            <Guide from={[12, 9.8]} to={[12, 8.4]} color={INK.sky} arrow="end" />
            <Guide from={[12, 8.2]} to={[12, 4.2]} color={INK.cobalt} />
            <Note at={[12, 9.35]} side="right" gap={10} text="Target 12" note="hit 4 times" color={INK.sky} />
        </Graph>
    ),
};
