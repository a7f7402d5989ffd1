import { testNotebook } from '../../../../../test/support/notebook';
import { aMove, aSession, WORDING } from '../../../../../test/support/records';
import { readReport } from '../../db/sessions/bowled';
import { briefDocument, briefFileName } from '../brief/briefDocument';
import { shareBrief } from '../brief/shareBrief';

const textOf = (html) => html.replace(/<[^>]+>/g, ' ').replace(/\s+/g, ' ');

it('gives each ball as it was bowled that day, and lengths in the bowler’s unit', async () => {
    const book = await testNotebook(['Solid']);
    await book.addGames('Solid', '2027-03-01', 47);
    await book.log('Solid', '2027-03-10', 'sand', { grit: 1000 });
    const session = await book.bowl({
        patternLengthFt: 41,
        games: [210, 198, 234],
        moves: [aMove(1, 1, '23/12/8', 'Solid', { targetDistance: '20 ft' })],
    });
    await book.log('Solid', '2027-03-10', 'resurface', { grit: 4000 });
    await book.addGames('Solid', '2027-03-11', 9);

    const text = textOf(briefDocument(await readReport(book.db, session), { ...WORDING, lengthUnit: 'm' }));
    for (const part of ['12.5 m', 'Series 642', 'Solid 1000 3 3 50', 'Start Solid 23 12 at 6.1 m 8']) expect(text).toContain(part);
});

it('keeps the bowler’s text as text', async () => {
    const hostile = `<img src=x onerror="alert('hi')">&amp;`;
    const book = await testNotebook([hostile]);
    const fields = { venue: hostile, league: hostile, lanePair: hostile, patternLabel: hostile, notes: hostile, games: [200] };
    await book.bowl({ ...fields, patternLabel: 'House' });
    const session = await book.bowl({
        ...fields,
        moves: [aMove(1, 1, '20/10', hostile, { result: hostile, targetDistance: hostile })],
    });

    const html = briefDocument(await readReport(book.db, session), WORDING);
    expect(html).not.toContain('<img');
    expect(html).toContain('&lt;img src=x onerror=&quot;alert(&#39;hi&#39;)&quot;&gt;&amp;amp;');
});

it.each([
    ['Maple Lanes', 'Downlane-2027-03-10-maple-lanes.pdf'],
    ['../../Joe’s Café: "A/B"', 'Downlane-2027-03-10-joes-cafe-a-b.pdf'],
    ['東京ボウル', 'Downlane-2027-03-10-東京ボウル.pdf'],
    ['🎳', 'Downlane-2027-03-10.pdf'],
])('names the file for %s', (venue, name) => {
    expect(briefFileName(aSession({ venue }))).toBe(name);
});

it('gives up on a print engine that never answers', async () => {
    const book = await testNotebook();
    const report = await readReport(book.db, await book.bowl({}));
    jest.useFakeTimers();
    const sharing = shareBrief({ ...book.notebook, printToFile: () => new Promise(() => {}) }, report, WORDING);
    jest.runAllTimers();
    jest.useRealTimers();
    await expect(sharing).rejects.toThrow('timed out');
});
