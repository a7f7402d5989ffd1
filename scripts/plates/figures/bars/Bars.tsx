import type { ReactElement, ReactNode } from 'react';
import { INK, Label, type Box } from '../../kit';
import { BottomAxis, PlotContext, scaleOf, type Axis } from '../graph';
import { Block } from './Block';
import type { Part } from './parts';

interface BarRow {
    name: string;
    /** The row's result, set opposite its name. */
    value?: string;
    parts: readonly Part[];
}

export interface BarsProps {
    /** Drawn when it has ticks or named ends. */
    axis: Axis;
    rows: readonly BarRow[];
    heading?: string;
    /** A value that is marked on every row. */
    mark?: number;
    /** Where the rows begin, to leave room above them. */
    top?: number;
    /** Marks that the bars are drawn over. */
    behind?: ReactNode;
    /** Graph marks. Their second value counts rows: 0 is the middle of the first bar. */
    children?: ReactNode;
}

const NAME_HEIGHT = 22;
const BAR_SHARE = 0.7;

export function Bars({ axis, rows, heading, mark, top = heading ? 34 : 8, behind, children }: BarsProps): ReactElement {
    const hasAxis = Boolean(axis.ticks ?? axis.ends);
    const box: Box = { x: 20, y: top, width: 318, height: (hasAxis ? 270 : 306) - top };
    const x = scaleOf(axis, box.x, box.x + box.width);
    const pitch = box.height / rows.length;
    const height = BAR_SHARE * (pitch - NAME_HEIGHT);
    const middle = (row: number): number => top + (row + 0.5) * pitch + NAME_HEIGHT / 2 - 2;
    return (
        <PlotContext value={{ box, place: ([value, row]) => [x(value), middle(row)] }}>
            {behind}
            {heading && <Label at={[box.x, 20]} text={heading} align="start" color={INK.muted} />}
            {rows.map(({ name, value, parts }, row) => {
                const y = middle(row) - height / 2;
                return (
                    <g key={name}>
                        <Label at={[box.x, y - 12]} text={name} align="start" size={14} bold />
                        {value && (
                            <Label at={[box.x + box.width, y - 12]} text={value} align="end" size={14} color={INK.amber} bold />
                        )}
                        <rect x={box.x} y={y} width={box.width} height={height} rx={4} fill={INK.deep} />
                        {parts.map((part) => (
                            <Block
                                key={part.from}
                                part={part}
                                box={{ x: x(part.from), y, width: x(part.to) - x(part.from), height }}
                            />
                        ))}
                        {mark && (
                            <rect
                                x={x(mark) - 2}
                                y={y - 3}
                                width={4}
                                height={height + 6}
                                rx={2}
                                fill={INK.text}
                                stroke={INK.deep}
                            />
                        )}
                    </g>
                );
            })}
            {hasAxis && <BottomAxis axis={axis} box={box} />}
            {children}
        </PlotContext>
    );
}
