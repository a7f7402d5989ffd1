import type { ReactElement } from 'react';
import { INK, Label, type Box } from '../../kit';
import { isDark, type Part } from './parts';

export interface BlockProps {
    part: Part;
    box: Box;
}

const SEAM = 1;
const HALF_LINE = 7;

export function Block({ part: { text, color = INK.amber, fullness = 1 }, box: { x, y, width, height } }: BlockProps): ReactElement {
    const hasTwoLines = text?.includes('\n');
    return (
        <>
            <rect
                x={x + SEAM / 2}
                y={y + height * (1 - fullness) + SEAM / 2}
                width={width - SEAM}
                height={height * fullness - SEAM}
                rx={Math.min(4, width / 4)}
                fill={color}
            />
            {text && (
                <Label
                    at={[x + width / 2, y + height / 2 - (hasTwoLines ? HALF_LINE : 0)]}
                    text={text}
                    size={hasTwoLines ? 12 : 13}
                    color={isDark(color) ? INK.text : INK.deep}
                    bold
                />
            )}
        </>
    );
}
