import type { ReactElement, ReactNode } from 'react';
import { INK, Label, Stroke, type Box } from '../../kit';
import { BottomAxis } from './BottomAxis';
import { PlotContext, scaleOf, type Axis } from './plot';

export interface GraphProps {
    x: Axis;
    y: Omit<Axis, 'ends'>;
    /** Marks, placed by axis values. */
    children: ReactNode;
}

const NUMBERED: Box = { x: 48, y: 36, width: 292, height: 234 };
const UNNUMBERED: Box = { ...NUMBERED, x: 20, width: 320 };

export function Graph({ x, y, children }: GraphProps): ReactElement {
    const { ticks, format = String, title } = y;
    const box = ticks ? NUMBERED : UNNUMBERED;
    const across = scaleOf(x, box.x, box.x + box.width);
    const up = scaleOf(y, box.y + box.height, box.y);
    return (
        <PlotContext value={{ box, place: (values) => [across(values[0]), up(values[1])] }}>
            <rect {...box} fill={INK.deep} />
            {title && <Label at={[14, 18]} text={title} align="start" />}
            {ticks?.map((tick) => (
                <g key={tick}>
                    <path d={`M${box.x},${up(tick)}h-4`} stroke={INK.muted} />
                    <Label at={[box.x - 8, up(tick)]} text={format(tick)} align="end" size={12} color={INK.muted} />
                </g>
            ))}
            {children}
            {!ticks && (
                <Stroke
                    points={[
                        [box.x, box.y + box.height],
                        [box.x, box.y],
                    ]}
                    arrow="end"
                />
            )}
            <BottomAxis axis={x} box={box} />
        </PlotContext>
    );
}
