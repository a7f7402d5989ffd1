import type { ReactElement } from 'react';
import { INK, type Point } from '../../kit';

interface Layer {
    height: number;
    fill: string;
    /** Whether the seams between boards run down through this layer. */
    boards?: boolean;
}

export interface LaneBlockProps {
    /** The top left corner of the cut face. */
    at: Point;
    layers: readonly Layer[];
}

const BOARDS = 10;
const BOARD_WIDTH = 11;
const BLOCK_WIDTH = BOARDS * BOARD_WIDTH;
const DEPTH = 40;

/** A piece sawn from a lane: its cut face, and the playing surface running away behind. */
export function LaneBlock({ at, layers }: LaneBlockProps): ReactElement {
    const slab = ({ height, fill, boards }: Layer, y: number): ReactElement => (
        <g key={y}>
            <rect y={y} width={BLOCK_WIDTH} height={height} fill={fill} />
            {boards && (
                <path
                    d={`M0 ${y + height / 2}h${BLOCK_WIDTH}`}
                    stroke={INK.marking}
                    strokeOpacity={0.2}
                    strokeWidth={height}
                    strokeDasharray={BOARD_WIDTH}
                />
            )}
        </g>
    );
    return (
        <g transform={`translate(${at.join(' ')})`}>
            <g transform="skewX(-35)">{slab({ height: DEPTH, fill: INK.maple, boards: true }, -DEPTH)}</g>
            {layers.map((layer, index) => {
                const top = layers.slice(0, index).reduce((sum, { height }) => sum + height, 0);
                return (
                    <g key={top}>
                        {slab(layer, top)}
                        <path
                            d={`M${BLOCK_WIDTH} ${top}l28 ${-DEPTH}v${layer.height}l-28 ${DEPTH}Z`}
                            fill={layer.fill}
                            fillOpacity={0.6}
                        />
                    </g>
                );
            })}
        </g>
    );
}
