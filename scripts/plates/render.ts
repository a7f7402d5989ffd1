import { PLATE_SIZE } from '@downlane/shared';
import { Resvg } from '@resvg/resvg-js';
import sharp from 'sharp';
import { INK } from './kit/palette';
import type { Box } from './kit/point';

const PIXELS_PER_POINT = 3;
const FONT_FILES = ['500Medium', '700Bold'].map((weight) =>
    require.resolve(`@expo-google-fonts/barlow/${weight}/Barlow_${weight}.ttf`)
);

function load(markup: string): Resvg {
    const { width, height } = PLATE_SIZE;
    return new Resvg(
        `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" font-family="Barlow">${markup}</svg>`,
        {
            background: INK.ground,
            fitTo: { mode: 'zoom', value: PIXELS_PER_POINT },
            font: { fontFiles: FONT_FILES, loadSystemFonts: false },
        }
    );
}

/** The box around what the markup paints. */
export function measure(markup: string): Box | undefined {
    return load(markup).getBBox();
}

/** Flat drawings need few colours, and a palette halves the file. */
export async function renderImage(markup: string): Promise<Buffer> {
    const indexed = await sharp(load(markup).render().asPng()).png({ palette: true, dither: 0, effort: 4 }).toBuffer();
    return sharp(indexed).webp({ lossless: true }).toBuffer();
}
