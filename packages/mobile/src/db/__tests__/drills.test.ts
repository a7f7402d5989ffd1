import { newDrill, today } from '@downlane/shared';
import { testNotebook } from '../../../../../test/support/notebook';
import { aLeave } from '../../../../../test/support/records';
import { readTrackedDrills, reorderDrills, saveDrill } from '../drills';

let book;
beforeEach(async () => (book = await testNotebook()));

const save = (id, fields = {}) => book.write(saveDrill, { ...newDrill(id), title: id, leavePins: [10], ...fields });

it('keeps the queue’s order through an edit, and adds at the end', async () => {
    for (const id of ['a', 'b', 'c']) await save(id);
    await book.write(reorderDrills, ['c', 'a', 'b']);
    await save('c', { focus: 'Edited' });
    await save('d');
    expect((await readTrackedDrills(book.db)).map(({ id }) => id)).toEqual(['c', 'a', 'b', 'd']);
});

it('divides a leave’s record at the moment its drill was done, and forgets that when it is reopened', async () => {
    await book.bowl({ date: today(), leaves: [aLeave('10', false), aLeave('7', true)] });
    await save('a', { status: 'done' });
    await book.bowl({ date: today(), leaves: [aLeave('10', true)] });
    await book.bowl({ date: '2020-01-01', leaves: [aLeave('10', false)] });
    expect(await readTrackedDrills(book.db)).toMatchObject([
        { doneOn: today(), before: { made: 0, attempts: 2 }, since: { made: 1, attempts: 1 } },
    ]);

    await save('a', { status: 'queued' });
    expect(await readTrackedDrills(book.db)).toMatchObject([{ doneOn: null, before: { attempts: 3 }, since: { attempts: 0 } }]);
});
