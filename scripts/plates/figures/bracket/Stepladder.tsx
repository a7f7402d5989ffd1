import type { ReactElement } from 'react';
import { Caption, INK, Label, Stroke } from '../../kit';
import { Slot } from './Slot';

export interface StepladderProps {
    seeds: number;
}

const SLOT = { width: 72, height: 28 };

/** Matches climb from left to right, and each winner joins the next seed. */
export function Stepladder({ seeds }: StepladderProps): ReactElement {
    const matches = seeds - 1;
    const run = 268 / (matches - 1);
    const rise = 171 / (matches - 1);
    return (
        <>
            {Array.from({ length: matches }, (_, index) => {
                const x = 10 + index * run;
                const y = 232 - index * rise;
                const centre = x + SLOT.width / 2;
                const landing = y - rise + SLOT.height * 1.5 + 2;
                const isFinal = index === matches - 1;
                return (
                    <g key={index}>
                        <Slot box={{ x, y, ...SLOT }} name={`Seed ${matches - index}`} fill={isFinal ? INK.sky : INK.text} />
                        <Slot
                            box={{ x, y: y + SLOT.height + 2, ...SLOT }}
                            name={index ? 'Winner' : `Seed ${seeds}`}
                            fill={index ? INK.deep : INK.amber}
                        />
                        <Label at={[centre, y + 2 * SLOT.height + 14]} text={`Match ${index + 1}`} size={12} color={INK.muted} />
                        <Stroke
                            points={
                                isFinal
                                    ? [
                                          [centre, y - 2],
                                          [centre, y - 24],
                                      ]
                                    : [
                                          [centre, y - 2],
                                          [centre, landing],
                                          [x + run - 3, landing],
                                      ]
                            }
                            color={INK.amber}
                            width={2}
                            arrow="end"
                        />
                        {isFinal && <Label at={[centre, y - 38]} text="Title" size={18} bold />}
                    </g>
                );
            })}
            <Caption
                at={[14, 40]}
                align="start"
                size={18}
                color={INK.sky}
                text="Top seed needs 1 win"
                note="but waits for the final"
            />
            <Caption
                at={[348, 270]}
                align="end"
                size={18}
                text={`Seed ${seeds} needs ${matches} wins`}
                note="and sees the lanes change"
            />
        </>
    );
}
