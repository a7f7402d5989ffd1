import {
    formatAverage,
    formatLine,
    formatSpareRate,
    formatStrikeRate,
    groupBy,
    kindOfTally,
    OPEN_FILTER,
    poolSpares,
} from '@downlane/shared';
import { testNotebook } from '../../../../../test/support/notebook';
import { aLeave, aMove } from '../../../../../test/support/records';
import { setRetired } from '../balls';
import { readLeaveByBall } from '../compare/leaveByBall';
import { readSessionMonths } from '../sessions/list';

let book;
beforeEach(async () => (book = await testNotebook(['A', 'B', 'P'])));

const averages = ({ groups }) => Object.fromEntries(groups.map((group) => [group.value, formatAverage(group)]));
const wear = () => Promise.all(['A', 'B', 'P'].map(async (id) => (await book.condition(id)).totalGames));

describe('averages', () => {
    const scores = [210, 224, 189, 172, 201, 235, 168, 217];

    it('pool the games in which a ball is listed, while wear also counts its spares', async () => {
        await book.bowl({
            games: scores.map((score, index) => ({ score, ballIds: [index < 4 && 'A', index >= 3 && 'B'].filter(Boolean) })),
            leaves: [1, 2, 2, 4, 6, 8].map((game) => aLeave('10', true, { game, ballId: 'P' })),
        });
        expect([await wear(), averages(await book.compare())]).toEqual([[4, 5, 5], { A: '198.8', B: '198.6', P: '–' }]);
    });

    it('give every ball every game when nothing is narrowed, retired or not', async () => {
        await book.bowl({ ballIds: ['A', 'B'], games: scores });
        await book.write(setRetired, { id: 'B', retired: true });
        expect([await wear(), averages(await book.compare())]).toEqual([[8, 8, 0], { A: '202.0', B: '202.0' }]);
        expect((await book.compare({ ballIds: ['A', 'B'] })).games.games).toBe(8);
    });

    it('leave out a blank score but count a 0', async () => {
        await book.bowl({ games: [200, null, 180] });
        expect((await book.compare()).games).toMatchObject({ games: 2, pins: 380 });
        await book.bowl({ games: [0] });
        expect(formatAverage((await book.compare()).games)).toBe('126.7');
    });

    it('are charted for the four most-used balls', async () => {
        await book.addBall('D');
        await book.addBall('E');
        for (const [index, id] of ['A', 'B', 'P', 'D', 'E'].entries())
            await book.bowl({ ballIds: [id], games: scores.slice(0, index + 1) });
        expect((await book.compare()).chartedBallIds).toEqual(['E', 'D', 'P', 'B']);
    });
});

describe('strike rate', () => {
    it.each([
        [[{ score: 200, strikes: 7 }, 190, { score: 180, strikes: 5 }], '~55%', 2],
        [[{ score: 300, strikes: 12 }], '~100%', 1],
        [['X X X X X X X X X XX9'], '92%', 1],
        [[200, 'X X'], '–', 0],
    ])('of %j is %s', async (games, rate, strikeGames) => {
        await book.bowl({ games });
        const comparison = await book.compare();
        expect([formatStrikeRate(comparison.games), comparison.games.strikeGames, comparison.leaves]).toEqual([
            rate,
            strikeGames,
            [],
        ]);
    });
});

describe('leaves', () => {
    it('show under the ball that left them and the ball thrown at them', async () => {
        const leaves = Array.from({ length: 10 }, (_, index) => aLeave('10', index > 0, { game: 1, ballId: 'P' }));
        await book.bowl({ ballIds: ['A'], games: [180], leaves });
        for (const ballIds of [['A'], ['P'], ['A', 'P']]) {
            expect((await book.compare({ ballIds })).leaves).toEqual([{ leave: '10', attempts: 10, made: 9 }]);
        }
        expect((await book.compare({ ballIds: ['B'] })).sessions).toBe(0);
        expect(await readLeaveByBall(book.db, { filter: OPEN_FILTER, leave: '10' })).toEqual([
            { ballId: 'P', attempts: 10, made: 9 },
        ]);
    });

    it('count once with no game number, even in a session with no scores', async () => {
        await book.bowl({ ballIds: ['A', 'B'], leaves: [aLeave('3-6-10', true)] });
        expect((await book.compare({ ballIds: ['A', 'B'] }, 'game')).groups).toMatchObject([{ value: null, attempts: 1, made: 1 }]);
    });

    it('divide into single pins and splits', async () => {
        await book.bowl({ leaves: [aLeave('10', true), aLeave('10', true), aLeave('7-10', false), aLeave('7-10', false)] });
        const { leaves } = await book.compare();
        const kinds = groupBy(leaves, kindOfTally);
        expect([leaves, kinds.get('single'), kinds.get('split')].map(poolSpares).map(formatSpareRate)).toEqual([
            '50%',
            '100%',
            '0%',
        ]);
    });
});

