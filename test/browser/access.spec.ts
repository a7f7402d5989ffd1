import AxeBuilder from '@axe-core/playwright';
import { expect, sampleTest, test } from './support/test';

/** An address, and then the buttons to tap. The screen is checked at every step. */
const TOURS = [
    ['/', 'Shape', 'Close', /^Sort/],
    ['/service', 'Night Solid', 'Add surface event', 'Close', 'Add checkpoint', 'Close', 'Edit ball', 'Delete ball'],
    ['/sessions', /Maple Lanes/, 'Edit session', 'Add move', 'Close', 'Add leave'],
    ['/sessions', 'Bowl now', /^Tuesday Classic/, 'Gutter', 'Back'],
    ['/compare', 'How these are counted', 'Dates', 'Close', 'Balls', 'Close', /^10 /, /^10 pin/],
    ['/practice', 'Add drill'],
    ['/reference', /^The Seven Arrows/, /Enlarge$/],
    ['/settings', 'Delete all data'],
];

async function expectNothingSerious({ page }, step) {
    // Colors are measured once sheets and dialogs have faded in.
    await page.waitForTimeout(700);
    const { violations } = await new AxeBuilder({ page }).analyze();
    const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
    expect
        .soft(
            serious.map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
            String(step)
        )
        .toEqual([]);
}

for (const colorScheme of ['light', 'dark'] as const) {
    for (const [path, ...taps] of TOURS) {
        sampleTest(`axe finds nothing serious from ${path} to ${taps.at(-1)}, in ${colorScheme}`, async ({ bowler, page }) => {
            await page.emulateMedia({ colorScheme });
            await bowler.open(path);
            await expectNothingSerious(bowler, path);
            for (const name of taps) {
                await bowler.tap(name);
                if (name !== 'Close') await expectNothingSerious(bowler, name);
            }
        });
    }
}

test('axe finds nothing serious on the empty tabs, or on the map', async ({ bowler }) => {
    await bowler.open('/');
    for (const tab of ['Sessions', 'Compare', 'Practice', 'Arsenal']) {
        await bowler.tab(tab);
        await expectNothingSerious(bowler, tab);
    }
    await bowler.addBall('Solid');
    await bowler.tap('Back');
    await bowler.control('Map', 'radio').click();
    await expectNothingSerious(bowler, 'Map');
});
