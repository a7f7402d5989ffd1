import { expect, test } from './support/test';

test('drills are queued, reordered, done, reopened and deleted', async ({ bowler, page }) => {
    const order = async () => {
        const handles = await page
            .getByRole('button', { name: /^Reorder/ })
            .evaluateAll((all) => all.map((handle) => [handle.getBoundingClientRect().y, handle.ariaLabel.at(-1)]));
        return handles
            .sort((a, b) => a[0] - b[0])
            .map(([, letter]) => letter)
            .join('');
    };

    await bowler.open('/practice');
    await bowler.tap('Add drill', 'Save');
    await expect(bowler.text('Title is required')).toBeVisible();
    await bowler.enter({ Focus: 'Typed' });
    await bowler.tap('Close', 'Discard');
    for (const letter of 'ABC') await bowler.saveSheet('Add drill', { Title: `Drill ${letter}` });
    await expect.poll(order).toBe('ABC');

    await bowler.pick('Reorder: Drill C', 'Move up');
    await expect.poll(order).toBe('ACB');
    await bowler.restart();
    await expect.poll(order).toBe('ACB');
    await bowler.drag(bowler.control('Reorder: Drill A'), bowler.control('Reorder: Drill C'), bowler.control('Reorder: Drill B'));
    await expect.poll(order).toBe('CBA');
    await bowler.tap('Mark done: Drill B');
    await expect(bowler.control(/^Drill B Done \w+ \d+/)).toBeVisible();

    await bowler.restart();
    await bowler.tap('Reopen: Drill B');
    await expect.poll(order).toBe('CBA');
    await bowler.tap(/^Drill C/, 'Delete drill', 'Delete');
    await expect.poll(order).toBe('BA');
});
