import {
    drawLane,
    drawLine,
    drawRack,
    LANE_SIZE,
    RACK_SIZE,
    scoreSheet,
    type Frame,
    type Hand,
    type Line,
    type Pins,
    type Session,
} from '@downlane/shared';
import { markup, type Markup } from './markup';

const LINE_STYLES = {
    earlier: markup`stroke="#111" stroke-width="1" stroke-dasharray="4 3"`,
    between: markup`stroke="#999" stroke-width="0.8"`,
    opening: markup`stroke="#111" stroke-width="1.2"`,
    closing: markup`stroke="#111" stroke-width="2.6"`,
};

export function rackSvg(pins: Pins): Markup {
    const { standing, fallen } = drawRack(pins);
    return markup`<svg viewBox="0 0 ${RACK_SIZE.width} ${RACK_SIZE.height}">
        <path d="${fallen}" fill="none" stroke="#888" stroke-width="0.8" /><path d="${standing}" fill="#111" />
    </svg>`;
}

export function laneSvg({ moves, patternLengthFt }: Session, earlierOpening: Line | undefined, hand: Hand): Markup {
    const lane = drawLane(hand, patternLengthFt);
    const draw = (line: Line | undefined, style: keyof typeof LINE_STYLES, pointFill?: string): Markup | undefined => {
        if (!line) return undefined;
        const { sketch, points } = drawLine(line, hand, patternLengthFt);
        return markup`<path d="${sketch}" fill="none" ${LINE_STYLES[style]} />
            ${pointFill && markup`<path d="${points}" fill="${pointFill}" stroke="#111" />`}`;
    };
    return markup`<svg viewBox="0 0 ${LANE_SIZE.width} ${LANE_SIZE.height}">
        <path d="${lane.oil}" fill="#eee" /><path d="${lane.seams}" stroke="#ccc" stroke-width="0.5" />
        <path d="${lane.gutters}${lane.wood}" fill="none" stroke="#666" /><path d="${lane.markings}" fill="#666" />
        <path d="${lane.pins}" fill="#fff" stroke="#111" />
        ${moves.slice(1, -1).map((move) => draw(move, 'between'))} ${draw(earlierOpening, 'earlier')}
        ${draw(moves[0], 'opening', '#fff')} ${moves.length > 1 && draw(moves.at(-1), 'closing', '#111')}
    </svg>`;
}

export function sheetGrid(frames: Frame[]): Markup {
    const cells = scoreSheet(frames).frames.map(({ marks, total }) => {
        const symbols = marks.map(({ symbol, split }) => markup`<span class="${split && 'split'}">${symbol}</span> `);
        return markup`<div>${symbols}<br /><b>${total}</b></div>`;
    });
    return markup`<div class="sheet">${cells}</div>`;
}
