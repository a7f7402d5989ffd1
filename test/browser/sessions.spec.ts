import { expect, sampleTest, test } from './support/test';

test('a league night is recorded with its moves and leaves', async ({ bowler }) => {
    await bowler.addBall('Solid');
    const pearl = await bowler.addBall('Pearl');
    await bowler.startSession([210, 198, 234], { 'League or event': 'Tuesday Classic' });
    await bowler.tap('Strikes, balls and lanes', 'Add lanes and pattern');
    await bowler.enter({ 'Game 1 strikes': 6, 'Lane pair': '11/12', 'Oil pattern': 'House', 'Pattern length (ft)': 41 });
    await bowler.tap('Add opening line');
    await bowler.enter({ 'Feet board': '22,5', Ball: 'Solid' });
    await bowler.save('Done');
    await bowler.tap('Add move', 'Increase feet board', 'Increase feet board', 'Increase target board');
    await bowler.enter({ Frame: 'Frame 7', Ball: 'Pearl', Result: 'Flush again' });
    await bowler.save('Done');
    await bowler.tap('Add leave', 'Converted');
    await expect(bowler.text('A leave needs at least 1 pin')).toBeVisible();
    await bowler.pins(3, 6, 10);
    await bowler.save('Converted');
    await bowler.save();

    await expect(bowler.figure('642 series')).toBeVisible();
    await expect(bowler.text('Tuesday Classic · Lanes 11-12 · House, 41 ft')).toBeVisible();
    await expect(bowler.card('Moves')).toContainText(
        /Start22.5 \/ 10Solid.*frame 7.*24.5 \/ 11To Pearl · 2-and-1 left · “Flush again”/
    );
    await expect(bowler.card('Balls, as bowled')).toContainText(/Solid2000 grit · 1 game.*Pearl2000 grit · 3 games/);
    const session = bowler.page.url();
    await bowler.open('/compare');
    await expect(bowler.control(/^3-6-10/)).toContainText('1 of 1 attempt100%');

    await bowler.open(pearl);
    await bowler.pick('More', 'Delete ball');
    await bowler.tap('Delete');
    await expect(bowler.control('Arsenal', 'heading')).toBeVisible();
    await bowler.open(session);
    await bowler.tap('Edit session');
    await bowler.save();
    await expect(bowler.card('Moves')).toContainText('To Deleted ball');

    await bowler.tap('Edit session', 'Remove game 1');
    await expect(bowler.text('It takes its score, 2 moves with it.')).toBeVisible();
    await bowler.tap('Remove');
    await bowler.save();
    await expect(bowler.figure('198 game 1')).toBeVisible();
    await expect(bowler.card('Moves')).toBeHidden();
    await expect(bowler.card('Balls, as bowled')).toHaveText('Balls, as bowledDeleted ball');
});

test('Save scrolls to the field in error, and three fast taps make one session', async ({ bowler }) => {
    await bowler.startSession([301]);
    await bowler.tap('Strikes, balls and lanes', 'Add lanes and pattern');
    await bowler.enter({ Notes: 'Far from the score' });
    await expect(bowler.field('Game 1 score')).not.toBeInViewport();
    await bowler.tap('Save');
    await expect(bowler.text('Score 301 is above 300')).toBeInViewport();

    await bowler.enter({ 'Game 1 score': 300 });
    await bowler.control('Save').evaluate((save: HTMLElement) => [1, 2, 3].forEach(() => save.click()));
    await expect(bowler.figure('300 series')).toBeVisible();
    await bowler.open('/sessions');
    await expect(bowler.text(/^1 session$/)).toBeVisible();
});

test('an unsaved session survives a kill, and leaving it asks first', async ({ bowler, page }) => {
    await bowler.startSession([187]);
    await page.waitForTimeout(500);
    await bowler.open('/sessions');
    await bowler.tap('Log a session');
    await expect(bowler.field('Game 1 score')).toHaveValue('187');
    await bowler.tap('Back', 'Keep editing');
    await expect(bowler.field('Venue')).toHaveValue('Maple Lanes');
    await bowler.tap('Back', 'Discard', 'Log a session');
    await expect(bowler.field('Venue')).toHaveValue('');
});

