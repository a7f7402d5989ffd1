import type { ReactElement } from 'react';
import { renderToStaticMarkup } from 'react-dom/server';
import { measure } from '../render';
import { Label, type LabelProps } from './Label';

export interface PillProps extends Pick<LabelProps, 'at' | 'text' | 'size' | 'color'> {
    fill: string;
}

/** One line of words on a ground of its own, which keeps them clear of boards, pins and paths. */
export function Pill({ fill, size = 13, ...words }: PillProps): ReactElement {
    const [x, y] = words.at;
    const label = <Label {...words} size={size} bold />;
    const height = size + 6;
    const width = Math.max(height, (measure(renderToStaticMarkup(label))?.width ?? 0) + size + 1);
    return (
        <>
            <rect x={x - width / 2} y={y - height / 2} width={width} height={height} rx={height / 2} fill={fill} />
            {label}
        </>
    );
}
