import { expect, sampleTest as test } from './support/test';

test('filters hold between tabs, and a row opens the sessions behind it', async ({ bowler, page }) => {
    await bowler.open('/compare');
    await expect(bowler.card('105 games')).toBeVisible();
    await bowler.pick('Type', 'Tournament');
    await bowler.tab('Arsenal');
    await bowler.tab('Compare');
    await expect(bowler.card('6 games')).toBeVisible();

    await bowler.pick('League', 'Tuesday Classic');
    await bowler.tap('Clear filters', 'Length');
    await bowler.enter({ From: 41, To: 39 });
    await bowler.tap('Apply');
    await expect(bowler.text('The range ends before it starts')).toBeVisible();
    await bowler.enter({ From: 35 });
    await bowler.save('Apply');
    await expect(bowler.card('51 games')).toBeVisible();

    await bowler.pick(/^Group by/, 'Venue');
    await bowler.tap(/^Summit Center: /);
    await expect(page.getByRole('button', { name: /series/ })).toHaveText([/City Open/]);
});

test('up to four balls are compared, and a spare ball reads “Spares only”', async ({ bowler }) => {
    await bowler.open('/compare');
    await bowler.tap('Balls');
    for (const ball of ['Spare Ball', 'Night Solid', 'Ember Pearl', 'Plum Urethane', 'Jade Hybrid'])
        await bowler.control(ball, 'checkbox').click();
    await bowler.save('Done');
    await expect(bowler.control('4 balls')).toBeVisible();
    await expect(bowler.card('Average by ball')).toContainText('Spare BallSpares only');
});

test('a leave leads to its plate and into the practice queue', async ({ bowler }) => {
    await bowler.open('/compare');
    await bowler.tap(/^3-10 /, /Spares and Splits/);
    await expect(bowler.text(/^Plate \d+ of 175/)).toBeVisible();
    await bowler.tap('Back', 'Add to practice');
    await bowler.save();
    await bowler.tap('View');
    await expect(bowler.control(/^3-10 · Baby split/)).toContainText(/Spare BallQueuedMade \d+ of \d+/);
});
