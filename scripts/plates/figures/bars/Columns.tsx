import type { ReactElement, ReactNode } from 'react';
import { INK } from '../../kit';
import { Graph, Note, type Axis } from '../graph';
import { Column, type ColumnProps } from './Column';

interface ColumnGroup {
    name: string;
    note?: string;
    columns: readonly Omit<ColumnProps, 'at' | 'width'>[];
}

export interface ColumnsProps {
    axis: Axis;
    groups: readonly ColumnGroup[];
    /** Graph marks. Their first value counts groups: 0 is the middle of the first. */
    children?: ReactNode;
}

const GROUP_WIDTH = 0.86;

export function Columns({ axis, groups, children }: ColumnsProps): ReactElement {
    return (
        <Graph x={{ domain: [-0.5, groups.length - 0.5] }} y={axis}>
            {groups.map(({ name, note, columns }, group) => {
                const width = GROUP_WIDTH / columns.length;
                return (
                    <g key={name}>
                        {columns.map((column, index) => (
                            <Column key={index} {...column} at={group + (index + 0.5) * width - GROUP_WIDTH / 2} width={width} />
                        ))}
                        <Note at={[group, axis.domain[0]]} side="below" gap={8} text={name} note={note} color={INK.text} />
                    </g>
                );
            })}
            {children}
        </Graph>
    );
}
