/** Draws the plates into the app's assets. `npm run plates -- <id>...` redraws only those images. */
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { ReferencePlate } from '@downlane/shared';
import { renderToStaticMarkup } from 'react-dom/server';
import { CONTENTS } from './contents';
import { findLabelFaults } from './labelFaults';
import type { PlateSource } from './plate';
import { renderImage } from './render';

const OUTPUT = path.join(__dirname, '../../packages/mobile/assets/plates');

function unwrap(text: string): string {
    return text
        .split(/\n\s*\n/)
        .map((paragraph) => paragraph.trim().replace(/\s+/g, ' '))
        .join('\n\n');
}

/** Metro bundles only the assets that are required by a literal path. */
function imageIndex(plates: ReferencePlate[]): string {
    const entries = plates.map(({ imageAsset }) => `    '${imageAsset}': () => require('./${imageAsset}'),\n`);
    return `// Written by \`npm run plates\`.\nexport const PLATE_IMAGES: Record<string, () => number> = {\n${entries.join('')}};\n`;
}

async function drawPlate(category: string, id: string): Promise<ReferencePlate> {
    const folder = category.toLowerCase().replaceAll(' ', '-');
    const { plate } = (await import(`./content/${folder}/${id}.tsx`)) as { plate: PlateSource };
    const imageAsset = `${id}.webp`;

    const markup = renderToStaticMarkup(plate.figure);
    await writeFile(path.join(OUTPUT, imageAsset), await renderImage(markup));
    for (const fault of findLabelFaults(markup)) {
        console.error(`${id}: ${fault}`);
        process.exitCode = 1;
    }

    return {
        id,
        category,
        title: plate.title,
        body: unwrap(plate.body),
        imageAsset,
        imageDescription: unwrap(plate.description),
        relatedIds: plate.related,
        leaves: plate.leaves ?? [],
    };
}

async function build(onlyIds: string[]): Promise<void> {
    await mkdir(OUTPUT, { recursive: true });
    const plates: ReferencePlate[] = [];
    for (const [category, ids] of Object.entries(CONTENTS)) {
        for (const id of ids) {
            if (onlyIds.length === 0 || onlyIds.includes(id)) plates.push(await drawPlate(category, id));
        }
    }
    if (onlyIds.length === 0) {
        await writeFile(path.join(OUTPUT, 'plates.json'), `${JSON.stringify(plates, null, 4)}\n`);
        await writeFile(path.join(OUTPUT, 'images.ts'), imageIndex(plates));
    }
    console.log(`Drew ${plates.length} plates`);
}

void build(process.argv.slice(2));
