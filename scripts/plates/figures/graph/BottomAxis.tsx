import type { ReactElement } from 'react';
import { INK, Label, Stroke, type Box } from '../../kit';
import { scaleOf, type Axis } from './plot';

export interface BottomAxisProps {
    axis: Axis;
    box: Box;
}

export function BottomAxis({ axis, box }: BottomAxisProps): ReactElement {
    const { ticks = [], format = String, title, ends } = axis;
    const [left, right, y] = [box.x, box.x + box.width, box.y + box.height];
    const x = scaleOf(axis, left, right);
    return (
        <>
            <Stroke
                points={[
                    [left, y],
                    [right, y],
                ]}
                arrow={ends && 'end'}
            />
            {ticks.map((tick) => (
                <g key={tick}>
                    <path d={`M${x(tick)},${y}v4`} stroke={INK.muted} />
                    <Label at={[x(tick), y + 14]} text={format(tick)} size={12} color={INK.muted} />
                </g>
            ))}
            {ends && <Label at={[left, y + 15]} text={ends[0]} align="start" size={12} color={INK.muted} />}
            {ends && <Label at={[right, y + 15]} text={ends[1]} align="end" size={12} color={INK.muted} />}
            {title && <Label at={[(left + right) / 2, y + (ends ? 26 : 33)]} text={title} />}
        </>
    );
}
