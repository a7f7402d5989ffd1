import { countTo } from '@downlane/shared/src/basics/collections';
import minimal from '../fixtures/minimal-backup.json';
import { aJsonFile, expect, sampleTest, test } from './support/test';

async function printedPages(brief) {
    const margin = { top: '0.5in', right: '0.5in', bottom: '0.5in', left: '0.5in' };
    const pdf = await brief.pdf({ format: 'Letter', margin, path: test.info().outputPath('brief.pdf') });
    return pdf.toString('latin1').match(/\/Type \/Page\b/g).length;
}

sampleTest('a usual night’s brief is made offline, has its moves and sheets, and fits one page', async ({ bowler, context }) => {
    await bowler.open('/sessions');
    await bowler.tap(/Maple Lanes/);
    await context.setOffline(true);
    const brief = await bowler.exportBrief();
    await expect(brief.getByRole('row', { name: /^Start Night Solid/ })).toBeVisible();
    await expect(brief.getByRole('heading', { name: /^What changed/i })).toBeVisible();
    await expect(brief.locator('.sheet')).toHaveCount(3);
    expect(await printedPages(brief)).toBe(1);
});

test('twelve games with sixty moves run on to more pages', async ({ bowler }) => {
    const moves = countTo(60).map((number) => ({
        ...minimal.moves[1],
        id: `m${number}`,
        game: Math.ceil(number / 5),
        frame: ((number - 1) % 5) * 2 + 1,
        feetBoard: 9 + number / 2,
    }));
    await bowler.open('/');
    await bowler.chooseFiles(
        'Restore a backup',
        aJsonFile({ ...minimal, moves, sessions: [{ ...minimal.sessions[0], scores: Array(12).fill(200) }] })
    );
    await bowler.tap('Add to notebook', 'OK');
    await bowler.open('/session/s1');
    const brief = await bowler.exportBrief();
    await expect(brief.getByRole('row', { name: /Flush again/ })).toHaveCount(60);
    expect(await printedPages(brief)).toBeGreaterThan(1);
});
