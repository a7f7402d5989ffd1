import type { ReactElement, ReactNode } from 'react';
import { Caption, Dimension, Disc, INK, Label } from '../../kit';
import { scaleOf, type Axis } from '../graph';

interface Words {
    text: string;
    note?: string;
    color?: string;
}

interface Reading extends Words {
    at: number;
    side?: 'left' | 'right';
}

interface RulerSpan extends Words {
    from: number;
    to: number;
    /** The value that the words stand beside, when the middle is taken. */
    wordsAt?: number;
    /** Sets the span beside a longer one that contains it. */
    nested?: boolean;
}

export interface RulerProps {
    axis: Axis;
    readings: readonly Reading[];
    spans?: readonly RulerSpan[];
    children?: ReactNode;
}

const [LEFT, RIGHT, TOP, BOTTOM] = [150, 210, 50, 294];
const MIDDLE = (LEFT + RIGHT) / 2;
const OVERHANG = 14;
const LEADER = 22;

/** An upright scale, with single readings beside it and measured spans on its right. */
export function Ruler({ axis, readings, spans = [], children }: RulerProps): ReactElement {
    const { ticks = [], format = String, title } = axis;
    const y = scaleOf(axis, BOTTOM, TOP);
    return (
        <>
            {title && <Label at={[MIDDLE, 19]} text={title} />}
            <rect x={LEFT} y={TOP - OVERHANG} width={RIGHT - LEFT} height={BOTTOM - TOP + 2 * OVERHANG} rx={6} fill={INK.maple} />
            {ticks.map((tick) => (
                <g key={tick}>
                    <path d={`M${LEFT},${y(tick)}h8M${RIGHT},${y(tick)}h-8`} stroke={INK.marking} strokeWidth={1.2} />
                    <Label at={[MIDDLE, y(tick)]} text={format(tick)} size={12} color={INK.deep} bold />
                </g>
            ))}
            {readings.map(({ at, side = 'left', color = INK.amber, ...words }) => {
                const [edge, away] = side === 'left' ? [LEFT, -1] : [RIGHT, 1];
                return (
                    <g key={words.text}>
                        <path d={`M${edge},${y(at)}h${away * LEADER}`} stroke={color} strokeWidth={1.5} />
                        <Disc at={[edge, y(at)]} r={5} fill={color} stroke={INK.deep} strokeWidth={1.5} />
                        <Caption
                            {...words}
                            at={[edge + away * (LEADER + 5), y(at)]}
                            align={side === 'left' ? 'end' : 'start'}
                            size={16}
                            color={color}
                        />
                    </g>
                );
            })}
            {spans.map(({ from, to, wordsAt, nested, color = INK.amber, ...words }) => {
                const x = RIGHT + (nested ? 28 : 14);
                const beside = wordsAt ? y(wordsAt) : (y(from) + y(to)) / 2;
                return (
                    <g key={words.text}>
                        <Dimension from={[x, y(from)]} to={[x, y(to)]} color={color} />
                        <Caption {...words} at={[x + 10, beside - 12]} align="start" size={18} color={color} />
                    </g>
                );
            })}
            {children}
        </>
    );
}
