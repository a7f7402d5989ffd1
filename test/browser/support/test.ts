import { test as base, expect } from '@playwright/test';
import sharp from 'sharp';
import { SAMPLE_HOST } from '../../../dev/sample/host';
import { Bowler } from './bowler';

export { expect };

/** Every test fails on a console error, an uncaught error, or a request that leaves localhost. */
export const test = base.extend<{ bowler: Bowler }>({
    async bowler({ context, page }, run) {
        const faults = [];
        context.on('console', (message) => message.type() === 'error' && faults.push(message.text()));
        context.on('weberror', (error) => faults.push(String(error.error())));
        await context.route(
            ({ protocol, hostname }) => protocol !== 'blob:' && !['localhost', SAMPLE_HOST].includes(hostname),
            (route) => {
                faults.push(`Request to ${route.request().url()}`);
                return route.abort();
            }
        );
        // A headless browser has nobody to close the print dialog.
        await context.addInitScript(() => (window.print = () => {}));
        await run(new Bowler(page));
        expect(faults).toEqual([]);
    },
});

export const sampleTest = test.extend({ baseURL: ({ baseURL }, run) => run(baseURL.replace('localhost', SAMPLE_HOST)) });

export async function aPhoto(width, height, background = 'teal') {
    const buffer = await sharp({ create: { width, height, background, channels: 3 } })
        .png()
        .toBuffer();
    return { name: `${background}.png`, mimeType: 'image/png', buffer };
}

export function aJsonFile(content) {
    return { name: 'backup.json', mimeType: 'application/json', buffer: Buffer.from(JSON.stringify(content)) };
}
