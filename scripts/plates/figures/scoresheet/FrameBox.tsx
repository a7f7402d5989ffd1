import type { ReactElement } from 'react';
import { Disc, INK, Label } from '../../kit';
import { middle, type PlacedFrame } from './layout';

export interface FrameStyle {
    /** Frames filled with amber. */
    focus?: readonly number[];
    /** Every cell with this mark is filled with amber. */
    lit?: string;
    /** This mark is circled as a split. */
    circled?: string;
    /** This frame and those after it have not been bowled yet. */
    ghostFrom?: number;
}

export interface FrameBoxProps extends FrameStyle {
    frame: PlacedFrame;
}

export function FrameBox({
    frame: { number, box, cells, total },
    focus,
    lit,
    circled,
    ghostFrom = Infinity,
}: FrameBoxProps): ReactElement {
    const isGhost = number >= ghostFrom;
    const paper = focus?.includes(number) ? INK.amber : INK.text;
    const color = isGhost ? INK.sky : INK.deep;
    const isNarrow = box.width / cells.length < 20;
    const size = isNarrow ? 14 : box.height < 70 ? 16 : 22;
    return (
        <>
            <rect {...box} fill={isGhost ? INK.deep : paper} />
            {cells.map((cell, index) => (
                <g key={index}>
                    <rect {...cell.box} fill={cell.symbol === lit ? INK.amber : 'none'} stroke={INK.rule} strokeWidth={0.5} />
                    {cell.symbol === circled && (
                        <Disc at={middle(cell.box)} r={size * 0.62} fill="none" stroke={INK.rust} strokeWidth={2} />
                    )}
                    <Label at={middle(cell.box)} text={cell.symbol} size={size} color={color} />
                </g>
            ))}
            <Label at={[middle(box)[0], box.y + box.height * 0.73]} text={total ?? ''} size={size} color={color} bold />
            <rect {...box} fill="none" stroke={isGhost ? INK.rule : INK.ground} strokeWidth={1.5} />
        </>
    );
}
