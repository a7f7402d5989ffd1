import type { ReactElement } from 'react';
import { INK } from './palette';
import type { Point } from './point';

export interface LabelProps {
    /** The middle of the first line, at the side that `align` names. */
    at: Point;
    /** "\n" starts a new line. */
    text: string | number;
    align?: 'start' | 'middle' | 'end';
    size?: 12 | 13 | 14 | 16 | 18 | 22 | 28;
    color?: string;
    bold?: boolean;
}

const LINE_HEIGHT = 1.2;
const MIDDLE_TO_BASELINE = 0.35;

/** All text on a plate. Keep it outside transformed groups, so that the build can check where it lands. */
export function Label({ at: [x, y], text, align = 'middle', size = 13, color = INK.text, bold = false }: LabelProps): ReactElement {
    return (
        <>
            {String(text)
                .split('\n')
                .map((line, index) => (
                    <text
                        key={index}
                        x={x}
                        y={y + size * (MIDDLE_TO_BASELINE + index * LINE_HEIGHT)}
                        textAnchor={align}
                        fontSize={size}
                        fontWeight={bold ? 700 : 500}
                        fill={color}
                    >
                        {line}
                    </text>
                ))}
        </>
    );
}
