import { changesSince } from '@downlane/shared';
import { testNotebook } from '../../../../../test/support/notebook';
import { aLeave, aMove, WORDING } from '../../../../../test/support/records';
import { briefDocument } from '../../notebook/brief/briefDocument';
import { readReport } from '../sessions/bowled';

let book;
beforeEach(async () => {
    book = await testNotebook(['A', 'B']);
    await book.bowl({
        id: 'first',
        date: '2026-12-29',
        league: 'Classic',
        games: [190, 201, 212],
        moves: [aMove(1, 1, '20/10', 'A')],
    });
    await book.log('A', '2027-01-04', 'sand', { grit: 1000 });
    await book.bowl({
        id: 'second',
        date: '2027-01-05',
        league: 'classic',
        games: [210, 198, 234],
        moves: [aMove(1, 1, '23/12', 'A')],
    });
});

const report = (id, baselineId?) => readReport(book.db, { id, baselineId });
const changes = async (id) => changesSince((await report(id)).baseline, await report(id), WORDING);

it('lists only what differs from the league’s previous night', async () => {
    expect(await changes('second')).toEqual([
        { label: 'A surface', before: '2000', after: '1000', note: 'Sanded to 1000 on Jan 4' },
        { label: 'Opening line', before: '20 / 10', after: '23 / 12' },
        { label: 'Average', before: '201.0', after: '214.0', note: '3 games each' },
    ]);
});

it('is not changed, nor are the briefs, by later work or a practice elsewhere', async () => {
    const everything = async () => [
        await changes('second'),
        briefDocument(await report('first'), WORDING),
        briefDocument(await report('second'), WORDING),
    ];
    const before = await everything();
    await book.log('A', '2027-01-06', 'polish', { grit: 4000 });
    await book.bowl({ date: '2027-01-02', venue: 'Elsewhere', type: 'practice', ballIds: ['B'], games: [150] });
    expect(await everything()).toEqual(before);
});

it('compares with the same league, else the same venue, else the session before, unless another is picked', async () => {
    await book.bowl({ id: 'away', date: '2027-01-06', venue: 'Elsewhere' });
    await book.bowl({ id: 'practice', date: '2027-01-07' });
    await book.bowl({ id: 'third', date: '2027-01-12', league: 'Classic' });
    const baselines = await Promise.all(
        [['first'], ['away'], ['practice'], ['third'], ['third', 'first']].map(([id, picked]) => report(id, picked))
    );
    expect(baselines.map(({ baseline }) => baseline?.session.id)).toEqual([undefined, 'second', 'second', 'second', 'first']);
});

it('tells of balls in and out, the closing line and the first move, but not of what one night did not record', async () => {
    const moves = [aMove(1, 1, '23/12', 'B'), aMove(2, 7, '25/13')];
    await book.bowl({
        id: 'third',
        date: '2027-01-12',
        league: 'Classic',
        patternLabel: 'House',
        games: [214, 214],
        moves,
        leaves: [aLeave('10', true)],
    });
    expect((await changes('third')).map(({ label, before, after }) => [label, before, after])).toEqual([
        ['Balls in', null, 'B'],
        ['Balls out', null, 'A'],
        ['Closing line', '23 / 12', '25 / 13'],
        ['First move', 'None', 'G2 F7'],
    ]);
});