test('a kill during a save leaves either the draft or the whole session', async ({ bowler, page }) => {
    const ball = await bowler.addBall('Solid');
    let saved = 0;
    for (const delay of [0, 10, 20, 40, 300]) {
        await bowler.startSession([200, 210, 180]);
        await page.waitForTimeout(500);
        const kill = (save: HTMLElement, ms) => void (save.click(), setTimeout(() => location.assign('/session/new'), ms));
        await Promise.all([page.waitForEvent('load'), bowler.control('Save').evaluate(kill, delay)]);
        if ((await bowler.field('Venue').inputValue()) === '') saved++;
        await bowler.open(ball);
        await expect(bowler.figure(`${3 * saved} total games`)).toBeVisible();
    }
});

test('two league nights with a sanding between show what changed', async ({ bowler }) => {
    const ball = await bowler.addBall('Solid');
    await bowler.startSession([190, 201, 212], { 'League or event': 'Classic', Date: '2026-12-29' });
    await bowler.tap('Add opening line');
    await bowler.save('Done');
    await bowler.save();
    await bowler.open(ball);
    await bowler.saveSheet('Add surface event', { Grit: 1000, Date: '2027-01-04' });

    await bowler.startSession([210, 198, 234], { Venue: '', Date: '2027-01-05' });
    await bowler.tap('Maple Lanes · Classic');
    await expect(bowler.card('Where and when')).toContainText(/Last time here, Dec 29.*190, 201, 212 · Solid\sOpened 20 \/ 10/);
    await bowler.tap('Add opening line');
    await bowler.enter({ 'Feet board': 23, 'Target board': 12 });
    await bowler.save('Done');
    await bowler.save();
    for (const change of [/^Solid surface: 2000 to 1000/, 'Opening line: 20 / 10 to 23 / 12', /^Average: 201.0 to 214.0/]) {
        await expect(bowler.figure(change)).toBeVisible();
    }

    await bowler.tap(/^Solid/);
    await expect(bowler.control(/^Sanded to 1000/)).toContainText(/Before: 201.0 over 3 games\sAfter: 214.0 over 3 games/);
});

sampleTest('sessions can be searched, and compared with any earlier one', async ({ bowler }) => {
    await bowler.open('/sessions');
    await bowler.enter({ 'Search sessions': 'nowhere' });
    await bowler.tap('Clear search', /Maple Lanes/, /^since /);
    await bowler.enter({ 'Search sessions': 'SPORT short' });
    await bowler.tap(/Summit Center/);
    await expect(bowler.figure('Pattern: Sport short, 35 ft to House, 41 ft')).toBeVisible();
});

test('emoji, quotes and markup stay as they were typed', async ({ bowler }) => {
    const odd = `<b>O'Neil</b> "5%" \\ 🎳 &amp; [1]`;
    await bowler.addBall(odd, { 'Brand and model': odd, 'Pin-to-PAP': odd });
    await bowler.startSession([200], { Venue: odd, 'League or event': odd, Notes: `${odd}\n`.repeat(200) });
    await bowler.save();
    await expect(bowler.card('Notes')).toContainText(odd);
    await expect((await bowler.exportBrief()).getByRole('heading', { level: 1 })).toHaveText(odd);
    await bowler.open('/compare');
    await bowler.pick('Venue', odd);
    await expect(bowler.card('Average by ball')).toContainText(`${odd}1 game200.0`);
});

test('a link to a record that is gone says so', async ({ bowler }) => {
    for (const path of ['ball/x', 'ball/x/edit', 'session/x', 'session/x/edit', 'session/x/live', 'plate/x', 'leave/11', 'x/y']) {
        await bowler.open(`/${path}`);
        await expect(bowler.text('is not in your notebook')).toBeVisible();
    }
});
