import { enterFirstBall, enterSpareBall, leavePins } from '@downlane/shared';
import { testNotebook } from '../../../../../test/support/notebook';
import { aLeave } from '../../../../../test/support/records';
import { readDraft, saveDraft } from '../../db/drafts';
import { readNight, readSpareHabits } from '../../db/live';
import { enter, loadNight, undoEntry } from '../live/liveApi';
import { createStore } from '../store';

let book, store;

async function launch() {
    store = createStore(book.notebook);
    await store.dispatch(loadNight('night'));
}

beforeEach(async () => {
    book = await testNotebook(['A']);
    await book.bowl({ id: 'night', ballIds: ['A'] });
    await launch();
});

const strike = () => store.dispatch(enter(enterFirstBall));
const leaveTen = () => store.dispatch(enter((night) => leavePins(night, [10])));
const convert = () => store.dispatch(enter((night) => enterSpareBall(night, { standing: [], foul: false, ballId: 'A' })));

/** Balls per frame, which must be the same on the screen and in the database. */
async function frames() {
    const { night } = store.getState().live.shown;
    expect(await readNight(book.db, 'night')).toEqual(night);
    return night.session.games[0]?.frames.map((frame) => frame.length) ?? [];
}

it('saves taps in order when they come faster than the writes', async () => {
    await Promise.all([strike(), leaveTen(), convert(), strike(), strike(), store.dispatch(undoEntry())]);
    expect(await frames()).toEqual([1, 2, 1]);
});

it('keeps a first ball through a kill, and undoes entries from before it', async () => {
    await Promise.all([strike(), strike(), leaveTen()]);
    await launch();
    await convert();
    expect(await frames()).toEqual([1, 1, 2]);
    for (let count = 0; count < 5; count++) await store.dispatch(undoEntry());
    expect(await frames()).toEqual([]);
});

it('takes back the entries that could not be saved, and says so', async () => {
    await strike();
    book.disk.full = true;
    await expect(Promise.all([strike(), strike()])).rejects.toThrow('full');
    expect(await frames()).toEqual([1]);
});

it('lets the next write make good one that failed', async () => {
    book.disk.failWrite(1);
    await Promise.all([strike(), leaveTen()]);
    expect(await frames()).toEqual([1]);
});

it('keeps the notes of an unsaved edit, but not its outdated games', async () => {
    await book.write(saveDraft, { form: 'session/night', fields: { id: 'night', notes: 'Tight', games: [] } });
    await strike();
    expect((await readDraft(book.db, 'session/night')).fields).toEqual({ id: 'night', notes: 'Tight' });
});

it('finds its place afresh after the session is edited', async () => {
    await leaveTen();
    await book.bowl({ id: 'night', ballIds: ['A'], games: [200] });
    expect((await readNight(book.db, 'night')).cursor).toMatchObject({ game: 2, pending: null });
});

it('remembers a spare ball from earlier nights, but not a strike ball', async () => {
    await book.addBall('P');
    const thrown = (leave, ballId) => aLeave(leave, true, { game: 1, ballId });
    await book.bowl({
        ballIds: ['A'],
        games: [200],
        leaves: [thrown('10', 'A'), thrown('10', 'P'), thrown('4', 'P'), thrown('4', 'A')],
    });
    expect(await readSpareHabits(book.db)).toMatchObject([
        { leave: '10', ballId: 'P' },
        { leave: '4', ballId: null },
    ]);
});
