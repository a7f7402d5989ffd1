import type { ReactElement } from 'react';
import { INK, Label, Stroke } from '../../kit';
import { FrameBox, type FrameStyle } from './FrameBox';
import { bonusArches, middle, placeFrames, type PlacedFrame, type SheetPlan } from './layout';

export interface ScoresheetProps extends SheetPlan, FrameStyle {
    /** A heading, with the last total at its right. */
    title?: string;
    numbered?: boolean;
    /** The words under each frame. */
    under?: (frame: PlacedFrame) => string | undefined;
    /** Frames whose bonus balls are pointed out. */
    bonuses?: readonly number[];
}

export function frameGain({ value }: PlacedFrame): string {
    return `+${value}`;
}

export function Scoresheet({ title, numbered = true, under, bonuses = [], ...sheet }: ScoresheetProps): ReactElement {
    const frames = placeFrames(sheet);
    const { x, y, width, height } = sheet.box;
    const titleY = y - (numbered ? 33 : 16);
    return (
        <>
            {title && <Label at={[x + 2, titleY]} text={title} align="start" size={16} bold />}
            {title && (
                <Label
                    at={[x + width - 2, titleY]}
                    text={frames.at(-1)?.total ?? ''}
                    align="end"
                    size={22}
                    color={INK.amber}
                    bold
                />
            )}
            {frames.map((frame) => {
                const [centre] = middle(frame.box);
                const isFocus = sheet.focus?.includes(frame.number);
                return (
                    <g key={frame.number}>
                        {numbered && <Label at={[centre, y - 10]} text={frame.number} size={12} color={INK.muted} />}
                        <FrameBox frame={frame} {...sheet} />
                        <Label
                            at={[centre, y + height + 13]}
                            text={under?.(frame) ?? ''}
                            color={isFocus ? INK.amber : INK.muted}
                            bold={isFocus}
                        />
                    </g>
                );
            })}
            {bonuses.flatMap((number, order) =>
                bonusArches(frames, number, 22).map((points) => (
                    <Stroke key={String(points)} points={points} color={order ? INK.sky : INK.amber} width={2} arrow="end" />
                ))
            )}
        </>
    );
}
