import { formatAverage, formatFinish } from '@downlane/shared';
import { testNotebook } from '../../../../../test/support/notebook';
import { aLeave } from '../../../../../test/support/records';
import { deleteEvent, nudgeEvent } from '../lineage/events';
import { readHistory } from '../lineage/history';
import { deleteSession } from '../sessions/write';

const TODAY = '2027-03-10';
const NIGHT = { date: TODAY, ballIds: ['A'], games: [200, 210, 180] };

let book;
beforeEach(async () => (book = await testNotebook(['A'])));

const counts = async () => {
    const { grit, gamesSinceResurface, totalGames } = await book.condition('A');
    return [grit, gamesSinceResurface, totalGames];
};

describe('totals', () => {
    it('orders events by date, whenever they were entered', async () => {
        await book.log('A', TODAY, 'resurface', { grit: 2000 });
        await book.addGames('A', TODAY, 6);
        await book.log('A', '2027-03-01', 'sand', { grit: 500 });
        await book.addGames('A', '2027-03-03', 3);
        expect(await counts()).toEqual([2000, 6, 9]);
        expect((await book.condition('A')).previousGrit).toBe(500);
    });

    it('puts a new event last in its day, unless it came before that day’s games', async () => {
        await book.bowl(NIGHT);
        await book.log('A', TODAY, 'sand', { grit: 500 }, { beforeGames: true });
        expect(await counts()).toEqual([500, 3, 3]);
        await book.log('A', TODAY, 'sand', { grit: 1000 });
        expect(await counts()).toEqual([1000, 0, 3]);
    });

    it('moves an event within its day, and keeps it there through an edit', async () => {
        await book.bowl(NIGHT);
        const { id } = await book.log('A', TODAY, 'sand', { grit: 500 });
        await book.write(nudgeEvent, { id, to: 'earlier' });
        await book.log('A', TODAY, 'sand', { id, grit: 360 });
        expect(await counts()).toEqual([360, 3, 3]);
        await book.write(nudgeEvent, { id, to: 'later' });
        expect(await counts()).toEqual([360, 0, 3]);
    });

    it('does not reset the count for a polish, and falls back on the starting grit', async () => {
        const sand = await book.log('A', TODAY, 'sand', { grit: 500 });
        await book.addGames('A', TODAY, 9);
        await book.log('A', TODAY, 'polish');
        expect([formatFinish(await book.condition('A')), await counts()]).toEqual(['500, polished', [500, 9, 9]]);
        await book.write(deleteEvent, sand.id);
        expect(await counts()).toEqual([2000, 9, 9]);
    });
});

describe('a session’s event', () => {
    it('is updated in place when the session is saved again', async () => {
        await book.addGames('A', '2027-03-01', 30);
        const session = await book.bowl(NIGHT);
        await book.log('A', TODAY, 'sand', { grit: 500 });
        await book.bowl({ ...session, venue: 'Corrected' });
        expect(await counts()).toEqual([500, 0, 33]);
    });

    it('keeps its place, unseen, while its score is blank', async () => {
        const session = await book.bowl(NIGHT);
        await book.log('A', TODAY, 'sand', { grit: 500 });
        await book.bowl({ ...session, games: [] });
        expect((await readHistory(book.db, 'A')).lineage).toMatchObject([{ type: 'sand' }]);
        await book.bowl(session);
        expect(await counts()).toEqual([500, 0, 3]);
    });

    it('follows the session’s date, and goes with it', async () => {
        const session = await book.bowl(NIGHT);
        await book.log('A', '2027-03-11', 'sand', { grit: 500 });
        await book.bowl({ ...session, date: '2027-03-12' });
        expect(await counts()).toEqual([500, 3, 3]);
        await book.write(deleteSession, session.id);
        expect(await counts()).toEqual([500, 0, 0]);
    });

    it('is made once by three saves at the same moment', async () => {
        await Promise.all([1, 2, 3].map(() => book.bowl({ ...NIGHT, id: 'one' })));
        expect(await counts()).toEqual([2000, 3, 3]);
    });
});

describe('a ball’s story', () => {
    const story = async () => (await readHistory(book.db, 'A')).story;

    it('averages by surface age, counting games added by hand', async () => {
        await book.log('A', '2027-03-01', 'sand', { grit: 1000 });
        await book.addGames('A', '2027-03-02', 8);
        await book.bowl(NIGHT);
        expect((await story()).byAge.map((band) => [formatAverage(band), band.games])).toEqual([
            ['205.0', 2],
            ['180.0', 1],
            ['–', 0],
        ]);
    });

    it('ages the surface by a game in which the ball only shot spares', async () => {
        await book.addGames('A', '2027-03-02', 9);
        await book.bowl({
            ...NIGHT,
            games: [{ score: 100, ballIds: [] }, 200],
            leaves: [aLeave('10', true, { game: 1, ballId: 'A' })],
        });
        expect((await story()).byAge.map(({ pins }) => pins)).toEqual([0, 200, 0]);
    });

    it('gives the games on the surface before and after each change', async () => {
        await book.bowl({ ...NIGHT, date: '2027-03-01', games: [150] });
        const sand = await book.log('A', '2027-03-02', 'sand', { grit: 1000 });
        await book.log('A', '2027-03-03', 'clean');
        await book.bowl(NIGHT);
        expect((await story()).changes).toEqual([
            { eventId: sand.id, before: { games: 1, pins: 150 }, after: { games: 3, pins: 590 } },
        ]);
    });
});
