import { BallSection, Diameter } from '../../figures/ballSection';
import { Callout, Caption, INK, Label, Stroke, type Point } from '../../kit';
import type { PlateSource } from '../../plate';

const ball = { centre: [122, 124], radius: 96 } as const;
const onScale = (differential: number, dy = 0): Point => [24 + differential * 5000, 278 + dy];
const BANDS = [
    { name: 'Low', from: 0, to: 0.03, color: INK.rule },
    { name: 'Medium', from: 0.03, to: 0.05, color: INK.muted },
    { name: 'High', from: 0.05, to: 0.06, color: INK.amber },
];

export const plate: PlateSource = {
    title: 'Differential and Flare Potential',
    body: `A tall core is easier to spin around its length than end over end, so one ball has a range of RG values. The lowest
        belongs to the axis through the pin and the highest to an axis square to it. Differential is the gap: 2.550 minus 2.500
        gives 0.050 inch in this example, against a legal limit of 0.060.

        The bigger the gap, the more the spin axis can migrate and the wider the track can flare. Informally, figures in the
        0.010s and 0.020s are called low, the 0.030s and 0.040s medium, and 0.050 or more high. All of that is potential. Layout
        and release decide how much is used, and a high-differential ball with its pin right on the bowler's axis will barely
        flare at all.`,
    description: `A core with a low RG axis of 2.500 along its length and a high RG axis of 2.550 across it. The difference,
        0.050, is marked on a scale that ends at the 0.060 limit.`,
    related: ['radius-of-gyration', 'track-flare', 'pin-to-pap', 'intermediate-differential'],
    figure: (
        <>
            <BallSection {...ball} core="symmetric" />
            <Diameter {...ball} degrees={90} color={INK.text} />
            <Diameter {...ball} degrees={0} color={INK.lilac} />
            <Callout from={[122, 20]} to={[238, 20]} text="Low RG 2.500" note="through the pin" color={INK.text} />
            <Callout from={[226, 124]} to={[238, 124]} text="High RG 2.550" note="across the core" color={INK.lilac} />
            {BANDS.map(({ name, from, to, color }) => (
                <g key={name}>
                    <polyline points={[onScale(from), onScale(to)].join(' ')} stroke={color} strokeWidth={20} />
                    <Label at={onScale((from + to) / 2)} text={name} size={12} color={from === 0 ? INK.text : INK.deep} bold />
                </g>
            ))}
            <Label at={onScale(0, 22)} text="0" size={12} color={INK.muted} />
            <Label at={onScale(0.03, 22)} text="0.030" size={12} color={INK.muted} />
            <Label at={onScale(0.0595, 22)} text="0.060 limit" size={12} />
            <Caption at={onScale(0.05, -70)} size={28} text="0.050" note="differential" />
            <Stroke points={[onScale(0.05, -35), onScale(0.05, -14)]} color={INK.amber} width={2} arrow="end" />
        </>
    ),
};
