import { Curve, Dot, Graph, Guide, Note } from '../../figures/graph';
import { INK, type Point } from '../../kit';
import type { PlateSource } from '../../plate';

const MODELS = [
    { averages: [196, 205, 216, 229], side: 'above', color: INK.amber },
    { averages: [174, 186, 199, 215], side: 'below', color: INK.sky },
] as const;

export const plate: PlateSource = {
    title: 'How Strikes and Spares Build an Average',
    body: `There is more than one way to build the same average. The lower curve is a model bowler who makes 60 percent of spares,
        rising from 174 to 215 as the strike rate goes from 30 to 60 percent. The upper one makes 90 percent and rises from 196 to
        229. The good spare shooter striking half the time averages 216, level with the poor one striking 60 percent of the time.

        The curves draw together toward the right. Better sparing is worth 22 pins at the low end and 14 at the high end, because
        more strikes leave fewer spares to shoot. The model treats every shot as independent and gives nine pins to each first
        ball that fails to strike, so it runs higher than real scores. Its comparisons are more reliable than its totals.`,
    description: `Two rising curves of model average against strike rate. With 90 percent spares the average goes from 196 to 229;
        with 60 percent, from 174 to 215. The gap narrows as strikes increase.`,
    related: ['cost-of-an-open', 'stringing-strikes', 'strike-percentage'],
    figure: (
        <Graph
            x={{ domain: [27, 63], ticks: [30, 40, 50, 60], format: (rate) => `${rate}%`, title: 'Strike rate' }}
            y={{ domain: [160, 242], ticks: [160, 180, 200, 220, 240], title: 'Model average' }}
        >
            {MODELS.map(({ averages, side, color }) => {
                const points = averages.map((average, step): Point => [30 + 10 * step, average]);
                return (
                    <g key={side}>
                        <Curve points={points} color={color} />
                        {points.map((at) => (
                            <Dot key={at[0]} at={at} side={side} text={at[1]} color={color} />
                        ))}
                    </g>
                );
            })}
            <Note at={[37, 229]} size={16} text="90% of spares made" />
            <Note at={[53, 171]} size={16} text="60% of spares made" color={INK.sky} />
            <Guide from={[30, 177]} to={[30, 193]} arrow="both" />
            <Note at={[30, 188]} side="right" size={12} text="22 pins" color={INK.text} />
            <Guide from={[60, 218]} to={[60, 226]} arrow="both" />
            <Note at={[60, 222]} side="right" size={12} text="14" color={INK.text} />
        </Graph>
    ),
};
