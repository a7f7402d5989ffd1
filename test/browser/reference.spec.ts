import { expect, test } from './support/test';

test('plates are searched, filtered, enlarged and paged through', async ({ bowler, page }) => {
    await bowler.open('/reference');
    await expect(bowler.text('175 plates')).toBeVisible();
    await bowler.control('Oil Patterns', 'radio').click();
    await expect(bowler.text('18 plates')).toBeVisible();
    await bowler.enter({ 'Search plates': 'zzz' });
    await bowler.tap('Clear search');

    await bowler.enter({ 'Search plates': 'LINE in three' });
    await bowler.tap(/^A Line in Three Numbers/, /Enlarge$/);
    await expect(page.getByRole('dialog').getByRole('img')).toHaveJSProperty('naturalWidth', 1080);
    await bowler.tap('Close', 'Next');
    await expect(bowler.text('Plate 33 of 175')).toBeVisible();
    await bowler.tap('Back');
    await expect(bowler.field('Search plates')).toHaveValue('LINE in three');
});
