import { Ruler } from '../../figures/bars';
import { INK, Label } from '../../kit';
import type { PlateSource } from '../../plate';

const PAIRS = [
    { microns: 35, p: 400, us: 320 },
    { microns: 22, p: 800, us: 400 },
    { microns: 18, p: 1000, us: 500 },
    { microns: 15, p: 1200, us: 600 },
];
const ink = (grit: number): string => (grit === 400 ? INK.amber : INK.text);

export const plate: PlateSource = {
    title: 'P-Grade and US Grit Are Different Scales',
    body: `Abrasives are sold under two numbering systems. The P-grade scale puts a P before the number; the US scale, also called
        CAMI, uses the bare number. Up to about 240 they are close enough to swap. Beyond that the P numbers climb faster.

        The ruler lines them up by what does the cutting, the size of the particles. P400 is roughly US 320, P800 is US 400, P1000
        is US 500 and P1200 is US 600. The two amber labels show the trap: both say 400, yet one has particles of about 35 microns
        and the other about 22, so they leave different finishes. A surface record that gives only a number is ambiguous whenever
        pads and hardware-store sandpaper have both been used. The pairings are approximate.`,
    description: `A ruler of particle size with P grades on the left and US grits on the right. From 35 microns down to 15, P400
        faces US 320, P800 faces 400, P1000 faces 500 and P1200 faces 600.`,
    related: ['grit-numbers', 'pad-versus-finish', 'pad-sequence'],
    figure: (
        <Ruler
            axis={{ domain: [14.5, 36], ticks: PAIRS.map(({ microns }) => microns), title: 'Particle size in microns' }}
            readings={PAIRS.flatMap(({ microns, p, us }) => [
                { at: microns, text: `P${p}`, color: ink(p) },
                { at: microns, text: `US ${us}`, color: ink(us), side: 'right' },
            ])}
        >
            <Label at={[123, 82]} text={'this 400 is\nthe coarser one'} align="end" color={INK.muted} />
            <Label at={[237, 172]} text={'same number,\nmuch finer'} align="start" color={INK.muted} />
        </Ruler>
    ),
};
