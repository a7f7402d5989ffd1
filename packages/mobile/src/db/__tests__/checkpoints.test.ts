import { markWithGamesUsed, suggestStart, today } from '@downlane/shared';
import { testNotebook } from '../../../../../test/support/notebook';
import { readBalls } from '../balls';
import { markCheckpointDone } from '../lineage/checkpoints';
import { deleteEvent, nudgeEvent } from '../lineage/events';
import { readHistory } from '../lineage/history';

let book;
beforeEach(async () => (book = await testNotebook(['A'])));

const used = async () => (await book.service('A')).used;
const ballAndLineage = async () => [(await readBalls(book.db))[0], (await readHistory(book.db, 'A')).lineage] as const;

it.each([
    [47, 'ok'],
    [48, 'due-soon'],
    [59, 'due-soon'],
    [60, 'overdue'],
])('at %i of 60 games is %s', async (games, status) => {
    await book.addCheckpoint('A', '2027-03-01');
    await book.addGames('A', '2027-03-02', games);
    expect((await book.service('A')).status).toBe(status);
});

it('counts calendar days', async () => {
    await book.addCheckpoint('A', '2027-03-01', { ruleType: 'days', threshold: 30 });
    expect(await book.service('A', '2027-03-31')).toMatchObject({ used: 30, status: 'overdue' });
    expect(await book.service('A', '2027-02-27')).toMatchObject({ used: 0, status: 'ok' });
});

it('starts from the latest work of its own kind, or else from the last resurface', async () => {
    await book.addGames('A', '2027-01-01', 7);
    await book.log('A', '2027-01-02', 'resurface', { grit: 2000 });
    await book.addGames('A', '2027-01-03', 44);
    await book.log('A', '2027-01-04', 'clean');
    await book.addGames('A', '2027-01-05', 6);
    const history = await ballAndLineage();
    expect(
        ['Resurface', 'Deep clean', 'Oil extraction', 'Inserts'].map((label) => suggestStart(label, ...history).gamesUsed)
    ).toEqual([50, 6, 50, 50]);
    await book.addCheckpoint('A', suggestStart('Resurface', ...history).mark);
    expect(await used()).toBe(50);
});

it.each([0, 6, 20, 56])('starts from %i games used when the bowler says so', async (games) => {
    await book.addGames('A', '2027-01-03', 50);
    await book.addGames('A', '2027-01-05', 6);
    await book.addCheckpoint('A', markWithGamesUsed(games, ...(await ballAndLineage())));
    await book.addGames('A', '2027-01-05', 3);
    expect(await used()).toBe(games + 3);
});

it('counts back-dated games when the service was never done', async () => {
    await book.addCheckpoint('A', suggestStart('Resurface', ...(await ballAndLineage())).mark);
    await book.addGames('A', '2020-01-01', 50);
    expect(await used()).toBe(50);
});

it('stays right when earlier history is corrected', async () => {
    const early = await book.addGames('A', '2027-01-01', 30);
    await book.addGames('A', '2027-01-02', 70);
    await book.addCheckpoint('A', '2027-01-03');
    await book.addGames('A', '2027-01-04', 50);
    await book.write(deleteEvent, early.id);
    expect(await book.service('A')).toMatchObject({ used: 50, checkpoint: { totalGames: 120, gamesAtLastDone: 70 } });
});

it('counts games logged later on the day it is marked done', async () => {
    await book.addCheckpoint('A', '2020-01-01');
    await book.addGames('A', today(), 40);
    await book.write(markCheckpointDone, { id: 'checkpoint-A', ballId: 'A' });
    expect(await used()).toBe(0);
    await book.bowl({ date: today(), ballIds: ['A'], games: [200, 200] });
    expect(await used()).toBe(2);
});

it('moves with the work that marked it done', async () => {
    await book.addCheckpoint('A', '2027-01-01');
    await book.addGames('A', '2027-01-02', 40);
    await book.addGames('A', '2027-01-05', 3);
    const { id } = await book.log('A', '2027-01-05', 'resurface', { grit: 2000 }, { checkpointIds: ['checkpoint-A'] });
    expect(await used()).toBe(0);
    await book.write(nudgeEvent, { id, to: 'earlier' });
    expect(await used()).toBe(3);
    await book.log('A', '2027-01-01', 'resurface', { id, grit: 2000 });
    expect(await used()).toBe(43);
});
