import type { ReactElement } from 'react';
import { INK } from '../../kit';
import { Note, usePlot } from '../graph';
import { Block } from './Block';
import { isDark, type Part } from './parts';

export interface ColumnProps {
    at: number;
    width: number;
    /** From the bottom up. */
    parts: readonly Part[];
    total?: string | number;
}

/** An upright bar on a Graph, with its total above it. */
export function Column({ at, width, parts, total }: ColumnProps): ReactElement {
    const { place } = usePlot();
    const top = parts.at(-1);
    return (
        <>
            {parts.map((part) => {
                const [x, y] = place([at - width / 2, part.to]);
                const [right, bottom] = place([at + width / 2, part.from]);
                return <Block key={part.from} part={part} box={{ x, y, width: right - x, height: bottom - y }} />;
            })}
            {top && total && (
                <Note
                    at={[at, top.to]}
                    side="above"
                    gap={3}
                    size={16}
                    text={total}
                    color={isDark(top.color) ? INK.text : top.color}
                />
            )}
        </>
    );
}
