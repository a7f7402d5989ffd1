import type { ReactElement } from 'react';
import { INK, Label, shift, type LabelProps, type Point } from '../../kit';

const SYMBOLS = {
    pin: <circle r={5.5} fill={INK.amber} stroke={INK.deep} />,
    cg: (
        <>
            <circle r={5.5} fill={INK.deep} stroke={INK.text} />
            <path d="M0-5.5V5.5A5.5 5.5 0 0 0 5.5 0H-5.5A5.5 5.5 0 0 1 0-5.5" fill={INK.text} />
        </>
    ),
    massBias: <path d="M0-7.5 7.5 0 0 7.5-7.5 0Z" fill={INK.lilac} stroke={INK.deep} />,
    pap: (
        <>
            <circle r={6} fill={INK.deep} stroke={INK.mint} strokeWidth={2} />
            <circle r={2.2} fill={INK.mint} />
        </>
    ),
    gripCenter: <circle r={3.8} fill={INK.text} stroke={INK.deep} />,
    palm: <path d="M-5 0H5M0-5V5" stroke={INK.amber} strokeWidth={2.2} />,
};

export type MarkKind = keyof typeof SYMBOLS;

/** Each name is placed relative to its mark, on the side that layout lines leave free. */
const NAMES: Partial<Record<MarkKind, LabelProps>> = {
    pin: { text: 'Pin', at: [0, -15], color: INK.amber },
    cg: { text: 'CG', at: [0, 16] },
    massBias: { text: 'Mass bias', at: [10, 5], color: INK.lilac, align: 'start' },
    pap: { text: 'PAP', at: [11, 0], color: INK.mint, align: 'start' },
};

export interface MarkProps {
    kind: MarkKind;
    at: Point;
    named?: boolean;
}

export function Mark({ kind, at, named = false }: MarkProps): ReactElement {
    const name = named && NAMES[kind];
    return (
        <>
            <g transform={`translate(${at.join(' ')})`} strokeWidth={1.3}>
                {SYMBOLS[kind]}
            </g>
            {name && <Label {...name} at={shift(at, ...name.at)} bold />}
        </>
    );
}
