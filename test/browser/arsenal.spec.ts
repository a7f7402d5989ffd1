import { aPhoto, expect, sampleTest, test } from './support/test';

test('a ball’s counts follow its lineage, through a restart', async ({ bowler }) => {
    const ball = await bowler.addBall('Test Solid');
    await bowler.saveSheet('Add games', { Games: 30, Date: '2020-01-01' });
    await bowler.startSession([200, 210, 180]);
    await bowler.save();

    await bowler.open(ball);
    await bowler.tap('Add surface event', '500');
    await bowler.control('Before', 'radio').click();
    await bowler.save();
    await bowler.restart();
    for (const figure of ['500 current grit', '3 since resurface', '33 total games'])
        await expect(bowler.figure(figure)).toBeVisible();

    await bowler.pick(/^Move within its day/, 'Move later that day');
    await expect(bowler.figure('0 since resurface')).toBeVisible();
    await bowler.tap(/^Sanded to 500/, 'Delete event');
    await expect(bowler.figure('2000 current grit')).toBeVisible();
    await bowler.tap('Undo');
    await expect(bowler.figure('500 current grit')).toBeVisible();

    await bowler.tap('Add surface event', 'Repeat: Sanded to 500', 'Save');
    await expect(bowler.page.getByRole('button', { name: /^Sanded to 500/ })).toHaveCount(2);
});

test('the map puts a ball at its shape and grit, and keeps balls on one spot reachable', async ({ bowler }) => {
    for (const name of ['Twin A', 'Twin B']) await bowler.addBall(name, { 'Starting grit': 4000 });
    await bowler.addBall('Test Solid', { Shape: 6 });
    await bowler.open('/');
    await bowler.control('Map', 'radio').click();

    const map = bowler.card('Shape and surface');
    const center = (locator) => locator.boundingBox().then(({ x, y, width, height }) => [x + width / 2, y + height / 2]);
    const [x, y] = await center(bowler.control('Test Solid, shape 6, 2000 grit'));
    expect(Math.abs(x - (await center(map.getByText('6', { exact: true })))[0])).toBeLessThan(2);
    expect(Math.abs(y - (await center(map.getByText('2000', { exact: true })))[1])).toBeLessThan(2);

    await bowler.pick(/Twin A, shape 5, 4000 grit; Twin B/, 'Twin B, shape 5, 4000 grit');
    await expect(bowler.control('Twin B', 'heading')).toBeVisible();
});

test('photos are shrunk but never enlarged, outlast a restart, and go with their ball', async ({ bowler, page }) => {
    const size = (name) =>
        bowler.control(name, 'img').evaluate((image: HTMLImageElement) => [image.naturalWidth, image.naturalHeight]);
    const filesStored = () => page.evaluate(async () => (await (await caches.open('photos')).keys()).length);

    await bowler.open('/ball/new');
    await bowler.enter({ Name: 'Pictured' });
    await bowler.chooseFiles('Add photo', [await aPhoto(2000, 4000), await aPhoto(300, 200, 'red')]);
    await expect.poll(() => size('Photo 1')).toEqual([800, 1600]);
    await bowler.tap('View photo 2', 'Make cover');
    await bowler.save();

    await bowler.open('/');
    await expect.poll(() => size('Photo of Pictured')).toEqual([300, 200]);
    await bowler.tap(/Pictured/, 'Edit ball', 'View photo 2', 'Remove');
    await bowler.save();
    expect(await filesStored()).toBe(1);
    await bowler.tap('Edit ball', 'Delete ball', 'Delete');
    await expect(bowler.text('No balls yet')).toBeVisible();
    expect(await filesStored()).toBe(0);
});

test('a checkpoint goes overdue, and a resurface marks it done', async ({ bowler }) => {
    await bowler.addBall('Worn');
    await bowler.saveSheet('Add games', { Games: 50 });
    await bowler.tap('Add checkpoint');
    await expect(bowler.field('Games already used')).toHaveValue('50');
    await bowler.save();
    await expect(bowler.card('Service checkpoints')).toContainText('Due soon50 of 60 games');
    await bowler.saveSheet('Add games', { Games: 10 });

    await bowler.open('/');
    await expect(bowler.control(/Worn/)).toContainText('Overdue');
    await bowler.tap('Service checkpoints, 1 due', 'Mark done: Resurface');
    await expect(bowler.text(/^0 of 60 games/)).toBeVisible();
    await bowler.tap('Undo');
    await expect(bowler.text('60 of 60 games')).toBeVisible();
    await bowler.tap('Worn');
    await bowler.saveSheet('Add surface event', { Type: 'Resurface', Grit: 1000 });
    await expect(bowler.card('Service checkpoints')).toContainText('OK0 of 60 games');
});

sampleTest('filters narrow the grid and the map, and a retired ball leaves both', async ({ bowler, page }) => {
    const cards = page.getByRole('button', { name: /since resurface/ });
    await bowler.open('/');
    await bowler.tap('Surface', 'Up to 1000');
    await bowler.pick(/^Sort/, 'Roughest surface');
    await expect(cards).toHaveText([/Plum Urethane/, /Night Solid/]);
    await bowler.control('Map', 'radio').click();
    await expect(page.getByRole('button', { name: /, shape / })).toHaveCount(2);
    await bowler.control('Grid', 'radio').click();

    await bowler.tap('Shape', 'Middle, 4–7', 'Clear filters', /Ember Pearl/);
    await bowler.pick('More', 'Retire');
    await bowler.tap('Back');
    await expect(cards).toHaveCount(5);
    await expect(bowler.control('Service checkpoints, 1 due')).toBeVisible();
    await bowler.control('Retired', 'checkbox').click();
    await expect(cards).toHaveText([/Ember Pearl/]);
});
