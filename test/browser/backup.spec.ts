import { countTo } from '@downlane/shared/src/basics/collections';
import minimal from '../fixtures/minimal-backup.json';
import { Bowler } from './support/bowler';
import { aJsonFile, aPhoto, expect, test } from './support/test';

test.use({ timezoneId: 'America/Chicago' });

test('a notebook moves from a Chicago evening to a phone in Tokyo, with its photo and its dates', async ({
    bowler,
    page,
    browser,
}) => {
    await page.clock.setSystemTime('2027-03-06T21:30:00-06:00');
    await bowler.open('/ball/new');
    await bowler.enter({ Name: 'Traveler' });
    await bowler.chooseFiles('Add photo', await aPhoto(640, 480));
    await bowler.control('View photo 1').waitFor();
    await bowler.save();
    await bowler.startSession([200]);
    await bowler.save();
    await expect((await bowler.exportBrief()).locator('header')).toContainText('Mar 6, 2027');

    await bowler.open('/settings');
    const [download] = await Promise.all([page.waitForEvent('download'), bowler.tap(/^Export all data/)]);
    expect(download.suggestedFilename()).toBe('Downlane-2027-03-06.json');
    await expect(bowler.text('Last exported Mar 6, 2027')).toBeVisible();

    const tokyo = new Bowler(await browser.newPage({ timezoneId: 'Asia/Tokyo' }));
    await tokyo.open('/');
    await tokyo.chooseFiles('Restore a backup', await download.path());
    await tokyo.tap('Add to notebook');
    await expect(tokyo.text('Imported 1 ball, 1 session, 1 photo')).toBeVisible();
    await tokyo.tap('OK');
    await expect(tokyo.control('Photo of Traveler', 'img')).toHaveJSProperty('naturalWidth', 640);
    await tokyo.tab('Sessions');
    await expect(tokyo.control(/Maple Lanes/)).toContainText('Sat, Mar 6');
    await tokyo.page.close();
});

test('a days rule counts calendar days across a clock change', async ({ bowler, page }) => {
    await page.clock.setSystemTime('2027-03-31T00:10:00-05:00');
    await bowler.addBall('Solid');
    await bowler.saveSheet('Add checkpoint', { 'Counted in': 'Days', Every: 30, 'Last done': '2027-03-01' });
    await expect(bowler.card('Service checkpoints')).toContainText('Overdue30 of 30 days');
});

test('a bad file is refused, a good one replaces everything, and Delete all leaves nothing readable', async ({ bowler, page }) => {
    await bowler.addBall('Mine');
    await bowler.open('/');
    await bowler.tap('Settings');
    await bowler.chooseFiles(/^Import JSON/, aJsonFile({ ...minimal, sessions: [{ ...minimal.sessions[0], scores: [301] }] }));
    await expect(bowler.text('Session of 5 Jan 2027: score 301 is above 300')).toBeVisible();
    await bowler.tap('OK');

    await bowler.chooseFiles(/^Import JSON/, aJsonFile(minimal));
    await bowler.tap('Replace everything');
    await expect(bowler.text('will be deleted: 1 ball, 0 sessions, 0 photos')).toBeVisible();
    await bowler.tap('Replace');
    await expect(bowler.text('Imported 2 balls, 1 session, 0 photos')).toBeVisible();
    await bowler.tap('OK');
    await bowler.control('Meters', 'radio').click();
    await bowler.tap('Back');
    await expect(page.getByRole('button', { name: /since resurface/ })).toHaveText([
        /Night Solid.*1000grit3since resurfaceDue soon/,
        /Spare Ball/,
    ]);
    await bowler.tab('Sessions');
    await bowler.tap(/Maple Lanes/);
    await expect(bowler.text('House, 12.5 m')).toBeVisible();

    const storedText = () =>
        page.evaluate(async () => {
            const folder: any = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
            return (await Array.fromAsync(folder.values(), async (handle: any) => (await handle.getFile()).text()))
                .join()
                .match(/Night Solid|Maple|Mine/g);
        });
    expect(await storedText()).toContain('Maple');
    await bowler.tap('Back', 'Settings', 'Delete all data', 'Delete everything');
    await expect(bowler.text('No balls yet')).toBeVisible();
    await expect(bowler.control('Got it')).toBeVisible();
    expect(await storedText()).toBeNull();
});

test('a kill halfway through an import leaves the old notebook whole', async ({ bowler, page }) => {
    const sessions = countTo(12_000).map((number) => ({ ...minimal.sessions[0], id: `s${number}`, notes: 'Long. '.repeat(400) }));
    await bowler.addBall('Mine');
    await bowler.open('/settings');
    await bowler.chooseFiles(/^Import JSON/, aJsonFile({ ...minimal, sessions }));
    await bowler.control('Replace everything').click({ timeout: 60_000 });
    await bowler.tap('Replace');
    await page.waitForFunction(
        () => Number(document.querySelector('[role=progressbar][aria-label=Importing]')?.ariaValueNow) >= 30
    );

    await bowler.open('/');
    await expect(page.getByRole('button', { name: /since resurface/ })).toHaveText([/Mine/]);
    await bowler.tab('Sessions');
    await expect(bowler.text('No sessions yet')).toBeVisible();
});