describe('the most common line', () => {
    const line = async () => formatLine((await book.compare()).groups[0].line);

    it('counts a pair once for each game in which it was in use', async () => {
        await book.bowl({ games: [200, 200, 200], moves: [aMove(1, 1, '20/10', 'A'), aMove(3, 10, '23/12')] });
        expect(await line()).toBe('20 / 10');
    });

    it('goes to the latest in a tie', async () => {
        await book.bowl({ date: '2027-03-09', ballIds: ['A'], games: [200], moves: [aMove(1, 1, '25/14'), aMove(1, 5, '22/11')] });
        await book.bowl({ date: '2027-03-01', ballIds: ['A'], games: [200], moves: [aMove(1, 1, '30/15')] });
        expect(await line()).toBe('22 / 11');
    });
});

describe('lane context', () => {
    beforeEach(async () => {
        const house = { league: 'Classic', patternLengthFt: 41, lanePair: '1-2' };
        await book.bowl({
            ...house,
            date: '2027-03-01',
            venue: 'Café Bowl',
            patternLabel: 'House',
            games: [200, { score: 100, lanePair: '3-4' }],
        });
        await book.bowl({
            ...house,
            date: '2027-03-02',
            venue: 'CAFÉ bowl',
            patternLabel: 'house',
            games: [180],
            notes: '100% “fresh”',
        });
        await book.bowl({ date: '2027-03-03', type: 'practice', patternLengthFt: 35, games: [150], leaves: [aLeave('7', true)] });
    });

    it.each([
        [{ venue: ' café BOWL ' }, 3],
        [{ pattern: 'HOUSE', league: 'classic' }, 3],
        [{ type: 'practice' }, 1],
        [{ minLengthFt: 35, maxLengthFt: 41 }, 4],
        [{ maxLengthFt: 40 }, 1],
        [{ from: '2027-03-02', to: '2027-03-03' }, 2],
    ])('filters by %j', async (filter, games) => {
        expect((await book.compare(filter)).games.games).toBe(games);
    });

    it.each([
        ['pattern', { house: '160.0', null: '150.0' }],
        ['length', { 41: '160.0', 35: '150.0' }],
        ['venue', { 'café bowl': '160.0', 'maple lanes': '150.0' }],
        ['league', { classic: '160.0', null: '150.0' }],
        ['lanePair', { '1-2': '190.0', '3-4': '100.0', null: '150.0' }],
        ['game', { 1: '176.7', 2: '100.0', null: '–' }],
    ])('groups by %s', async (by, expected) => {
        expect(averages(await book.compare({}, by))).toEqual(expected);
    });

    const found = async (search) =>
        (await readSessionMonths(book.db, { text: '', ...search })).months.flatMap(({ serials }) => serials);

    it('finds the sessions behind exactly one figure', async () => {
        const behind = (scope) => found({ behind: { filter: OPEN_FILTER, ...scope } });
        expect(await behind({ counts: 'games', group: { by: 'lanePair', value: '3-4' } })).toEqual([1]);
        expect(await behind({ counts: 'both', group: { by: 'length', value: 41 } })).toEqual([2, 1]);
        expect(await behind({ counts: 'both', group: { by: 'game', value: null } })).toEqual([3]);
        expect(await behind({ counts: 'leaves', leaves: ['7'], thrownBallId: null })).toEqual([3]);
    });

    it('searches venue, league, pattern and notes, whatever the case or accents', async () => {
        const results = await Promise.all(['cafe', 'CLASSIC hou', '"fresh', "'; drop table"].map((text) => found({ text })));
        expect(results).toEqual([[2, 1], [2, 1], [2], []]);
    });
});
