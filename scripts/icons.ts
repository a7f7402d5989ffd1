/** Draws the app's icon and its mark: a lane in perspective, with a ball hooking down it. */
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { AMBER, GRAY, LANE_COLORS, NAVY } from '@downlane/mobile/src/styles/palette';
import { Resvg } from '@resvg/resvg-js';

const OUTPUT = path.join(__dirname, '../packages/mobile/assets/icons');

const MARK = `
    <path d="M39 16h22l21 68H18Z" fill="${LANE_COLORS.wood}" stroke="${LANE_COLORS.wood}" stroke-width="4" stroke-linejoin="round"/>
    <path d="M44 70Q68 41 51 21" fill="none" stroke="${AMBER[500]}" stroke-width="5.5" stroke-linecap="round"/>
    <circle cx="45" cy="67" r="13.5" fill="${NAVY[800]}"/>
    <g fill="${GRAY[0]}"><circle cx="45.5" cy="60" r="1.8"/><circle cx="51" cy="62.3" r="1.8"/><circle cx="45.5" cy="68" r="2.3"/></g>`;

function draw(name: string, margin: number, background?: string): void {
    const side = 100 + 2 * margin;
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${-margin} ${-margin} ${side} ${side}">${MARK}</svg>`;
    writeFileSync(path.join(OUTPUT, name), new Resvg(svg, { background, fitTo: { mode: 'width', value: 1024 } }).render().asPng());
}

mkdirSync(OUTPUT, { recursive: true });
draw('icon.png', 4, NAVY[800]);
// Android crops this one to a circle, on the launcher and on the splash screen.
draw('mark.png', 32);
