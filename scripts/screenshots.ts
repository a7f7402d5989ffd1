/** Takes the README's picture from the sample season in the preview build. */
import path from 'node:path';
import { chromium } from '@playwright/test';
import sharp from 'sharp';
import { SAMPLE_HOST } from '../dev/sample/host';
import { Bowler } from '../test/browser/support/bowler';
import { LAUNCH_OPTIONS, PHONE } from '../test/browser/support/chromium';
import { servePreview } from './servePreview';

const SCENES: ((bowler: Bowler) => Promise<void>)[] = [
    (bowler) => bowler.open('/'),
    (bowler) => bowler.tap(/^Night Solid/),
    (bowler) => bowler.open('/sessions').then(() => bowler.tap(/Maple Lanes/)),
    (bowler) => bowler.open('/compare'),
    async (bowler) => {
        await bowler.page.emulateMedia({ colorScheme: 'dark' });
        await bowler.open('/sessions');
        await bowler.tap('Bowl now', /^Tuesday Classic/, 'Strike');
        await bowler.pins(10);
        await bowler.tap('Converted', 'Strike', 'Strike', 'Strike');
        await bowler.pins(3, 10);
    },
];

void servePreview(async (port) => {
    const browser = await chromium.launch(LAUNCH_OPTIONS);
    const page = await browser.newPage({ baseURL: `http://${SAMPLE_HOST}:${port}`, viewport: PHONE, deviceScaleFactor: 2 });
    const shots: Buffer[] = [];
    for (const scene of SCENES) {
        await scene(new Bowler(page));
        await page.mouse.move(0, 0);
        await page.waitForTimeout(800);
        shots.push(await page.screenshot());
    }
    await browser.close();
    await sharp(shots, { join: { across: shots.length, shim: 24, background: '#cfd5e1' } })
        .webp({ quality: 85 })
        .toFile(path.join(__dirname, '../docs/screens.webp'));
});
