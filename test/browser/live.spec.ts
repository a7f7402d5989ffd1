import { expect, sampleTest, test } from './support/test';

const strikes = (count) => Array(count).fill('Strike');

test('a three-game night is bowled with two moves, a ball change, an undo and a kill', async ({ bowler }) => {
    const [solid, pearl] = [await bowler.addBall('Solid'), await bowler.addBall('Pearl')];
    const pin = (number) => bowler.control(`Pin ${number}`, 'checkbox');
    await bowler.open('/sessions');
    await bowler.tap('Bowl now');
    await bowler.enter({ Venue: 'Maple Lanes' });
    await bowler.save('Start');
    await bowler.pick('Ball: No ball', 'Solid');
    await bowler.tap('Set line');
    await bowler.save('Done');

    await bowler.tap('Strike');
    await bowler.drag(pin(3), pin(10));
    await expect(bowler.text(/^3-6-10$/)).toBeVisible();
    await bowler.tap('Converted', 'Strike', 'Undo');
    await bowler.pins(7, 10);
    await bowler.tap('Some fell');
    await bowler.pins(7);
    await bowler.tap('Done');
    await expect(bowler.control('Frame 3: 8 split, 1, total 47')).toBeVisible();
    await bowler.pick('Move', '2-and-1 left');
    await bowler.tap('Gutter', 'Converted', ...strikes(7));
    await bowler.pins(10);
    await bowler.tap('Done');
    await expect(bowler.figure('246 score')).toBeVisible();

    await bowler.tap('Next game', ...strikes(4));
    await bowler.pick('Ball: Solid', 'Pearl');
    await bowler.tap(...strikes(3));
    await bowler.page.waitForTimeout(500);
    await bowler.open('/');
    await bowler.tap('Resume Maple Lanes');
    await expect(bowler.control('Frame 8', 'heading')).toBeVisible();
    await bowler.tap(...strikes(5), /^Frame 1:/);
    await bowler.pins(10);
    await bowler.tap('Missed');
    await expect(bowler.figure('279 score')).toBeVisible();

    await bowler.tap('Next game', 'Lanes…');
    await bowler.enter({ 'Lane pair': '5 6' });
    await bowler.save();
    await bowler.pick('Move', '2-and-1 left');
    await bowler.tap('Type total');
    await bowler.enter({ Score: 180 });
    await bowler.save();
    await bowler.tap('Finish');

    await expect(bowler.figure('705 series')).toBeVisible();
    await expect(bowler.card('Moves')).toContainText(
        /Game 1 · frame 4.*22 \/ 11.*Game 2 · frame 5.*To Pearl.*Game 3 · frame 1.*24 \/ 12/
    );
    await expect(bowler.card('Games')).toContainText('Lanes 5-6 · Pearl');
    await bowler.tap('Edit session');
    await expect(bowler.field('Game 3 score')).toHaveValue('180');
    await expect(bowler.field('Game 1 score')).toBeHidden();

    for (const ball of [solid, pearl]) {
        await bowler.open(ball);
        await expect(bowler.figure('2 total games')).toBeVisible();
    }
    await bowler.open('/compare');
    for (const figure of ['235.0 average', '79% strikes 2 games', '50% spares 4 attempts'])
        await expect(bowler.figure(figure)).toBeVisible();
    await expect(bowler.control(/^Solid: Average 262.5 2 games.*22 \/ 11/)).toBeVisible();
    await expect(bowler.control(/^Pearl: Average 229.5 2 games/)).toBeVisible();
});

sampleTest('two taps reach frame 1, and all of a frame fits a small phone', async ({ bowler, page }) => {
    await page.setViewportSize({ width: 360, height: 640 });
    await bowler.open('/sessions');
    await bowler.tap('Bowl now', /^Tuesday Classic/);
    await expect(bowler.text(/^Last time here/)).toBeVisible();
    await bowler.control('Strike').evaluate((strike: HTMLElement) => [1, 2, 3].forEach(() => strike.click()));
    await bowler.pins(10);

    const controls = [
        'Frame 1: strike, total 30',
        'Ball: Night Solid',
        'Move',
        'Spare ball: Spare Ball',
        'Undo',
        'Foul',
        'Converted',
    ];
    for (const control of [...controls.map((name) => bowler.control(name)), bowler.figure(/feet$/)])
        await expect(control).toBeInViewport({ ratio: 0.99 });
    expect((await bowler.control('Pin 1', 'checkbox').boundingBox()).height).toBeGreaterThanOrEqual(44);
});

sampleTest('a saved session is continued with Add game', async ({ bowler }) => {
    await bowler.open('/sessions');
    await bowler.tap(/Maple Lanes/, 'Add game', ...strikes(12), 'Finish');
    await expect(bowler.figure('300 game 4')).toBeVisible();
    await bowler.tap('Back');
    await expect(bowler.control('Bowl now')).toBeVisible();
    await expect(bowler.control(/^Resume/)).toBeHidden();
});

sampleTest('a double tap on Converted is not also a strike', async ({ bowler }) => {
    await bowler.open('/sessions');
    await bowler.tap('Bowl now', /^Tuesday Classic/);
    await bowler.pins(10);
    await bowler.control('Converted').dblclick();
    await expect(bowler.control('Frame 1: 9, spare')).toBeVisible();
    await expect(bowler.control('Frame 2: not bowled')).toBeVisible();
});

sampleTest(
    'a move in a game that will be typed is put at its frame, and the ball can be corrected afterwards',
    async ({ bowler }) => {
        await bowler.open('/sessions');
        await bowler.tap('Bowl now', /^Tuesday Classic/);
        await bowler.pick('Move', '2-and-1 left');
        await bowler.tap('Pick frame');
        await bowler.enter({ Frame: 'Frame 6' });
        await bowler.save('Done');
        await bowler.saveSheet('Type total', { Score: 200 });
        await bowler.tap('Next game', ...strikes(12), 'Finish');
        await expect(bowler.card('Moves')).toContainText(/Start.*frame 6.*2-and-1 left/);

        await bowler.tap('Edit session');
        for (const ball of ['Jade Hybrid', 'Night Solid']) await bowler.card('Balls').getByRole('checkbox', { name: ball }).click();
        await bowler.tap('Replace');
        await bowler.save();
        await expect(bowler.card('Balls, as bowled').getByRole('button')).toHaveText([/Jade Hybrid3000 grit · 2 games/]);
    }
);

sampleTest('a false start can be deleted from the resume bar', async ({ bowler }) => {
    await bowler.open('/sessions');
    await bowler.tap('Bowl now', /^Tuesday Classic/, 'Gutter', 'Back');
    await expect(bowler.text('No scores')).toBeVisible();
    await bowler.tap('Finish this session', 'Delete');
    await expect(bowler.text('No scores')).toBeHidden();
});
